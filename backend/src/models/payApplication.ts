import type { PayApplication, PayApplicationFigures, RetainageRates } from '@finish-tally/core/schemas/payApplication';
import type { ScheduledValue } from '@finish-tally/core/schemas/scheduleOfValues';
import type { Knex } from 'knex';

export interface PayApplicationRow
  extends RetainageRates, Pick<PayApplication, 'id' | 'projectId' | 'number' | 'status' | 'periodEnd' | 'invoiceId'> {
  companyId: string;
  /** Final once issued. A draft's figures are as last saved, and are recalculated when it is opened or issued. */
  figures: PayApplicationFigures;
  createdAt: string;
}

type PayApplicationWrite = Partial<Omit<PayApplicationRow, 'figures'> & { figures: string }>;

interface ScheduleOfValuesRow<Rows = ScheduledValue[]> {
  projectId: string;
  companyId: string;
  rows: Rows;
}

declare module 'knex/types/tables' {
  interface Tables {
    payApplications: Knex.CompositeTableType<PayApplicationRow, PayApplicationWrite, PayApplicationWrite>;
    schedulesOfValues: Knex.CompositeTableType<ScheduleOfValuesRow, ScheduleOfValuesRow<string>>;
  }
}
