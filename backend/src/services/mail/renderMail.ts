import { LIGHT_COLORS } from '@finish-tally/core/brand';
import type { Language } from '@finish-tally/core/formatting';
import { compact } from 'es-toolkit';
import { toSafeFileName, type Download } from '../../documents/Download';
import type { MailMessage } from '../../external/Mailer';
import { renderView } from '../../renderView';

export interface MailContent {
  to: string;
  language: Language;
  subject: string;
  /** Defaults to `subject`. */
  heading?: string;
  /** The one figure that the reader came for. */
  figure?: { label: string; value: string };
  paragraphs: string[];
  action?: { label: string; url: string };
  attachments?: Download[];
}

/** The contractor on whose behalf a message is sent. */
export interface MailBrand {
  name: string;
  /** PNG bytes. */
  logo: Uint8Array | null;
  contactLines: string[];
  replyAddress: string;
}

const LOGO_CONTENT_ID = 'logo';

/** Builds the text and HTML parts of a message. Without `brand`, the message comes from Finish Tally itself. */
export function renderMail(content: MailContent, brand?: MailBrand): MailMessage {
  const { to, subject, heading = subject, figure, paragraphs, action, attachments = [] } = content;
  const senderName = brand?.name ?? 'Finish Tally';
  const footerLines = [senderName, ...(brand?.contactLines ?? [])];
  const logo = brand?.logo && { filename: 'logo.png', content: Buffer.from(brand.logo), cid: LOGO_CONTENT_ID };

  const files = attachments.map((file) => ({ filename: toSafeFileName(file.fileName), content: file.content }));
  const textBlocks = [
    heading,
    figure && `${figure.label}: ${figure.value}`,
    ...paragraphs,
    action && `${action.label}: ${action.url}`,
  ];
  return {
    to,
    subject,
    text: compact([...textBlocks, footerLines.join('\n')]).join('\n\n'),
    html: renderView('mail/message', {
      ...content,
      heading,
      senderName,
      footerLines,
      logoContentId: logo?.cid,
      colors: LIGHT_COLORS,
    }),
    attachments: compact([...files, logo]),
    ...(brand && { senderName, replyTo: { name: brand.name, address: brand.replyAddress } }),
  };
}
