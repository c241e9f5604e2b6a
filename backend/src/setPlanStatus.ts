import { PLAN_STATUSES } from '@finish-tally/core/schemas/company';
import { dateSchema, emailSchema } from '@finish-tally/core/schemas/fields';
import type { Knex } from 'knex';
import { z } from 'zod';
import { checkConnection } from './database/checkConnection';
import { createDatabase } from './database/createDatabase';
import { runEntryPoint } from './runEntryPoint';
import { getActorByUserId } from './services/auth/sessions';
import { setPlanStatus } from './services/plans/planChanges';
import { getLastTrialDate } from './services/plans/trial';
import { parseSettings, SettingsError } from './settings';

const USAGE = `Usage: npm run set-plan-status -- OWNER_EMAIL ${PLAN_STATUSES.join('|')} [LAST_TRIAL_DATE as YYYY-MM-DD]`;

const argumentsSchema = z.tuple([emailSchema, z.enum(PLAN_STATUSES), dateSchema.optional()]);

async function runCommand(
  trx: Knex.Transaction,
  [email, planStatus, lastTrialDate]: z.infer<typeof argumentsSchema>,
): Promise<string> {
  const owner = await trx('users').where({ email, role: 'owner' }).first('id');
  if (!owner) throw new SettingsError(`No company has an owner with the email ${email}.`);

  const now = new Date();
  await setPlanStatus(trx, await getActorByUserId(trx, owner.id, now), planStatus, lastTrialDate);
  const { company } = await getActorByUserId(trx, owner.id, now);
  return `${company.name}: plan status ${company.planStatus}, last trial date ${getLastTrialDate(company)}`;
}

runEntryPoint(async () => {
  const { data: commandArguments } = argumentsSchema.safeParse(process.argv.slice(2));
  if (!commandArguments) throw new SettingsError(USAGE);

  const { databaseUrl } = parseSettings(process.env);
  const database = createDatabase(databaseUrl);
  await checkConnection(database, databaseUrl);
  console.log(await database.transaction((trx) => runCommand(trx, commandArguments)));
  await database.destroy();
});
