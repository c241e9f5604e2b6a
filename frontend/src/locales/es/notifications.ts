import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  notifications: {
    channelName: 'Avisos y recordatorios',
    unread: 'Nuevo',
    unreadCount: '{{count}} sin leer',
    markAllRead: 'Marcar como leídos',
    emptyTitle: 'Aún no hay avisos',
    emptyWorkerMessage: 'Aquí verás los cambios de horario, las correcciones de horas y los talones de pago.',
    emptyOfficeMessage: 'Aquí verás cuando un cliente abra o firme un presupuesto, o alguien pida corregir sus horas.',
    cannotOpen: 'Ese aviso no se puede abrir aquí.',
    disabledTitle: 'Las notificaciones están desactivadas.',
    disabledMessage: 'Actívalas para recibir cambios y recordatorios al momento.',
    enable: 'Activar notificaciones',
    blockedByBrowser: 'Permite las notificaciones de este sitio en la configuración de tu navegador.',
  },
  reminders: {
    missedStartTitle: 'No has marcado entrada',
    missedStartBody: 'Tu hora de entrada en {{project}} era {{time}}. Marca entrada si ya estás trabajando.',
    longLunchTitle: '¿Ya volviste del almuerzo?',
    longLunchBody: 'Ya pasó una hora. Toca Volver al trabajo para que cuenten tus horas.',
    longShiftTitle: '¿Sigues trabajando?',
    longShiftBody: 'Llevas 10 horas trabajando. Marca salida si ya terminaste.',
  },
};
