/**
 * | Type       | Cell value              | Excel and CSV | PDF           |
 * | ---------- | ----------------------- | ------------- | ------------- |
 * | text       | string                  | text          | text          |
 * | money      | cents                   | dollars       | `$1,250.00`   |
 * | hours      | milliseconds            | `8.50`        | `8:30`        |
 * | number     | number                  | number        | `2,400`       |
 * | percentage | `42.5` for 42.5%        | percentage    | `42.5%`       |
 * | date       | LocalDate, `2027-01-08` | date          | `Jan 8, 2027` |
 * | time       | LocalTime, `07:02`      | time          | `7:02 AM`     |
 */
export type ColumnType = 'text' | 'money' | 'hours' | 'number' | 'percentage' | 'date' | 'time';

export interface DataColumn {
  header: string;
  type: ColumnType;
}

/** Null is an empty cell. A string that is not of its column's type, such as `Total`, stays text. */
export type DataCell = string | number | null;

/** Unformatted rows, from which a worksheet, a CSV file or a PDF table is made. */
export interface DataTable {
  columns: DataColumn[];
  rows: DataCell[][];
  totals?: DataCell[];
}

export function isNumericColumn({ type }: DataColumn): boolean {
  return type !== 'text' && type !== 'date' && type !== 'time';
}

export function isDateCell(value: string, { type }: DataColumn): boolean {
  return type === 'date' && /^\d{4}-\d{2}-\d{2}$/.test(value);
}

export function isTimeCell(value: string, { type }: DataColumn): boolean {
  return type === 'time' && /^\d{2}:\d{2}$/.test(value);
}
