import type { Size } from '@plumlet/core/book/geometry';
import { dayOf } from '@plumlet/core/calendar/days';
import { ageLabel } from '@plumlet/core/family/ageLabel';
import { cropPosition, percentage } from '@plumlet/core/photos/focalPoint';
import {
  photosOf,
  proseOf,
  recordingOf,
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
  const photos = photosOf(memory).map((photo) => photoHtml(photo, memory, journal));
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

function photoHtml(photo: Photo, { title }: Memory, journal: ExportedJournal) {
  const { id, width, height, caption } = photo;
  const path = pathInZip(id, journal);
  const address = escape(`../${path}`);
  const picture = path
    ? `<a href="${address}"><img src="${address}" alt="${escape(caption || title || 'A photo')}" ` +
      `width="${width}" height="${height}" ${cropStyle(photo, FRAMES.square)} loading="lazy"></a>`
    : words('p', 'absent', 'This photo hadn’t reached the server.');
  return `<figure>${picture}${words('figcaption', 'note', caption)}</figure>`;
}

function recordingHtml(id: string, journal: ExportedJournal): string {
  const path = pathInZip(id, journal);
  return path
    ? `<audio controls preload="none" src="${escape(`../${path}`)}"></audio>`
    : words('p', 'absent', 'This recording hadn’t reached the server.');
}
