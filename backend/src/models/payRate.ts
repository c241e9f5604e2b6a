import type { PayRate } from '@finish-tally/core/schemas/payRate';

export interface PayRateRow extends PayRate {
  companyId: string;
}

declare module 'knex/types/tables' {
  interface Tables {
    payRates: PayRateRow;
  }
}
