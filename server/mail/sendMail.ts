import { createTransport } from 'nodemailer';

import type { Settings } from '../settings';

// The library would wait for minutes, and hold up other jobs meanwhile.
const TIMEOUTS = { connectionTimeout: 15_000, greetingTimeout: 15_000, socketTimeout: 30_000 };

const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

/** A mailed code opens a journal, and the library would send it in the clear if TLS isn't offered. */
export function needsTls(smtpUrl: string): boolean {
  const url = URL.parse(smtpUrl);
  if (!url) return true;
  return !THIS_MACHINE.includes(url.hostname) && url.searchParams.get('requireTLS') !== 'false';
}

interface Mail {
  to: string;
  subject: string;
  text: string;
}

export async function sendMail({ smtpUrl, mailFrom }: Settings, { to, subject, text }: Mail) {
  const transport = createTransport({ url: smtpUrl, requireTLS: needsTls(smtpUrl), ...TIMEOUTS });
  await transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text });
}
