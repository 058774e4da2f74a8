import { plusMonths } from '../../calendar/days';
import type { DateWords } from '../../calendar/wording';
import { BIRTH } from '../../family/chapterOutlines';
import { suitsEdgeToEdge } from '../layout/photos';
import type { BookInput } from '../types';
import { birthOf } from './birth';
import type { BookChapter } from './BookChapter';
import { isWordless, photosIn, withoutPhoto, type Entry } from './entries';

// The birth and the birthdays get their room whether or not a parent marked them.

const ORDINALS = ['first', 'second', 'third'];

const hasPhotos = ({ photos }: Entry) => photos.length > 0;

/** Gives room to one memory of each birthday: the likeliest to be the party. */
export function withBirthdays(entries: Entry[], { dates }: BookInput): Entry[] {
  const { birthDate, restingSince } = dates;
  if (!birthDate) return entries;
  return ORDINALS.reduce((marked, ordinal, index) => {
    const birthday = plusMonths(birthDate, 12 * (index + 1));
    const ofDay = marked.filter(({ day }) => day === birthday);
    if (ofDay.some(({ isProminent }) => isProminent)) return marked;
    const withPhotos = ofDay.filter(hasPhotos);
    const lead = withPhotos.find((entry) => !isWordless(entry)) ?? withPhotos[0] ?? ofDay[0];
    if (!lead || (restingSince && restingSince < birthday)) return marked;
    const title = isWordless(lead) ? `Your ${ordinal} birthday` : lead.title;
    return marked.map((entry) => (entry === lead ? { ...lead, title, isProminent: true } : entry));
  }, entries);
}

/**
 * The Birth chapter opens with the story, or else with the day's first photos. That entry takes the
 * chapter's heading, opening words and cover, so that all of them are on one spread.
 */
export function withBirthFirst(
  chapter: BookChapter,
  { babyName }: BookInput,
  dateWords: DateWords,
): BookChapter {
  if (chapter.topic !== BIRTH.topic) return chapter;
  const { entries, from, label, title, opening } = chapter;
  const lead =
    entries.find(({ birth }) => birth) ??
    entries.find((entry) => entry.day === from && hasPhotos(entry));
  if (!lead) return chapter;

  const others = entries.filter((entry) => entry !== lead);
  const photos =
    lead.photos.length > 0 ? lead.photos : photosIn(others.filter(({ birth }) => !birth));
  const photo = chapter.coverPhoto ?? photos.find(suitsEdgeToEdge) ?? photos[0];
  const first: Entry = {
    ...lead,
    birth: { ...(lead.birth ?? birthOf(babyName, from, dateWords)), label, title },
    text: [opening, lead.text].filter(Boolean).join('\n\n'),
    photos: photo ? [photo, ...lead.photos.filter((other) => other !== photo)] : [],
    isProminent: true,
  };
  const rest = photo ? withoutPhoto(others, photo) : others;
  return { ...chapter, opensWithBirth: true, entries: [first, ...rest] };
}
