import { today } from '@plumlet/core/calendar/days';
import { countOf } from '@plumlet/core/calendar/wording';
import { chosenCover } from '@plumlet/core/family/chapterCover';
import { ENDED_PREGNANCY } from '@plumlet/core/family/chapterOutlines';
import { chapterDates } from '@plumlet/core/family/chapters';
import { namesOf } from '@plumlet/core/family/children';
import type { JournalChapter } from '@plumlet/core/family/journals';
import { chapterPicture, gardenPicture } from '@plumlet/core/garden/chapterPicture';
import { gardenOn } from '@plumlet/core/garden/gardenOn';
import { plumletCount } from '@plumlet/core/garden/plantOn';
import type { Photo } from '@plumlet/core/records/memory';
import escape from 'escape-html';

import { cropStyle, pathInZip, words } from './memoryHtml';
import type { ExportedJournal, JournalSources } from './readJournals';
import { FRAMES, STYLES } from './styles';

export interface WrittenChapter {
  chapter: JournalChapter;
  /** Inside the zip. */
  path: string;
  count: number;
  photos: Photo[];
}

function journalTitle(...journals: ExportedJournal[]) {
  const names = namesOf(journals.flatMap(({ children }) => children));
  return names ? `${names}’s journal` : 'Our journal';
}

const pageStart = (title: string) => `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="script-src 'none'">
<title>${escape(title)}</title>
<style>${STYLES}</style>
</head>
<body>
`;

export const PAGE_END = '</main>\n</body>\n</html>\n';

const drawing = (svg: string) => `<div class="picture" aria-hidden="true">${svg}</div>`;

export function chapterStart(chapter: JournalChapter, journal: ExportedJournal): string {
  return [
    pageStart(chapter.title),
    `<nav class="bar"><a href="../index.html">‹ ${escape(journalTitle(journal))}</a></nav>`,
    '<main><header>',
    words(
      'p',
      'eyebrow',
      [chapter.label, chapterDates(chapter, journal.dateWords)].filter(Boolean).join(' · '),
    ),
    words('h1', 'title', chapter.title),
    words('p', 'prose opening', chapter.opening),
    ...(chapter.strayWords ?? []).flatMap(({ label, text }) => [
      words('p', 'note', `Written for “${label}”`),
      words('p', 'prose opening', text),
    ]),
    '</header>\n',
  ].join('');
}

export function chapterEnd(previous?: WrittenChapter, next?: WrittenChapter): string {
  const link = (direction: string, { path, chapter }: WrittenChapter) =>
    `<a href="../${path}">${words('p', 'eyebrow', direction)}${words('p', 'title', chapter.title)}</a>`;
  const links = [previous && link('Before', previous), next && link('Next', next)];
  return `<nav class="turn">${links.join('')}</nav>\n${PAGE_END}`;
}

export const LOOSE_LINES_PATH = 'added-lines.html';
const LOOSE_LINES_TITLE = 'Lines that you added';

export const looseLinesStart = () =>
  [
    pageStart(LOOSE_LINES_TITLE),
    '<nav class="bar"><a href="index.html">‹ Your journal</a></nav>',
    '<main><header>',
    words('h1', 'title', LOOSE_LINES_TITLE),
    words('p', 'note', 'You wrote these for memories that aren’t in your journal any more.'),
    '</header>\n',
  ].join('');

const LOOSE_LINES_LINK = `<nav class="turn"><a class="title" href="${LOOSE_LINES_PATH}">${LOOSE_LINES_TITLE}</a></nav>`;

interface Shelf {
  journal: ExportedJournal;
  pages: WrittenChapter[];
}

function shelfHtml({ journal, pages }: Shelf): string {
  const parents = journal.parents.map(({ displayName }) => displayName).join(' and ');
  return [
    '<header class="cover">',
    drawing(gardenPicture(gardenOn(journal.dates, today()), plumletCount(journal))),
    words('h1', 'title', journalTitle(journal)),
    words('p', 'keepers', parents && `Kept by ${parents}`),
    '</header><section>',
    pages.length > 0
      ? `<nav class="shelf">${pages.map((page) => chapterCard(page, journal)).join('\n')}</nav>`
      : words('p', 'prose', 'There are no memories in this journal yet.'),
    '</section>',
  ].join('\n');
}

export function contentsPage(
  shelves: Shelf[],
  sources: JournalSources,
  hasLooseLines: boolean,
): string {
  return [
    pageStart(journalTitle(...shelves.map(({ journal }) => journal))),
    ...shelves.map(shelfHtml),
    '<main>',
    hasLooseLines ? LOOSE_LINES_LINK : '',
    absentFiles(sources),
    `<p class="note">Exported from Plumlet on ${sources.dateWords.fullDate(today())}. The photos, clips and recordings are in
     the media folder. The data folder has every entry, logs included, as JSON.</p>`,
    PAGE_END,
  ].join('\n');
}

function chapterCard(
  { chapter, path, count, photos }: WrittenChapter,
  journal: ExportedJournal,
): string {
  const present = photos
    .filter(({ id }) => pathInZip(id, journal))
    .map((photo) => ({ ...photo, clipId: photo.clip?.id }));
  // An ended pregnancy's chapter shows a photo only if the parents chose it.
  const first = chapter.topic === ENDED_PREGNANCY.topic ? undefined : present[0];
  const cover = chosenCover(journal.chapters, chapter, present) ?? first;
  return [
    `<a href="${path}">`,
    cover
      ? `<img class="picture" src="${escape(pathInZip(cover.id, journal))}" alt="" ${cropStyle(cover, FRAMES.cover)} loading="lazy">`
      : drawing(chapterPicture(chapter, plumletCount(journal))),
    words('p', 'eyebrow', chapter.label),
    words('p', 'title', chapter.title),
    count > 0 ? words('p', 'note', countOf(count, 'memory', 'memories')) : '',
    '</a>',
  ].join('');
}

function absentFiles({ media, dateWords }: JournalSources): string {
  const absent = media.filter(({ entry }) => !entry);
  if (absent.length === 0) return '';
  const lines = absent.map(({ id, day, title }) =>
    words('li', 'note', [day && dateWords.fullDate(day), title, id].filter(Boolean).join(' · ')),
  );
  return `<details class="absent">
    <summary>${countOf(absent.length, 'file')} hadn’t reached the server</summary>
    <p>The phone that added a file still has it. An export made on that phone includes it.</p>
    <ul>${lines.join('\n')}</ul>
  </details>`;
}
