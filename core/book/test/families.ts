import { aBirthStory } from '../../test/builders';
import { aBookMemory, aJournal, aPhoto, aRecording, MAKER, onDay, PARTNER } from './journals';

// Journals as families keep them.

const SIZES = {
  W: { width: 4032, height: 3024 },
  T: { width: 3024, height: 4032 },
  // From a messenger, a screenshot and a panorama.
  m: { width: 1600, height: 1200 },
  s: { width: 1080, height: 1920 },
  p: { width: 4608, height: 1976 },
};

/** A photo for each letter. */
export const photosShaped = (shapes) => [...shapes].map((shape) => aPhoto(SIZES[shape]));

export const wordless = (day, photos) =>
  aBookMemory({ type: 'photo', title: '', text: '', photos, occurredAt: onDay(day) });

const LINE = 'You watched the washing go round for twenty minutes, and then applauded.';
const PARAGRAPH = `${LINE} We had plans for the afternoon, and none of them mattered. The neighbours’ cat came to the window to see what the fuss was about.`;
const letter = (paragraphs) => ({
  type: 'letter',
  greeting: 'Dear Zoë,',
  text: Array(paragraphs).fill(PARAGRAPH).join('\n\n'),
  signOff: 'With all my love',
});

/** A memory's day from the birth, its photos, its title, and anything else. */
const USUAL = [
  [-250, '', 'Two lines'],
  [-200, 'm', 'First scan'],
  [-130, 'TW', 'Painting your room'],
  [-90, '', '', letter(3)],
  [-30, 'TTW', 'One last weekend away'],
  [1, 'WTTW', 'Home'],
  [4, 'T', '', { text: '' }],
  [9, 'TTW', 'First bath'],
  [21, 'WWWWT', 'Oma came'],
  [40, 'W', 'First smile'],
  [45, 'TT', 'Two naps', { lines: 'My arm has still not woken up.' }],
  [52, 'WTWT', '', { text: '' }],
  [70, '', 'Three in the morning'],
  [80, 'WW', 'The park'],
  [100, '', 'Your giggle', { type: 'voice', recording: aRecording() }],
  [110, 'TWT', 'Market day'],
  [141, 'W', '', { text: '' }],
  [173, 'TT', 'Carrot', { first: true }],
  [190, 'pWWTWTW', 'The sea', { special: true }],
  [195, 'W', '', { text: '' }],
  [200, 's', 'Grandpa’s hat'],
  [220, 'T', 'First tooth'],
  [235, 'WT', '', letter(5)],
  [250, 'WWT', 'Leaves'],
  [262, 'm', '', { text: '' }],
  [280, 'TTT', 'Under the table'],
  [286, 'WTWWT', 'Christmas'],
  [300, '', 'Da'],
  [315, 'WW', 'Snow'],
  [330, 'T', '', { text: '' }],
  [343, 'W', 'First steps', { text: 'Four of them, from the sofa to the cat.' }],
  [350, 'TW', 'The swings'],
  [365, 'WTTWW', 'Cake'],
];

function memoryFrom([day, shapes, title, { lines, ...fields } = {}], index) {
  const photos = photosShaped(shapes);
  const authorId = index % 3 === 2 ? PARTNER : MAKER;
  const memory = aBookMemory({
    authorId,
    title,
    text: LINE,
    photos,
    occurredAt: onDay(day),
    ...fields,
  });
  const writerId = authorId === MAKER ? PARTNER : MAKER;
  return { ...memory, addedLines: lines && [{ id: 'lines', authorId: writerId, text: lines }] };
}

export function aStoryWith(photos) {
  const text = [PARAGRAPH, PARAGRAPH, LINE].join('\n\n');
  return aBirthStory({ text, photos, mediaIds: photos.map(({ id }) => id) });
}

export const growthOver = (days, name = '') =>
  days.map((day) => ({
    id: `growth-${name}${day}`,
    name,
    data: { date: onDay(day).slice(0, 10), weightG: 3400 + 17 * day, lengthCm: 51 + day / 15 },
  }));

/** 34 memories and 79 photos, by two parents, from the pregnancy to the first birthday. */
export const aUsualJournal = (draft = {}) =>
  aJournal(USUAL.map(memoryFrom), {
    draft,
    birthStory: aStoryWith(photosShaped('TWTW')),
    growth: [growthOver([0, 15, 45, 90, 180, 270, 360])],
    chapterDetails: { 'month-2': { opening: 'Long walks, short nights, and one enormous grin.' } },
  });

const PHOTOS_BY_DAY = [3, 0, 1, 10, 2, 6, 0, 4, 1, 9, 8, 5, 5];

/** A first year of 1,500 photos as catching up brings them in, with words on some days. */
export function aCrowdedJournal(draft = {}) {
  const memories = Array.from({ length: 362 }, (_, day) => {
    const shapes = 'TWTTWWTWTTTWT'.repeat(2).substr(day % 13, PHOTOS_BY_DAY[day % 13]);
    if (day % 30 === 7)
      return memoryFrom([day + 1, shapes, 'A good day', { special: day % 90 === 7 }], day);
    return wordless(day + 1, photosShaped(shapes));
  });
  return aJournal(memories, { draft, birthStory: aStoryWith(photosShaped('WT')) });
}
