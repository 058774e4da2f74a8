import fc from 'fast-check';

import { aBirthStory } from '../../test/builders';
import { growthOver, photosShaped, wordless } from './families';
import { aBookMemory, aJournal, LOOKS, MAKER, onDay, PARTNER } from './journals';

const SENTENCE = 'You watched the washing go round, and then applauded. ';

const paragraphs = (count) => Array(count).fill(SENTENCE.repeat(5)).join('\n\n');

const anyShapes = (minLength, maxLength) =>
  fc.array(fc.constantFrom(...'TTTWWWm'), { minLength, maxLength });

const KINDS = {
  note: { title: 'Laundry day', text: SENTENCE },
  first: { title: 'Carrot', text: SENTENCE, first: true },
  letter: { type: 'letter', text: paragraphs(3), signOff: 'With love' },
};

const some = (count, kind, shapes) =>
  fc.array(
    fc.record({ kind: fc.constant(kind), shapes, day: fc.integer({ min: -60, max: 365 }) }),
    { minLength: count, maxLength: count },
  );

const anyMemories = fc.tuple(
  some(16, 'note', anyShapes(1, 4)),
  some(4, 'note', anyShapes(0, 0)),
  some(6, 'wordless', anyShapes(1, 7)),
  some(5, 'first', anyShapes(1, 3)),
  some(3, 'letter', anyShapes(0, 1)),
);

const anyStory = fc.record({ shapes: anyShapes(1, 3), length: fc.integer({ min: 1, max: 4 }) });

function memoryFrom({ kind, shapes, day }, index) {
  const photos = photosShaped(shapes);
  if (kind === 'wordless') return wordless(day, photos);
  const authorId = index % 3 ? MAKER : PARTNER;
  return aBookMemory({ ...KINDS[kind], authorId, photos, occurredAt: onDay(day) });
}

function storyFrom({ shapes, length }, name) {
  const photos = photosShaped(shapes);
  const mediaIds = photos.map(({ id }) => id);
  const data = aBirthStory({ text: paragraphs(length), photos, mediaIds });
  return { id: `birthStory${name}`, name, data };
}

/** 34 memories and about 80 photos, of one child or of twins, in any style and format. */
export const anyUsualJournal = fc
  .record({
    memories: anyMemories,
    stories: fc.array(anyStory, { minLength: 1, maxLength: 2 }),
    look: fc.constantFrom(...LOOKS),
  })
  .map(({ memories, stories, look: [style, format] }) => {
    const names = stories.length > 1 ? ['Ada', 'Ben'] : [''];
    return aJournal(memories.flat().map(memoryFrom), {
      draft: { style, format },
      birthStories: stories.map((story, index) => storyFrom(story, names[index])),
      growth: names.map((name) => growthOver([0, 30, 180, 360], name)),
    });
  });
