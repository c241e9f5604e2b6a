import { once } from 'node:events';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail extends ParsedMail {
  recipients: string[];
}

export interface Mailbox {
  /** Oldest first. */
  messages: ReceivedMail[];
  stop: () => Promise<void>;
}

/** A real SMTP server on loopback that keeps what it receives in memory. */
export async function startMailbox(port: number): Promise<Mailbox> {
  const messages: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((message) => {
        messages.push({ ...message, recipients });
        callback();
      }, callback);
    },
  });

  await once(server.listen(port, '127.0.0.1'), 'listening');
  server.on('error', (error) => console.warn(`Mailbox connection failed: ${error.message}`));
  return { messages, stop: () => new Promise((resolve) => server.close(resolve)) };
}
