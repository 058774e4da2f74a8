const SCHEME = /^([a-z][a-z\d+.-]*):/i;
const INTENT = /^intent:(.*)#Intent;(.*)$/i;

/** A bank's confirmation is often a frame that a script fills. */
const PAGE_SCHEMES = ['http', 'https', 'about', 'blob', 'data'];

/** Expo adds the last two to the one in app.config.ts. */
const OWN_SCHEMES = ['plumlet', 'exp+plumlet', 'app.plumlet.journal'];

/** These would reach the phone's files, Android's components or Plumlet itself. */
const REFUSED_SCHEMES = ['android-app', 'content', 'file', 'intent', 'javascript', ...OWN_SCHEMES];

const schemeOf = (url: string) => SCHEME.exec(url)?.[1]?.toLowerCase();

export const isPage = (url: string) => PAGE_SCHEMES.includes(schemeOf(url) ?? '');

export const isSecurePage = (url: string) => schemeOf(url) === 'https';

/** The address to hand to another app, such as a bank's. Null where no app may be given it. */
export function appLinkOf(url: string): string | null {
  if (isPage(url)) return null;
  const link = withoutIntent(url);
  // An intent may name an app by its website.
  if (isPage(link)) return isSecurePage(link) ? link : null;
  const scheme = schemeOf(link);
  return scheme && !REFUSED_SCHEMES.includes(scheme) ? link : null;
}

/** Keeps the address of an Android intent, and drops the component and extras that it names. */
function withoutIntent(url: string): string {
  const [, address, fields = ''] = INTENT.exec(url) ?? [];
  const scheme = fields.split(';').find((field) => field.startsWith('scheme='));
  return scheme ? `${scheme.slice('scheme='.length)}:${address}` : url;
}
