import type { Language } from '@finish-tally/core/formatting';
import { PAYROLL_LABELS } from './payrollLabels';

const english = {
  ...PAYROLL_LABELS.en,
  title: 'Pay statement',
  issued: 'Issued',
  voided: 'Voided',
  watermark: 'VOID',
  days: 'Days',
  dates: 'Dates',
  earnings: 'Earnings',
  overtimeSupplement: 'Overtime top-up',
  adjustment: 'Adjustment to earlier statements',
  shifts: 'Times worked',
  grossPayNote: 'This is gross pay, before taxes and deductions. Hours are shown as hours:minutes.',
  supplementNote: 'The top-up brings overtime up to what the week’s average rate would pay.',
  adjustmentNote: 'The adjustment covers hours or rates that changed after an earlier statement was issued.',
  partialShiftNote: '* Only the hours inside this period are counted here.',
};

export const PAY_STATEMENT_LABELS: Record<Language, typeof english> = {
  en: english,
  es: {
    ...PAYROLL_LABELS.es,
    title: 'Talón de pago',
    issued: 'Emitido',
    voided: 'Anulado',
    watermark: 'ANULADO',
    days: 'Días',
    dates: 'Fechas',
    earnings: 'Ingresos',
    overtimeSupplement: 'Ajuste de horas extra',
    adjustment: 'Ajuste de talones anteriores',
    shifts: 'Horarios trabajados',
    grossPayNote: 'Este es el pago bruto, antes de impuestos y deducciones. Las horas aparecen como horas:minutos.',
    supplementNote: 'El ajuste de horas extra las iguala a lo que pagaría la tarifa promedio de la semana.',
    adjustmentNote: 'El ajuste cubre horas o tarifas que cambiaron después de emitir un talón anterior.',
    partialShiftNote: '* Aquí solo cuentan las horas dentro de este periodo.',
  },
};
