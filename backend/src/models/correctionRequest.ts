import type { CorrectionRequest } from '@finish-tally/core/schemas/correctionRequest';

export interface CorrectionRequestRow extends Omit<CorrectionRequest, 'userName' | 'projectName' | 'decidedByName'> {
  companyId: string;
  decidedBy: string | null;
}

declare module 'knex/types/tables' {
  interface Tables {
    correctionRequests: CorrectionRequestRow;
  }
}
