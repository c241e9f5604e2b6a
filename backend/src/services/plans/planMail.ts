import { formatDate, formatMoney, type Language } from '@finish-tally/core/formatting';
import type { Knex } from 'knex';
import type { Settings } from '../../settings';
import type { Actor } from '../auth/Actor';
import { enqueueMail } from '../mail/enqueueMail';
import type { MailContent } from '../mail/renderMail';
import { getLastTrialDate } from './trial';

interface PlanFacts {
  companyName: string;
  price: string;
  workerLimit: number;
  lastTrialDate: string;
  operatorEmail: string;
}
type PlanMailKind = 'trialEnding' | 'chosen' | 'canceled';
type PlanMailText = Record<PlanMailKind, (facts: PlanFacts) => Pick<MailContent, 'subject' | 'paragraphs'>>;

const ACTION_LABELS: Record<Language, string> = { en: 'See your plan', es: 'Ver tu plan' };

const MAIL_TEXT: Record<Language, PlanMailText> = {
  en: {
    trialEnding: ({ companyName, price, workerLimit, lastTrialDate }) => ({
      subject: `Your free trial ends on ${lastTrialDate}`,
      paragraphs: [
        'Nothing will be charged. We have no card on file, and no plan starts unless you choose it.',
        `To keep the crew clocking in, choose the plan: ${price} a month for up to ${workerLimit} workers.`,
        `Otherwise ${companyName} becomes read-only. You can still see and export everything.`,
      ],
    }),
    chosen: ({ companyName, price, workerLimit, operatorEmail }) => ({
      subject: 'Your plan is active',
      paragraphs: [
        `${companyName} has every feature for up to ${workerLimit} workers, at ${price} a month.`,
        `Nothing was charged today. We will bill you separately. For questions, write to ${operatorEmail}.`,
      ],
    }),
    canceled: ({ companyName }) => ({
      subject: 'Your plan is canceled',
      paragraphs: [
        `Without a plan or trial days left, ${companyName} is read-only. Nothing is deleted.`,
        'You can export everything, or choose the plan again, at any time.',
      ],
    }),
  },
  es: {
    trialEnding: ({ companyName, price, workerLimit, lastTrialDate }) => ({
      subject: `Tu prueba gratis termina el ${lastTrialDate}`,
      paragraphs: [
        'No se te cobrará nada. No tenemos tu tarjeta y ningún plan empieza si tú no lo eliges.',
        `Para que tu cuadrilla siga marcando, elige el plan: ${price} al mes por hasta ${workerLimit} trabajadores.`,
        `Si no, ${companyName} quedará en solo lectura. Podrás seguir viendo y exportando todo.`,
      ],
    }),
    chosen: ({ companyName, price, workerLimit, operatorEmail }) => ({
      subject: 'Tu plan está activo',
      paragraphs: [
        `${companyName} tiene todas las funciones para hasta ${workerLimit} trabajadores, por ${price} al mes.`,
        `Hoy no se cobró nada. Te enviaremos la factura por separado. Si tienes dudas, escribe a ${operatorEmail}.`,
      ],
    }),
    canceled: ({ companyName }) => ({
      subject: 'Tu plan se canceló',
      paragraphs: [
        `Sin un plan ni días de prueba, ${companyName} queda en solo lectura. No se borra nada.`,
        'Puedes exportar todo o volver a elegir el plan cuando quieras.',
      ],
    }),
  },
};

export function enqueuePlanMail(trx: Knex, settings: Settings, owner: Actor, kind: PlanMailKind): Promise<void> {
  const { company, language } = owner;
  const text = MAIL_TEXT[language][kind]({
    companyName: company.name,
    price: formatMoney(settings.planPriceCents),
    workerLimit: company.workerLimit,
    lastTrialDate: formatDate(getLastTrialDate(company), language, 'long'),
    operatorEmail: settings.operatorEmail,
  });
  const action = { label: ACTION_LABELS[language], url: `${settings.publicUrl}/account` };
  return enqueueMail(trx, { to: owner.email, language, ...text, action });
}

/** Tells the operator, who bills outside the product, to start or stop billing the owner's company. */
export function enqueueOperatorMail(
  trx: Knex,
  settings: Settings,
  owner: Actor,
  { subject, paragraphs }: Pick<MailContent, 'subject' | 'paragraphs'>,
): Promise<void> {
  const { company } = owner;
  return enqueueMail(trx, {
    to: settings.operatorEmail,
    language: 'en',
    subject: `${subject}: ${company.name}`,
    paragraphs: [...paragraphs, `Owner: ${owner.name}, ${owner.email}\nCompany id: ${company.id}`],
  });
}
