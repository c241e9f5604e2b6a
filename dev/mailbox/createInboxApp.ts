import { escape } from 'es-toolkit';
import express, { type Express } from 'express';
import type { Mailbox, ReceivedMail } from './startMailbox';

function renderMessage(message: ReceivedMail, index: number): string {
  const attachmentLinks = message.attachments.map(
    ({ filename = 'attachment' }, attachmentIndex) => `<a href="/${index}/${attachmentIndex}">${escape(filename)}</a>`,
  );
  return `<li><a href="/${index}">${escape(message.subject ?? '')}</a>
    to ${escape(message.recipients.join(', '))} ${attachmentLinks.join(' ')}</li>`;
}

/** Shows the mailbox in a browser. */
export function createInboxApp({ messages }: Mailbox): Express {
  const app = express();

  app.get('/', (_request, response) => {
    const items = messages.map(renderMessage).reverse().join('') || 'No mail yet.';
    response.send(
      `<!doctype html><title>Mailbox</title><body style="font: 16px/2 system-ui"><h1>Mailbox</h1><ul>${items}</ul>`,
    );
  });

  app.get('/:index', (request, response) => {
    response.send(messages[Number(request.params.index)]?.html);
  });

  app.get('/:index/:attachmentIndex', (request, response) => {
    const attachment = messages[Number(request.params.index)]?.attachments[Number(request.params.attachmentIndex)];
    response.attachment(attachment?.filename).send(attachment?.content);
  });

  return app;
}
