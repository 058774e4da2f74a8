import { aBirthStory } from '../../test/builders';
import { aBookMemory, aJournal, aPhoto, aRecording, onDay } from './journals';

const SENTENCE = 'You watched the washing go round, and then applauded. ';

const photos = (name, count) =>
  Array.from({ length: count }, (_, index) =>
    aPhoto({ id: `${name}-${index}`, ...(index % 2 === 1 && { width: 3024, height: 4032 }) }),
  );

const memories = [
  { id: 'moment' },
  { id: 'photo', photos: photos('photo', 1) },
  { id: 'special', photos: photos('special', 1), special: true },
  { id: 'collage', photos: photos('collage', 9) },
  { id: 'letter', type: 'letter', greeting: 'Dear Zoë,', text: SENTENCE.repeat(60) },
  { id: 'voice', type: 'voice', recording: aRecording() },
  ...photos('imported', 4).map((photo) => ({ id: photo.id, title: '', text: '', photos: [photo] })),
].map((fields, index) => aBookMemory({ ...fields, occurredAt: onDay(1 + 5 * index) }));

/** Each kind of memory, with a parent's choices. Its ids are fixed, so its pages are too. */
export const MIXED_JOURNAL = aJournal(memories, {
  birthStory: aBirthStory(),
  chapterDetails: { 'month-1': { title: 'The blur', opening: SENTENCE, coverPhotoId: 'photo-0' } },
  draft: {
    theme: 'plum',
    coverPhotoId: 'special-0',
    leftOutIds: ['collage-8'],
    fullPagePhotoIds: ['collage-7'],
    arrangements: [{ id: 'collage', variant: 1 }],
    crops: [{ id: 'special-0', x: 0.2, y: 0.5 }],
    voicesInPrint: true,
  },
});
