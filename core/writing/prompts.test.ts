import { chaptersOf } from '../family/chapters';
import { aPregnancy, familyDates } from '../test/builders';
import { firstsFor } from './firsts';
import { promptsFor } from './prompts';

const everyChapter = chaptersOf(
  familyDates({
    birthDate: '2026-03-14',
    pregnancies: [aPregnancy('2025-01-10', { endedOn: '2024-07-01' })],
  }),
);
const everyPrompt = everyChapter.flatMap(promptsFor);

it('has at least four prompts for every chapter', () => {
  expect(everyChapter.filter((chapter) => promptsFor(chapter).length < 4)).toEqual([]);
});

it('repeats no prompt', () => {
  expect(new Set(everyPrompt).size).toBe(everyPrompt.length);
});

it('never scolds, compares or assumes a parent’s gender', () => {
  expect(everyPrompt.join(' ')).not.toMatch(
    /\b(should|normal|on track|late|missed|forget|yet|mum|mom|dad|mother|father|she|he)\b/i,
  );
});

it('suggests no firsts for a pregnancy that ended', () => {
  expect(firstsFor(everyChapter.find(({ topic }) => topic === 'pregnancy'))).toEqual([]);
});
