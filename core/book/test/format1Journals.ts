import { FIRST_CHILD_ID } from '../../records/ids';
import { aMemory } from '../../test/builders';
import { BIRTH_DATE, MAKER } from './journals';

const record = (kind, id, data) => ({ id, kind, space: 'shared', authorId: MAKER, data });
const draft = (data) => record('bookDraft', 'bookDraft', data);
const details = (chapterId, data) => record('chapterDetails', `chapter:${chapterId}`, data);

/** Its photo has the day for an id. */
function memoryOn(day) {
  const photos = [{ id: day, width: 3024, height: 4032 }];
  const data = aMemory({ photos, mediaIds: [day], occurredAt: `${day}T12:00:00+01:00` });
  return record('memory', `memory-${day}`, data);
}

const unborn = record('child', FIRST_CHILD_ID, { name: 'Juno' });
const born = record('child', FIRST_CHILD_ID, { name: 'Juno', birthDate: BIRTH_DATE });
const loss = record('pregnancy', 'loss', { dueDate: '2024-06-01', endedOn: '2024-01-10' });

/** The records of journals whose book has changed since format 1. */
export const FORMAT_1_JOURNALS = {
  'a cover whose memory moved': [
    born,
    memoryOn('2026-03-20'),
    memoryOn('2026-04-20'),
    details('month-2', { coverPhotoId: '2026-03-20' }),
  ],
  'a date style from a newer phone': [
    born,
    memoryOn('2026-03-20'),
    draft({ dateOrder: 'monthFirst', clock: '12h' }),
  ],
  'a garden that rests': [unborn, loss, memoryOn('2023-05-01')],
  'over a year between pregnancies': [born, loss, memoryOn('2025-03-01')],
  'words for a pregnancy that ended': [
    born,
    loss,
    memoryOn('2023-12-01'),
    details('weeks-1-13', { opening: 'Two lines.' }),
    draft({ chapters: [{ id: 'pregnancy', included: true }] }),
  ],
};
