import type { ProposalFields, ProposalStatus } from '@finish-tally/core/schemas/proposal';
import type { Knex } from 'knex';
import type { SignableRow } from './signable';

export interface ProposalRow extends SignableRow, ProposalFields {
  /** A proposal expires by the clock alone, so its stored status stays `sent` or `opened`. */
  status: Exclude<ProposalStatus, 'expired'>;
  totalCents: number;
}

/** `lines` is written as JSON text. */
type ProposalWrite = Partial<Omit<ProposalRow, 'lines'> & { lines: string }>;

declare module 'knex/types/tables' {
  interface Tables {
    proposals: Knex.CompositeTableType<ProposalRow, ProposalWrite>;
  }
}
