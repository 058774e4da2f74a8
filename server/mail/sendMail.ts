import { createTransport } from 'nodemailer';

import type { Settings } from '../settings';

// The library would wait for minutes, and hold up other jobs meanwhile.
const TIMEOUTS = { connectionTimeout: 15_000, greetingTimeout: 15_000, socketTimeout: 30_000 };

interface Mail {
  to: string;
  subject: string;
  text: string;
}

export async function sendMail({ smtpUrl, mailFrom }: Settings, { to, subject, text }: Mail) {
  const transport = createTransport({ url: smtpUrl, ...TIMEOUTS });
  await transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text });
}
