import { getDecimalHours } from '@finish-tally/core/payroll/payLines';
import type { PayStatement, PayStatementSummary } from '@finish-tally/core/schemas/payStatement';
import type { Knex } from 'knex';
import type { Branding } from './company';

export interface PayStatementRow extends Omit<
  PayStatement,
  'regHours' | 'otHours' | 'doubleTimeHours' | 'mailDeliveries'
> {
  companyId: string;
  branding: Branding;
}

/** `lines` and `shifts` are JSON text. */
export type NewPayStatementRow = Omit<PayStatementRow, 'lines' | 'shifts' | 'voidedAt'> & {
  lines: string;
  shifts: string;
};

declare module 'knex/types/tables' {
  interface Tables {
    payStatements: Knex.CompositeTableType<PayStatementRow, NewPayStatementRow, Pick<PayStatementRow, 'voidedAt'>>;
  }
}

export function toPayStatementSummary(row: PayStatementRow): PayStatementSummary {
  const { companyId, branding, lines, shifts, ...fields } = row;
  return { ...fields, ...getDecimalHours(fields) };
}
