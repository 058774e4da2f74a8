import { plusDays, today } from '../calendar/days';
import { dueDay, ongoingDueDay, pastDay } from './dateRules';

const inDays = (count) => plusDays(today(), count);

it('takes today as a past day', () => {
  expect(pastDay().isValidSync(inDays(0))).toBe(true);
});

it('refuses tomorrow as a past day', () => {
  expect(pastDay().isValidSync(inDays(1))).toBe(false);
});

it('takes a due date 300 days ahead', () => {
  expect(dueDay().isValidSync(inDays(300))).toBe(true);
});

it('refuses a due date 301 days ahead', () => {
  expect(dueDay().isValidSync(inDays(301))).toBe(false);
});

it('takes a due date that passed two weeks ago for a pregnancy under way', () => {
  expect(ongoingDueDay().isValidSync(inDays(-14))).toBe(true);
});

it('says why a due date a year back can’t be that of one', () => {
  expect(() => ongoingDueDay().validateSync(inDays(-365))).toThrow('over four weeks ago');
});
