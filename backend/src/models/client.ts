import type { Client } from '@finish-tally/core/schemas/client';

interface ClientRow extends Client {
  companyId: string;
}

declare module 'knex/types/tables' {
  interface Tables {
    clients: ClientRow;
  }
}
