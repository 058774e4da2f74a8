import { dayOf } from '@plumlet/core/calendar/days';
import { dateWordsFor } from '@plumlet/core/calendar/wording';
import { PLUMLET_MARK } from '@plumlet/core/garden/shapes';
import escapeHtml from 'escape-html';

import type { VoiceNote } from './links';

const page = (content: string) => `<!DOCTYPE html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>A voice note</title>
<style>
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: #E9FAF8;
    color: #24323F; font: 17px/1.5 system-ui, sans-serif; text-align: center; }
  main { box-sizing: border-box; width: min(90vw, 26rem); padding: 2rem 1.5rem;
    border-radius: 24px; background: #FFFFFF; }
  svg { width: 72px; }
  h1 { margin: 0.5rem 0; font: 600 1.6rem/1.3 Georgia, serif; overflow-wrap: anywhere; }
  p { margin: 0; color: #526170; }
  audio { width: 100%; margin-top: 1.5rem; }
</style>
<main><div aria-hidden="true">${PLUMLET_MARK}</div>${content}</main>
</html>`;

export const listeningPage = (token: string, { title, occurredAt, dateStyle }: VoiceNote) =>
  page(`
    <h1 dir="auto">${escapeHtml(title.trim() || 'A voice note')}</h1>
    <p>${dateWordsFor(dateStyle).fullDate(dayOf(occurredAt))}</p>
    <audio controls preload="metadata" src="${escapeHtml(token)}/audio"></audio>`);

/** The same for a link that was switched off and for one that never was. */
export const NOT_SHARED_PAGE = page(`
  <h1>This voice note isn’t shared</h1>
  <p>The family who made the book can tell you more.</p>`);
