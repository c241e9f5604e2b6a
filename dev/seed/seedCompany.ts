import type { Dependencies } from '@finish-tally/backend/dependencies';
import type { SeedContext } from './SeedContext';
import { seedPeople } from './seedPeople';
import { seedProjects } from './seedProjects';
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
    return { actors, projectIds };
  });
}
