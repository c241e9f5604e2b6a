import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  dashboard: {
    laborCostToday: 'Mano de obra de hoy',
    attendance: '{{openCount}} de {{crewCount}} trabajando',
    onTheClock: 'Trabajando ahora',
    myClock: 'Mi reloj',
    nobodyTitle: 'Nadie está trabajando',
    nobodyMessage: 'Aquí aparece cada persona al marcar entrada.',
    needsYou: 'Pendientes',
    caughtUpTitle: 'Estás al día',
    caughtUpMessage: 'Aquí aparece lo que tengas que revisar.',
    getStarted: 'Para empezar',
    inviteCrew: 'Invita a tu cuadrilla',
    inviteCrewMessage: 'Mándales un código y podrán marcar hoy mismo.',
  },
  actionItems: {
    long_shift: {
      title: '{{subject}} no marcó salida',
      detail: 'Turno abierto desde el {{time}}',
    },
    unconfirmed_shift: {
      title: 'Confirma un turno de {{subject}}',
      detail: '{{date}}',
    },
    correction_request: {
      title: 'Corrección de {{subject}}',
      detail: '{{date}}',
    },
    rate_needed: {
      title: 'Falta la tarifa de {{subject}}',
      detail: 'Sus horas no cuentan en los costos',
    },
    earlier_hours: {
      title: 'Agrega las horas anteriores de esta semana',
      detail: 'Cuentan para las horas extra',
    },
    receipt_blank: {
      title_one: '{{count}} recibo no tiene monto',
      title_other: '{{count}} recibos no tienen monto',
      detail: 'Aún no cuenta en los costos',
    },
    receipt_unconfirmed: {
      title_one: 'Revisa el monto de {{count}} recibo',
      title_other: 'Revisa el monto de {{count}} recibos',
      detail: 'Leído de una foto, sin confirmar',
    },
    receipt_duplicate: {
      title_one: '{{count}} recibo podría estar repetido',
      title_other: '{{count}} recibos podrían estar repetidos',
      detail: 'Misma tienda, día y monto',
    },
    reimbursement_due: {
      title: 'Reembolsa a {{subject}}',
      detail: '{{amount}} de su propio bolsillo',
    },
    invoice_overdue: {
      title_one: 'La factura #{{subject}} tiene {{count}} día de atraso',
      title_other: 'La factura #{{subject}} tiene {{count}} días de atraso',
      detail: '{{amount}}',
    },
    invoice_review: {
      title: 'Revisa la factura #{{subject}}',
      detail: 'Cambiaron horas o recibos ya facturados',
    },
    mail_failed: {
      title: 'No se pudo enviar un correo',
      detail: 'Para {{subject}}',
    },
    other: {
      title: 'Hay algo que revisar',
      detail: 'Actualiza la app para verlo',
    },
  },
};
