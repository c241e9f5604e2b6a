import type { User } from '@finish-tally/core/schemas/user';

export const CREW_GROUPS = ['workers', 'office', 'deactivated'] as const;
export type CrewGroup = (typeof CREW_GROUPS)[number];

function getCrewGroup({ active, role }: User): CrewGroup {
  if (!active) return 'deactivated';
  return role === 'worker' ? 'workers' : 'office';
}

/** The `workers` group, pending invites included, is what counts toward the worker limit. */
export function filterCrewGroup(users: User[], group: CrewGroup): User[] {
  return users.filter((user) => getCrewGroup(user) === group);
}
