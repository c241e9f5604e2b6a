import type { Language } from '@finish-tally/core/formatting';

const english = {
  worker: 'Worker',
  project: 'Project',
  date: 'Date',
  period: 'Period',
  clockIn: 'In',
  clockOut: 'Out',
  hours: 'Hours',
  regular: 'Regular',
  overtime: 'Overtime',
  doubleTime: 'Double time',
  rate: 'Rate',
  amount: 'Amount',
  grossPay: 'Gross pay',
  total: 'Total',
};

/** The terms that pay statements and reports share. */
export const PAYROLL_LABELS: Record<Language, typeof english> = {
  en: english,
  es: {
    worker: 'Trabajador',
    project: 'Trabajo',
    date: 'Fecha',
    period: 'Periodo',
    clockIn: 'Entrada',
    clockOut: 'Salida',
    hours: 'Horas',
    regular: 'Normales',
    overtime: 'Horas extra',
    doubleTime: 'Tiempo doble',
    rate: 'Tarifa',
    amount: 'Monto',
    grossPay: 'Pago bruto',
    total: 'Total',
  },
};
