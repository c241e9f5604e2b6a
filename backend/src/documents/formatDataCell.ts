import {
  formatDate,
  formatHoursAndMinutes,
  formatLocalTime,
  formatMoney,
  formatNumber,
  type Language,
} from '@finish-tally/core/formatting';
import { isDateCell, isTimeCell, type DataCell, type DataColumn } from './dataTable';

export function formatDataCell(value: DataCell, column: DataColumn, language: Language): string {
  if (value === null) return '';
  if (typeof value === 'string') {
    if (isDateCell(value, column)) return formatDate(value, language, 'withYear');
    return isTimeCell(value, column) ? formatLocalTime(value) : value;
  }
  switch (column.type) {
    case 'money':
      return formatMoney(value);
    case 'hours':
      return formatHoursAndMinutes(value);
    case 'percentage':
      return `${formatNumber(value)}%`;
    default:
      return formatNumber(value);
  }
}
