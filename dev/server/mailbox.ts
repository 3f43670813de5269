import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type ReceivedMail = { to: string; subject: string; text: string; code: string | undefined; at: Date };

export type Mailbox = {
  smtpUrl: string;
  messages: ReceivedMail[];
  /** The latest code mailed to the address. If that one has been read already, waits for the next. */
  codeFor: (email: string) => Promise<string>;
  stop: () => Promise<void>;
};

/** An SMTP server on loopback that keeps what it is sent and delivers nothing. */
export const startMailbox = async (onMail?: (mail: ReceivedMail) => void): Promise<Mailbox> => {
  const messages: ReceivedMail[] = [];
  const read = new Set<ReceivedMail>();
  const arrivals = new EventEmitter().setMaxListeners(0);

  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, { envelope }, done) => {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          const mail = { to: address, subject, text, code: /\b\d{6}\b/.exec(subject)?.[0], at: new Date() };
          messages.push(mail);
          onMail?.(mail);
        }
        arrivals.emit('mail');
        done();
      }, done);
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    codeFor: async (email) => {
      const signal = AbortSignal.timeout(15_000);
      for (;;) {
        const mail = messages.findLast(({ to }) => to === email.trim().toLowerCase());
        if (mail?.code && !read.has(mail)) {
          read.add(mail);
          return mail.code;
        }
        await once(arrivals, 'mail', { signal });
      }
    },
    stop: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
};
