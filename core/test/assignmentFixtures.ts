import type { Assignment } from '../src/schemas/assignment';

/** Luis at Maple St. on Friday 2027-01-08 at 7:00, unless `fields` says otherwise. */
export function buildAssignment(fields: Partial<Assignment> = {}): Assignment {
  return {
    id: JSON.stringify(fields),
    userId: 'luis',
    userName: 'Luis Ortega',
    projectId: 'maple',
    projectName: 'Maple St. repaint',
    address: null,
    isProjectClosed: false,
    date: '2027-01-08',
    startTime: '07:00',
    note: null,
    revision: 1,
    seenAt: null,
    ...fields,
  };
}
