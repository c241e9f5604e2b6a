import { getToday } from '@finish-tally/backend/services/auth/Actor';
import { createInvoice } from '@finish-tally/backend/services/invoices/invoiceDrafts';
import { recordPayment } from '@finish-tally/backend/services/invoices/invoicePayments';
import { sendInvoice } from '@finish-tally/backend/services/invoices/invoiceTransitions';
import { createPayApplication } from '@finish-tally/backend/services/payApplications/payApplicationDrafts';
import { issuePayApplication } from '@finish-tally/backend/services/payApplications/payApplicationTransitions';
import { saveScheduleOfValues } from '@finish-tally/backend/services/payApplications/scheduleOfValues';
import { addDays } from '@finish-tally/core/calendar';
import type { InvoiceInput } from '@finish-tally/core/schemas/invoiceInput';
import { backdateActor, type SeedContext, type SeedProjectName } from './SeedContext';

const PAYMENT_TERM_DAYS = 14;

const OAKVIEW_SCHEDULE = [
  { description: 'Mobilization and protection', scheduledValueCents: 240_000 },
  { description: 'Hang drywall', scheduledValueCents: 1_380_000 },
  { description: 'Tape and finish, level 4', scheduledValueCents: 1_120_000 },
  { description: 'Prime and paint walls and ceilings', scheduledValueCents: 1_260_000 },
  { description: 'Doors, frames and trim', scheduledValueCents: 620_000 },
  { description: 'Punch list and closeout', scheduledValueCents: 180_000 },
];

/** The amounts are in the order of OAKVIEW_SCHEDULE. */
const OAKVIEW_APPLICATIONS = [
  { daysAgo: 18, paidDaysAgo: 6, workCents: [240_000, 690_000], storedCents: [0, 210_000] },
  { daysAgo: 3, workCents: [0, 690_000, 672_000, 189_000], storedCents: [0, 0, 0, 145_000] },
];

async function seedInvoices({ trx, actors, projectIds }: SeedContext): Promise<void> {
  async function addSentInvoice(projectName: SeedProjectName, daysAgo: number, input: InvoiceInput): Promise<string> {
    const actor = backdateActor(actors.maria, daysAgo, '17:00');
    const dueDate = addDays(getToday(actor), PAYMENT_TERM_DAYS);
    const { id } = await createInvoice(trx, actor, projectIds[projectName], { ...input, dueDate });
    await sendInvoice(trx, actor, id);
    return id;
  }

  const hillcrestId = await addSentInvoice('hillcrest', 22, { type: 'draw', contractPct: 100 });
  await recordPayment(trx, backdateActor(actors.pat, 15), hillcrestId, { note: 'Bank transfer' });

  await addSentInvoice('birch', 20, { type: 'draw', amountCents: 320_000 });

  const depositId = await addSentInvoice('maple', 19, { type: 'draw', amountCents: 300_000, note: 'Deposit.' });
  await recordPayment(trx, backdateActor(actors.pat, 17), depositId, { note: 'Check 2214' });

  await addSentInvoice('unit12', 4, { type: 'tm' });

  const progressId = await addSentInvoice('maple', 4, {
    type: 'draw',
    amountCents: 600_000,
    note: 'Walls and ceilings are done.',
  });
  await recordPayment(trx, backdateActor(actors.pat, 2), progressId, { amountCents: 200_000, note: 'Check 2231' });
}

async function seedPayApplications({ trx, actors, projectIds }: SeedContext): Promise<void> {
  const schedule = await saveScheduleOfValues(trx, actors.pat, projectIds.oakview, { rows: OAKVIEW_SCHEDULE });
  for (const { daysAgo, paidDaysAgo, workCents, storedCents } of OAKVIEW_APPLICATIONS) {
    const actor = backdateActor(actors.pat, daysAgo);
    const rows = schedule.rows.flatMap(({ id }, index) => {
      const currentWorkCents = workCents[index];
      return currentWorkCents === undefined
        ? []
        : { rowId: id, currentWorkCents, storedMaterialsCents: storedCents[index] };
    });
    const { id } = await createPayApplication(trx, actor, projectIds.oakview, { periodEnd: getToday(actor), rows });
    const { invoiceId } = await issuePayApplication(trx, actor, id);
    if (invoiceId && paidDaysAgo)
      await recordPayment(trx, backdateActor(actors.pat, paidDaysAgo), invoiceId, { note: 'ACH' });
  }
}

export async function seedBilling(context: SeedContext): Promise<void> {
  await seedInvoices(context);
  await seedPayApplications(context);
}
