import { DAY_MS, HOUR_MS } from '@finish-tally/core/calendar';
import type { CellObject } from 'write-excel-file/node';
import { isDateCell, isNumericColumn, isTimeCell, type DataCell, type DataColumn } from '../dataTable';

/** Excel reports a file with a longer cell as corrupt. */
const MAX_TEXT_LENGTH = 32_767;

function buildNumberCell(value: number, { type }: DataColumn): CellObject {
  switch (type) {
    case 'money':
      return { value: value / 100, format: '"$"#,##0.00' };
    case 'hours':
      return { value: value / HOUR_MS, format: '#,##0.00' };
    case 'percentage':
      return { value: value / 100, format: '0.0#%' };
    default:
      return { value };
  }
}

function buildStringCell(value: string, column: DataColumn): CellObject {
  if (isDateCell(value, column)) {
    // A date-only string parses as midnight UTC, and the serial number is computed in UTC.
    return { value: new Date(value), format: 'mmm d, yyyy', align: 'left' };
  }
  if (isTimeCell(value, column)) {
    // Excel stores a time as a fraction of a day.
    return { value: Date.parse(`1970-01-01T${value}Z`) / DAY_MS, format: 'h:mm AM/PM', align: 'left' };
  }
  const text = value.slice(0, MAX_TEXT_LENGTH);
  return isNumericColumn(column) ? { value: text, align: 'right' } : { value: text };
}

export function buildCell(value: DataCell, column: DataColumn): CellObject {
  if (value === null) return {};
  return typeof value === 'number' ? buildNumberCell(value, column) : buildStringCell(value, column);
}
