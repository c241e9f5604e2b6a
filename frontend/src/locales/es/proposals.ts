import type { proposals as english } from '../en/proposals';

export const proposals: typeof english = {
  mail: {
    emails: 'Correos',
    recipient: 'Enviar a',
    replyHint: 'Las respuestas llegan al correo del dueño.',
    send: 'Enviar correo',
    wasQueued: 'Enviando a {{email}}',
    failureHelp: 'Un correo no ha salido. Seguiremos intentando. Revisa la dirección o envíalo de nuevo.',
    status: { queued: 'Enviando', sent: 'Enviado', failed: 'No se entregó' },
  },
  errors: {},
};
