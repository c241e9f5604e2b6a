import { formatMoney } from '@finish-tally/core/formatting';
import { compact } from 'es-toolkit';
import type { Knex } from 'knex';
import { notifyOffice } from '../notifications/createNotifications';
import type { DocumentView } from './documentViews';
import { getAppPath } from './signableDocuments';

const WORDS = {
  en: {
    unnamedClient: 'Your client',
    events: { opened: 'opened', signed: 'signed', declined: 'declined' },
    kinds: { proposal: 'proposal', change_order: 'change order' },
  },
  es: {
    unnamedClient: 'Tu cliente',
    events: { opened: 'abrió', signed: 'firmó', declined: 'rechazó' },
    kinds: { proposal: 'el presupuesto', change_order: 'la orden de cambio' },
  },
};

interface ClientEvent {
  event: 'opened' | 'signed' | 'declined';
  now: Date;
  signedName?: string;
  message?: string | null;
}

export function notifyClientEvent(
  trx: Knex.Transaction,
  { document, snapshot }: DocumentView,
  { event, now, signedName, message }: ClientEvent,
): Promise<void> {
  const { kind, number, client, project, totalCents } = snapshot;
  return notifyOffice(trx, document.companyId, {
    type: `${kind}_${event}`,
    path: getAppPath(document),
    now,
    getText(language) {
      const { unnamedClient, events, kinds } = WORDS[language];
      return {
        title: `${signedName ?? client?.name ?? unnamedClient} ${events[event]} ${kinds[kind]} #${number}`,
        body: compact([project.name, formatMoney(totalCents), message && `“${message}”`]).join(' · '),
      };
    },
  });
}
