import { getLocalDate } from '@finish-tally/core/calendar';
import {
  formatDate,
  formatDateRange,
  formatHourlyRate,
  formatHoursAndMinutes,
  formatLocalTime,
  formatMoney,
  type Language,
} from '@finish-tally/core/formatting';
import { getStatementPeriod } from '@finish-tally/core/payroll/payPeriods';
import { compact, sumBy } from 'es-toolkit';
import type { PayStatementRow } from '../../models/payStatement';
import type { FiguresBlock, Letterhead, PdfDocument, TableBlock } from '../pdf/pdfTypes';
import { PAY_STATEMENT_LABELS } from './payStatementLabels';

function buildSummary(statement: PayStatementRow, language: Language): FiguresBlock {
  const labels = PAY_STATEMENT_LABELS[language];
  return {
    type: 'figures',
    items: compact([
      { label: labels.days, value: String(statement.days) },
      { label: labels.regular, value: formatHoursAndMinutes(statement.regularMs) },
      { label: labels.overtime, value: formatHoursAndMinutes(statement.overtimeMs) },
      statement.doubleTimeMs > 0 && { label: labels.doubleTime, value: formatHoursAndMinutes(statement.doubleTimeMs) },
      { label: labels.grossPay, value: formatMoney(statement.totalCents), isEmphasized: true },
    ]),
  };
}

function buildEarningsTable({ lines, adjustmentCents, totalCents }: PayStatementRow, language: Language): TableBlock {
  const labels = PAY_STATEMENT_LABELS[language];
  const rows = lines.map((line) => [
    labels[line.type],
    formatDateRange(line, language),
    line.rateCents === null ? '' : formatHoursAndMinutes(line.durationMs),
    line.rateCents === null ? '' : formatHourlyRate(line.rateCents, line.multiplier),
    formatMoney(line.amountCents),
  ]);
  if (adjustmentCents !== 0) rows.push([labels.adjustment, '', '', '', formatMoney(adjustmentCents)]);

  return {
    type: 'table',
    columns: [
      { header: labels.earnings },
      { header: labels.dates },
      ...[labels.hours, labels.rate, labels.amount].map((header) => ({ header, isNumeric: true })),
    ],
    rows,
    totals: [labels.grossPay, '', '', '', formatMoney(totalCents)],
  };
}

function buildShiftsTable({ shifts }: PayStatementRow, language: Language): TableBlock {
  const labels = PAY_STATEMENT_LABELS[language];
  return {
    type: 'table',
    heading: labels.shifts,
    columns: [
      { header: labels.date },
      { header: labels.project },
      ...[labels.clockIn, labels.clockOut, labels.hours].map((header) => ({ header, isNumeric: true })),
    ],
    rows: shifts.map((shift) => [
      formatDate(shift.date, language),
      shift.projectName,
      formatLocalTime(shift.startTime),
      formatLocalTime(shift.endTime),
      `${shift.isPartial ? '* ' : ''}${formatHoursAndMinutes(shift.durationMs)}`,
    ]),
    totals: [labels.total, '', '', '', formatHoursAndMinutes(sumBy(shifts, (shift) => shift.durationMs))],
  };
}

export function buildPayStatementDocument(
  statement: PayStatementRow,
  letterhead: Letterhead,
  language: Language,
  timeZone: string,
): PdfDocument {
  const { userName, lines, shifts, adjustmentCents, issuedAt, voidedAt } = statement;
  const labels = PAY_STATEMENT_LABELS[language];
  const formatInstant = (instant: string): string => formatDate(getLocalDate(instant, timeZone), language, 'withYear');
  const hasPartialShift = shifts.some((shift) => shift.isPartial);
  const notes = compact([
    lines.some((line) => line.type === 'overtimeSupplement') && labels.supplementNote,
    adjustmentCents !== 0 && labels.adjustmentNote,
    labels.grossPayNote,
  ]);

  return {
    language,
    letterhead,
    title: labels.title,
    details: compact([
      { label: labels.period, value: formatDateRange(getStatementPeriod(statement), language, 'withYear') },
      { label: labels.issued, value: formatInstant(issuedAt) },
      voidedAt !== null && { label: labels.voided, value: formatInstant(voidedAt) },
    ]),
    watermark: voidedAt ? labels.watermark : undefined,
    blocks: [
      { type: 'parties', items: [{ label: labels.worker, name: userName }] },
      buildSummary(statement, language),
      buildEarningsTable(statement, language),
      { type: 'paragraph', text: notes.join('\n'), isFinePrint: true },
      ...(shifts.length > 0 ? [buildShiftsTable(statement, language)] : []),
      { type: 'paragraph', text: hasPartialShift ? labels.partialShiftNote : null, isFinePrint: true },
    ],
  };
}
