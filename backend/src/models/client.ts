import type { Client } from '@finish-tally/core/schemas/client';

export interface ClientRow extends Client {
  companyId: string;
}

declare module 'knex/types/tables' {
  interface Tables {
    clients: ClientRow;
  }
}
