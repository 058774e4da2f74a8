import { WEEK_STORIES } from './weekStories';

it('has a story for each of weeks 1 to 42, in order', () => {
  const weeks = Array.from({ length: 42 }, (_, index) => index + 1);

  expect(WEEK_STORIES.map(({ week }) => week)).toEqual(weeks);
});

it.each(['title', 'text', 'tip'])('gives every week a %s of its own', (part) => {
  expect(new Set(WEEK_STORIES.map((story) => story[part])).size).toBe(42);
});

it.each([
  ['sets no norm', /\b(should|normal|average|on track|late|missed|forget|must)\b/i],
  ['gives no size', /\b(size of|grams?|ounces?|pounds?|inch(es)?|cm|weighs)\b/i],
  ['assumes no gender', /\b(mum|mom|mother|dad|father|woman|she|he|her|his)\b/i],
])('%s', (_, words) => {
  expect(JSON.stringify(WEEK_STORIES)).not.toMatch(words);
});
