import type { CorrectionRequest } from '@finish-tally/core/schemas/correctionRequest';
import type { Knex } from 'knex';
import type { Actor } from '../auth/Actor';
import { notifyOffice, notifyUser } from '../notifications/createNotifications';
import { describeShift } from '../timeEntries/notifyEntryChange';

const TITLES = {
  en: { requested: 'Time fix from', approved: 'Your time fix was approved', declined: 'Your time fix was declined' },
  es: {
    requested: 'Corrección de horas de',
    approved: 'Aprobaron tu corrección de horas',
    declined: 'Rechazaron tu corrección de horas',
  },
};

export function notifyCorrectionRequested(
  trx: Knex.Transaction,
  actor: Actor,
  request: CorrectionRequest,
): Promise<void> {
  return notifyOffice(trx, actor.companyId, {
    type: 'correction_requested',
    path: `/time-fixes/${request.id}`,
    now: actor.now,
    getText: (language) => ({
      title: `${TITLES[language].requested} ${request.userName}`,
      body: describeShift(request, actor.company.timeZone, language),
    }),
  });
}

export function notifyCorrectionDecided(
  trx: Knex.Transaction,
  actor: Actor,
  request: CorrectionRequest,
  status: 'approved' | 'declined',
): Promise<void> {
  return notifyUser(trx, request.userId, {
    type: `correction_${status}`,
    path: `/time-fixes/${request.id}`,
    now: actor.now,
    getText: (language) => ({
      title: TITLES[language][status],
      body: describeShift(request, actor.company.timeZone, language),
    }),
  });
}
