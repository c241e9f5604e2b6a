import { getDecimalHours } from '@finish-tally/core/payroll/payLines';
import type { PayStatement, PayStatementSummary } from '@finish-tally/core/schemas/payStatement';
import type { Knex } from 'knex';

export interface PayStatementRow extends Omit<
  PayStatement,
  'regHours' | 'otHours' | 'doubleTimeHours' | 'mailDeliveries'
> {
  companyId: string;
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

export function toPayStatementSummary({ companyId, lines, shifts, ...fields }: PayStatementRow): PayStatementSummary {
  return { ...fields, ...getDecimalHours(fields) };
}
