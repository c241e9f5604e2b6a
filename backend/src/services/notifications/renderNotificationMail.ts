import type { Notification } from '@finish-tally/core/schemas/notification';
import type { MailMessage } from '../../external/Mailer';
import type { UserRow } from '../../models/user';
import { renderMail } from '../mail/renderMail';

const TEXTS = {
  en: {
    reason: 'We emailed this because it didn’t reach your phone. Open the Finish Tally app to see the latest.',
    action: 'Open in Finish Tally',
  },
  es: {
    reason:
      'Te enviamos este correo porque el aviso no llegó a tu teléfono. Abre Finish Tally para ver lo más reciente.',
    action: 'Abrir en Finish Tally',
  },
};

export function renderNotificationMail(
  { title, body, path }: Notification,
  { email, language, role }: UserRow,
  publicUrl: string,
): MailMessage {
  const texts = TEXTS[language];
  return renderMail({
    to: email,
    language,
    subject: title,
    paragraphs: [body, texts.reason],
    // Workers use the phone app, and mail clients do not open its URL scheme.
    action: role === 'worker' ? undefined : { label: texts.action, url: `${publicUrl}/app${path}` },
  });
}
