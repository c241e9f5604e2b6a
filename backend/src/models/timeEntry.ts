import type { ClockEntry, TimeEntryChange } from '@finish-tally/core/schemas/timeEntry';

export interface TimeEntryRow extends Omit<ClockEntry, 'projectName'> {
  companyId: string;
  /** True once the office has changed the note. */
  isNoteEdited: boolean;
}

interface TimeEntryChangeRow extends Omit<TimeEntryChange, 'changedByName'> {
  companyId: string;
  timeEntryId: string;
  changedBy: string;
}

declare module 'knex/types/tables' {
  interface Tables {
    timeEntries: TimeEntryRow;
    timeEntryChanges: TimeEntryChangeRow;
  }
}
