import type { Language } from '@finish-tally/core/formatting';
import type { MailContent } from '../mail/renderMail';

type MailText = Pick<MailContent, 'subject' | 'paragraphs' | 'action'>;

interface AccountMailText {
  passwordReset: (resetUrl: string) => MailText;
  passwordChanged: (publicUrl: string) => MailText;
  emailChanged: (newEmail: string, operatorEmail: string) => MailText;
  companyDeleted: (companyName: string) => MailText;
}

export const ACCOUNT_MAIL_TEXT: Record<Language, AccountMailText> = {
  en: {
    passwordReset: (url) => ({
      subject: 'Reset your Finish Tally password',
      paragraphs: ['This link works once, for one hour. If you did not ask for it, you can ignore this email.'],
      action: { label: 'Choose a new password', url },
    }),
    passwordChanged: (publicUrl) => ({
      subject: 'Your password was changed',
      paragraphs: ['Your other devices were signed out. If this was not you, reset your password now.'],
      action: { label: 'Reset password', url: `${publicUrl}/forgot-password` },
    }),
    emailChanged: (newEmail, operatorEmail) => ({
      subject: 'Your email was changed',
      paragraphs: [`You now sign in to Finish Tally as ${newEmail}. If this was not you, write to ${operatorEmail}.`],
    }),
    companyDeleted: (companyName) => ({
      subject: `${companyName} was deleted`,
      paragraphs: ['Its logins, records and photos were removed from Finish Tally, and any plan has ended.'],
    }),
  },
  es: {
    passwordReset: (url) => ({
      subject: 'Restablece tu contraseña de Finish Tally',
      paragraphs: ['Este enlace sirve una sola vez, durante una hora. Si no lo pediste, ignora este correo.'],
      action: { label: 'Elegir una contraseña nueva', url },
    }),
    passwordChanged: (publicUrl) => ({
      subject: 'Tu contraseña cambió',
      paragraphs: ['Se cerró la sesión en tus otros dispositivos. Si no fuiste tú, restablece tu contraseña ahora.'],
      action: { label: 'Restablecer contraseña', url: `${publicUrl}/forgot-password?lang=es` },
    }),
    emailChanged: (newEmail, operatorEmail) => ({
      subject: 'Tu correo cambió',
      paragraphs: [`Ahora entras a Finish Tally con ${newEmail}. Si no fuiste tú, escribe a ${operatorEmail}.`],
    }),
    companyDeleted: (companyName) => ({
      subject: `Se eliminó ${companyName}`,
      paragraphs: ['Sus cuentas, registros y fotos se borraron de Finish Tally, y su plan, si tenía, terminó.'],
    }),
  },
};
