import type { Actor } from '@finish-tally/backend/services/auth/Actor';
import { createClient } from '@finish-tally/backend/services/clients/clients';
import { createProject, updateProject } from '@finish-tally/backend/services/projects/projectChanges';
import type { ProjectInput } from '@finish-tally/core/schemas/project';
import type { Knex } from 'knex';
import { backdateActor, type SeedContext } from './SeedContext';

export async function seedProjects(trx: Knex.Transaction, owner: Actor): Promise<SeedContext['projectIds']> {
  async function addProject(daysAgo: number, clientName: string, email: string, input: ProjectInput): Promise<string> {
    const client = await createClient(trx, owner, {
      name: clientName,
      email,
      phone: `(937) 555-01${10 + daysAgo}`,
      address: input.address,
    });
    return (await createProject(trx, backdateActor(owner, daysAgo), { ...input, clientId: client.id })).id;
  }

  const projectIds = {
    hillcrest: await addProject(50, 'Dr. Amara Okafor', 'okafor@example.com', {
      name: 'Hillcrest exterior',
      address: '9 Hillcrest Dr, Oakwood',
      contractBaseCents: 1_950_000,
    }),
    library: await addProject(48, 'Miami Valley Library', 'facilities@example.com', {
      name: 'Riverside Community Library, second-floor reading room walls',
      address: '1200 Riverside Dr, Dayton',
      contractBaseCents: 1_420_000,
    }),
    unit12: await addProject(47, 'Lakeside Rentals', 'office.lakeside@example.com', {
      name: 'Unit 12 patch',
      address: '77 Lakeside Ct #12, Dayton',
      markupPct: 15,
    }),
    birch: await addProject(46, 'R. Castillo', 'castillo@example.com', {
      name: 'Birch Ave. trim',
      address: '52 Birch Ave, Kettering',
      contractBaseCents: 420_000,
    }),
    oakview: await addProject(45, 'Northline Builders', 'ap.northline@example.com', {
      name: 'Oakview Dental',
      address: '2200 Oakview Pkwy, Centerville',
      contractBaseCents: 4_800_000,
      retainagePct: 10,
      budgetHours: 900,
    }),
    maple: await addProject(24, 'Harper family', 'jordan.harper@example.com', {
      name: 'Maple St. repaint',
      address: '418 Maple St, Dayton',
      contractBaseCents: 1_000_000,
      budgetHours: 240,
    }),
  };
  await updateProject(trx, backdateActor(owner, 15), projectIds.hillcrest, { status: 'closed' });
  return projectIds;
}
