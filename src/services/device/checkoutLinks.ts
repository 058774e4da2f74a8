const SCHEME = /^([a-z][a-z\d+.-]*):/i;
const INTENT = /^intent:(.*)#Intent;(.*)$/i;

/** A bank's confirmation is often a frame that a script fills. */
const PAGE_SCHEMES = ['http', 'https', 'about', 'blob', 'data'];

/** These would reach the phone's files, Android's components or Plumlet itself. */
const REFUSED_SCHEMES = [
  'android-app',
  'content',
  'exp+plumlet',
  'file',
  'intent',
  'javascript',
  'plumlet',
];

const schemeOf = (url: string) => SCHEME.exec(url)?.[1]?.toLowerCase();

export const isPage = (url: string) => PAGE_SCHEMES.includes(schemeOf(url) ?? '');

export const isSecurePage = (url: string) => schemeOf(url) === 'https';

/** The address to hand to another app, such as a bank's. Null where no app may be given it. */
export function appLinkOf(url: string): string | null {
  const link = withoutIntent(url);
  const scheme = schemeOf(link);
  if (!scheme || REFUSED_SCHEMES.includes(scheme)) return null;
  // An intent may name an app by its website.
  return isPage(link) && (link === url || !isSecurePage(link)) ? null : link;
}

/** Keeps the address of an Android intent, and drops the component and extras that it names. */
function withoutIntent(url: string): string {
  const [, address, fields = ''] = INTENT.exec(url) ?? [];
  const scheme = fields.split(';').find((field) => field.startsWith('scheme='));
  return scheme ? `${scheme.slice('scheme='.length)}:${address}` : url;
}
