import type { Dependencies } from '@finish-tally/backend/dependencies';
import { seedBilling } from './seedBilling';
import { normalizeNotifications } from './normalizeNotifications';
import type { SeedContext } from './SeedContext';
import { seedPayroll } from './seedPayroll';
import { seedPeople } from './seedPeople';
import { seedProjects } from './seedProjects';
import { seedProposals } from './seedProposals';
import { seedReceipts } from './seedReceipts';
import { seedSchedule } from './seedSchedule';
import { seedTimeEntries } from './seedTimeEntries';

/** Creates Brightside Painting, a fictional company with six weeks of history up to now. */
export function seedCompany(
  { database, ...dependencies }: Dependencies,
  timeZone: string,
): Promise<Pick<SeedContext, 'actors' | 'projectIds'>> {
  return database.transaction(async (trx) => {
    const actors = await seedPeople(trx, timeZone, dependencies.getNow());
    const projectIds = await seedProjects(trx, actors.maria);
    const context = { ...dependencies, trx, actors, projectIds };

    await seedTimeEntries(context);
    await seedSchedule(context);
    await seedReceipts(context);
    await seedProposals(context);
    await seedBilling(context);
    await seedPayroll(context);
    await normalizeNotifications(context);
    return { actors, projectIds };
  });
}
