import type { LaborCost } from '@finish-tally/core/pricing/pricingTypes';

/** The price of one closed, undeleted entry on one local date. Only `repriceLabor` writes these rows. */
export interface LaborCostRow extends LaborCost {
  companyId: string;
  userId: string;
  projectId: string;
}

declare module 'knex/types/tables' {
  interface Tables {
    laborCosts: LaborCostRow;
  }
}
