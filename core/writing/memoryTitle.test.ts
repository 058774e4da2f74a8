import { now, today } from '../calendar/days';
import { dateWordsFor } from '../calendar/wording';
import { headlineOf, titleOf } from './memoryTitle';

const dateWords = dateWordsFor({ dateOrder: 'monthFirst' });
const untitled = { title: ' ', text: '', occurredAt: '2025-09-04T23:30:00-07:00' };

it.each([titleOf, headlineOf])('%p calls an untitled memory by its date', (nameOf) => {
  expect(nameOf(untitled, dateWords)).toBe('September 4, 2025');
});

it('leaves out the year while it is this one', () => {
  expect(titleOf({ ...untitled, occurredAt: now() }, dateWords)).toBe(
    dateWords.dayAndMonth(today()),
  );
});

it('heads a row with the first words of an untitled memory', () => {
  expect(headlineOf({ ...untitled, text: 'Sand.\nMore sand.' }, dateWords)).toBe('Sand.');
});
