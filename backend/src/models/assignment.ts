import type { Assignment } from '@finish-tally/core/schemas/assignment';

export interface AssignmentRow extends Omit<Assignment, 'userName' | 'projectName' | 'address' | 'isProjectClosed'> {
  companyId: string;
}

declare module 'knex/types/tables' {
  interface Tables {
    assignments: AssignmentRow;
  }
}
