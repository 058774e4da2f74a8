import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  to: string;
  subject: string;
  body: string;
  code?: string;
}

/** A mail server on a free loopback port, which hands each message over and delivers none. */
export async function startMailCatcher(onMail: (mail: CaughtMail) => void) {
  const catcher = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      text(stream).then((message) => {
        const to = envelope.rcptTo.map(({ address }) => address).join(', ');
        const subject = /^Subject: (.*)$/m.exec(message)?.[1] ?? '';
        const body = message.slice(message.indexOf('\r\n\r\n')).trim();
        onMail({ to, subject, body, code: /\d{8}/.exec(body)?.[0] });
        done();
      }, done);
    },
  });
  const listener = catcher.listen(0, '127.0.0.1').unref();
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise<void>((resolve) => catcher.close(() => resolve())),
  };
}

/** For a phone in development, which has no banner for mail. */
export function printMail({ to, subject, body, code }: CaughtMail) {
  console.log(`Mail for ${to}: ${subject}: ${code ?? body}`);
}
