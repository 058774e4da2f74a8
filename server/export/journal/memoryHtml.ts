import type { Size } from '@plumlet/core/book/geometry';
import { dayOf } from '@plumlet/core/calendar/days';
import { ageLabel } from '@plumlet/core/family/ageLabel';
import { cropPosition, percentage } from '@plumlet/core/photos/focalPoint';
import {
  photosOf,
  proseOf,
  recordingOf,
  type Clip,
  type Memory,
  type Photo,
} from '@plumlet/core/records/memory';
import { isFirst } from '@plumlet/core/writing/firsts';
import escape from 'escape-html';

import type { ExportedJournal } from './readJournals';
import { FRAMES } from './styles';

export type JournalMemory = Memory & { authorId: string | null; facts: string[] };

/** An element that holds someone's words as text, or nothing when there are none. */
export const words = (tag: string, className: string, text: string | undefined) =>
  text ? `<${tag} class="${className}" dir="auto">${escape(text)}</${tag}>` : '';

export const pathInZip = (id: string, { files }: ExportedJournal) => files.get(id)?.entry?.name;

/** The attribute that keeps a photo's focal point in a frame of this shape. */
export function cropStyle(photo: Photo, frame: Size): string {
  const { x, y } = cropPosition(photo, frame);
  return `style="object-position: ${percentage(x)} ${percentage(y)}"`;
}

export function memoryHtml(memory: JournalMemory, journal: ExportedJournal): string {
  const photos = photosOf(memory).map((photo) => figureHtml(photo, memory, journal));
  const recording = recordingOf(memory);
  return [
    `<article class="${memory.type}${memory.special ? ' special' : ''}">`,
    words('p', 'eyebrow', byline(memory, journal)),
    words('h2', 'title', memory.title),
    words('p', 'note', memory.facts.join(' · ')),
    photos.length > 0 ? `<div class="photos">${photos.join('')}</div>` : '',
    recording ? recordingHtml(recording.id, journal) : '',
    ...proseOf(memory).map((text) => words('p', 'prose', text)),
    '</article>\n',
  ].join('');
}

function byline(memory: JournalMemory, { dates, parents, dateWords }: ExportedJournal): string {
  const day = dayOf(memory.occurredAt);
  const author = parents.find(({ id }) => id === memory.authorId);
  return [
    dateWords.fullDate(day),
    ageLabel(dates, day),
    isFirst(memory) && 'A first',
    author?.displayName,
    memory.private && 'Private',
  ]
    .filter(Boolean)
    .join(' · ');
}

function figureHtml(photo: Photo, { title }: Memory, journal: ExportedJournal) {
  const label = photo.caption || title;
  const picture = photo.clip
    ? clipHtml(photo, photo.clip, label || 'A clip', journal)
    : photoHtml(photo, label || 'A photo', journal);
  return `<figure>${picture}${words('figcaption', 'note', photo.caption)}</figure>`;
}

function photoHtml(photo: Photo, label: string, journal: ExportedJournal) {
  const { id, width, height } = photo;
  const path = pathInZip(id, journal);
  const address = escape(`../${path}`);
  return path
    ? `<a href="${address}"><img src="${address}" alt="${escape(label)}" ` +
        `width="${width}" height="${height}" ${cropStyle(photo, FRAMES.square)} loading="lazy"></a>`
    : words('p', 'absent', 'This photo hadn’t reached the server.');
}

function clipHtml(still: Photo, clip: Clip, label: string, journal: ExportedJournal) {
  const [stillPath, clipPath] = [pathInZip(still.id, journal), pathInZip(clip.id, journal)];
  if (!clipPath) {
    const picture = stillPath ? photoHtml(still, label, journal) : '';
    return picture + words('p', 'absent', 'This clip hadn’t reached the server.');
  }
  const poster = stillPath ? `poster="${escape(`../${stillPath}`)}" ` : '';
  return (
    `<video controls playsinline preload="none" ${poster}src="${escape(`../${clipPath}`)}" ` +
    `width="${still.width}" height="${still.height}" aria-label="${escape(label)}"></video>`
  );
}

function recordingHtml(id: string, journal: ExportedJournal): string {
  const path = pathInZip(id, journal);
  return path
    ? `<audio controls preload="none" src="${escape(`../${path}`)}"></audio>`
    : words('p', 'absent', 'This recording hadn’t reached the server.');
}
