import { plusDays, today } from '../calendar/days';
import { dueDay, pastDay } from './dateRules';

const inDays = (count) => plusDays(today(), count);

it('takes today but not tomorrow as a past day', () => {
  expect([0, 1].map((days) => pastDay().isValidSync(inDays(days)))).toEqual([true, false]);
});

it('takes a due date up to 300 days ahead', () => {
  expect([300, 301].map((days) => dueDay().isValidSync(inDays(days)))).toEqual([true, false]);
});
