import type { CaughtMail } from '../server/mailCatcher';
import './caughtMail.css';

const POLL_MS = 1_000;

const element = (tag: string, textContent: string) =>
  Object.assign(document.createElement(tag), { textContent });

const linesOf = ({ to, subject, code, body }: CaughtMail) => [
  element('p', `To ${to}: ${subject}`),
  code ? element('strong', code) : element('p', body),
];

/** Shows the newest mail that the dev server has caught. It opens on arrival, and folds to a tab. */
export function showCaughtMail(apiUrl: string) {
  const banner = Object.assign(document.createElement('details'), { id: 'caught-mail' });
  let seenCount: number | undefined;

  async function check() {
    const mail = (await (await fetch(`${apiUrl}/caught-mail`)).json()) as CaughtMail[];
    const arrived = mail.slice(seenCount ?? -1);
    if (arrived.length > 0) {
      banner.replaceChildren(element('summary', 'Mail'), ...arrived.flatMap(linesOf));
      banner.open = seenCount !== undefined;
      document.body.append(banner);
    }
    seenCount = mail.length;
  }

  // The code stays in sight while a field is chosen for it. Any other tap has moved on.
  document.addEventListener('pointerdown', ({ target }) => {
    if (!(target as Element).matches('input, summary')) banner.open = false;
  });

  // While the server is away there is no mail to show.
  const poll = () => void check().catch(() => {});
  poll();
  setInterval(poll, POLL_MS);
}
