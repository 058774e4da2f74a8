import { sentencesAddedTo } from './sentences';

it.each([
  ['at the end', 'It rained.', 'It rained. You came.', 'You came.'],
  ['in the middle', 'It rained. We left.', 'It rained. You came! We left.', 'You came!'],
  ['on a line of its own', 'It rained', 'It rained\nYou came', 'You came'],
  ['after one that had no full stop', 'It rained', 'It rained. You came.', 'You came.'],
  ['onto the end of another', 'It rained', 'It rained and you came.', 'and you came.'],
  ['in Chinese', '下雨了。', '下雨了。你来了。', '你来了。'],
])('finds a sentence added %s', (_, earlier, text, added) => {
  expect(sentencesAddedTo(earlier, text)).toBe(added);
});
