import type { PrintedCode } from '@plumlet/core/api/book';
import type { DateStyle } from '@plumlet/core/calendar/dateStyle';
import { dayOf } from '@plumlet/core/calendar/days';
import { dateWordsFor } from '@plumlet/core/calendar/wording';
import { PLUMLET_MARK } from '@plumlet/core/garden/shapes';
import escapeHtml from 'escape-html';

const NAMES = { audio: 'A voice note', video: 'A clip' };

const page = (name: string, content: string) => `<!DOCTYPE html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${name}</title>
<style>
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: #E9FAF8;
    color: #24323F; font: 17px/1.5 system-ui, sans-serif; text-align: center; }
  main { box-sizing: border-box; width: min(90vw, 26rem); padding: 2rem 1.5rem;
    border-radius: 24px; background: #FFFFFF; }
  svg { width: 72px; }
  h1 { margin: 0.5rem 0; font: 600 1.6rem/1.3 Georgia, serif; overflow-wrap: anywhere; }
  p { margin: 0; color: #526170; }
  audio, video { display: block; width: 100%; margin-top: 1.5rem; }
  video { max-height: 60vh; border-radius: 14px; background: #24323F; }
</style>
<main><div aria-hidden="true">${PLUMLET_MARK}</div>${content}</main>
</html>`;

const playerFor = (kind: PrintedCode['kind'], link: string) =>
  kind === 'video'
    ? `<video controls playsinline preload="metadata" poster="${link}/still" src="${link}/video"></video>`
    : `<audio controls preload="metadata" src="${link}/audio"></audio>`;

export function listeningPage(token: string, code: PrintedCode, dateStyle: Partial<DateStyle>) {
  const { kind, title, occurredAt } = code;
  const content = `
    <h1 dir="auto">${escapeHtml(title.trim() || NAMES[kind])}</h1>
    <p>${dateWordsFor(dateStyle).fullDate(dayOf(occurredAt))}</p>
    ${playerFor(kind, escapeHtml(token))}`;
  return page(NAMES[kind], content);
}

/** The same for a link that was switched off and for one that never was. */
export const NOT_SHARED_PAGE = page(
  'Plumlet',
  `<h1>This memory isn’t shared</h1>
  <p>The family who made the book can tell you more.</p>`,
);
