import { createTransport } from 'nodemailer';
import addressParser from 'nodemailer/lib/addressparser';
import type { Settings } from '../settings';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Replaces the display name of MAIL_FROM, for mail sent on a contractor's behalf. */
  senderName?: string;
  replyTo?: { name: string; address: string };
  /** The extension of `filename` sets the content type. */
  attachments?: { filename: string; content: Buffer; cid?: string }[];
}

export interface Mailer {
  /** Rejects when the SMTP server is unreachable or refuses the message. */
  sendMail(message: MailMessage): Promise<void>;
}

const SMTP_TIMEOUT_MS = 20_000;

export function createSmtpMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const [sender] = addressParser(mailFrom, { flatten: true });

  return {
    async sendMail({ senderName, ...message }) {
      const from = senderName && sender ? { name: senderName, address: sender.address } : mailFrom;
      await transport.sendMail({ ...message, from, disableFileAccess: true, disableUrlAccess: true });
    },
  };
}
