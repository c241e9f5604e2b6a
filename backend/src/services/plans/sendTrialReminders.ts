import { DAY_MS, HOUR_MS } from '@finish-tally/core/calendar';
import type { Knex } from 'knex';
import type { Settings } from '../../settings';
import { getActorByUserId } from '../auth/sessions';
import { enqueuePlanMail } from './planMail';

/** A trial ends at midnight, so this is 9 in the morning three days before its last day. */
const REMINDER_LEAD_MS = 3 * DAY_MS + 15 * HOUR_MS;

/** Emails each owner whose trial is about to end. The row in `trialReminders` limits this to once for a trial. */
export async function sendTrialReminders(trx: Knex.Transaction, settings: Settings, now: Date): Promise<void> {
  const { rows: owners } = await trx.raw<{ rows: { id: string }[] }>(
    `with new_reminders as (
       insert into trial_reminders (company_id, trial_ends_at)
       select id, trial_ends_at from companies where plan_status = 'trial' and trial_ends_at > ? and trial_ends_at <= ?
       on conflict do nothing
       returning company_id
     )
     select users.id from users join new_reminders using (company_id) where users.role = 'owner'`,
    [now, new Date(now.getTime() + REMINDER_LEAD_MS)],
  );
  for (const { id } of owners) {
    await enqueuePlanMail(trx, settings, await getActorByUserId(trx, id, now), 'trialEnding');
  }
}
