import { test } from '@playwright/test';
import { plusDays, today } from '@plumlet/core/calendar/days';

import { DEMO_PEOPLE } from '../../dev/seed/demoPeople';
import { shoot, shootWith, signIn, startGarden, tap, type } from '../support/preview';

const scrollTo = (page, text) => page.getByText(text).last().scrollIntoViewIfNeeded();

test('the cycle log', async ({ page }) => {
  await startGarden(page, 'Trying', plusDays(today(), -8));
  await tap(page, 'Log', 'tab');
  await shoot(page, 'cycle-1-tools');
  await tap(page, /I’m pregnant/);
  await shoot(page, 'cycle-2-due-date');
  await tap(page, 'Close');
  await tap(page, /Cycle log/);
  await shoot(page, 'cycle-3-new');
  await tap(page, 'Import from health store', 'switch');
  await scrollTo(page, 'a cycle of 29 days');
  await tap(page, 'Previous month');
  await shoot(page, 'cycle-4-imported');
  await tap(page, 'Log today');
  await shoot(page, 'cycle-5-day');
  await tap(page, 'Egg white', 'checkbox');
  await page.getByLabel(/^Basal temperature/).fill('50');
  await tap(page, 'Save');
  await tap(page, 'Close');
  await shoot(page, 'cycle-6-closing');
  await tap(page, 'Keep editing');
  await shoot(page, 'cycle-7-day-error');
});

test('the pregnancy tools, through to the birth', async ({ page }) => {
  await startGarden(page, 'Pregnant', plusDays(today(), 100));
  await tap(page, 'Log', 'tab');
  await shoot(page, 'pregnancy-1-tools');
  await tap(page, /this week’s story/);
  await shoot(page, 'pregnancy-2-week');
  await tap(page, 'Week 27', 'radio');
  await shoot(page, 'pregnancy-3-other-week');
  await tap(page, /^Weight/);
  await shoot(page, 'pregnancy-4-weight-empty');
  await tap(page, 'Add a weight');
  await shoot(page, 'pregnancy-5-weight-sheet');
  await tap(page, 'Close');
  await tap(page, 'Back');

  await tap(page, /Kick counter/);
  await shoot(page, 'pregnancy-6-kicks-empty');
  await tap(page, 'Start counting');
  for (let kick = 0; kick < 3; kick++) await tap(page, 'Count a kick');
  await shoot(page, 'timers-1-kicks');
  await tap(page, 'Stop and save');
  await tap(page, /3 kicks/);
  await shoot(page, 'timers-2-kick-sheet');
  await tap(page, 'Close');
  await tap(page, 'Back');

  await tap(page, /Contraction timer/);
  await shoot(page, 'timers-3-contractions-empty');
  for (let contraction = 0; contraction < 3; contraction++) {
    await tap(page, 'Start contraction');
    await shoot(page, 'timers-4-breathing');
    await tap(page, 'Stop contraction');
  }
  await shoot(page, 'timers-5-contractions');
  await tap(page, 'Baby is here');
  await shoot(page, 'birth-1-new');
  await type(page, 'The story', 'It began in the bakery queue.');
  await scrollTo(page, 'Draft kept on this phone');
  await shoot(page, 'birth-2-draft');
  await page.reload();
  await shootWith(page, 'Carry on with the birth story', 'birth-2-draft-on-home');
  await tap(page, 'Log', 'tab');
  await scrollTo(page, 'Baby is here');
  await shoot(page, 'birth-2-draft-in-log');
  await tap(page, /Baby is here/);
  await tap(page, 'Save');
  await page.getByRole('heading', { name: 'Keep a first memory' }).waitFor();
  await shoot(page, 'birth-3-big-moment');
  await tap(page, 'Go to your garden');
  await shoot(page, 'birth-3-home');
  await tap(page, /^Your garden/);
  await scrollTo(page, 'It began in the bakery queue.');
  await shoot(page, 'birth-3-in-chapter');
  await tap(page, /It began in the bakery queue/);
  await tap(page, 'Edit');
  await type(page, 'The story', 'It began in the rain.');
  await tap(page, 'Cancel');
  await tap(page, 'Keep draft');
  await shootWith(page, 'Finish your changes', 'birth-3-unfinished-edit');
});

test('a pregnancy that ends', async ({ page }) => {
  await startGarden(page, 'Pregnant', plusDays(today(), 200));
  await tap(page, 'Log', 'tab');
  await tap(page, /Name and dates/);
  await shoot(page, 'stages-1-name-and-dates');
  await tap(page, 'Cancel');
  await tap(page, /This pregnancy has ended/);
  await shoot(page, 'stages-2-ended');
  await tap(page, 'Let the garden rest');
  await scrollTo(page, 'Your garden is resting');
  await shoot(page, 'stages-3-resting');
  await tap(page, 'Home', 'tab');
  await shoot(page, 'stages-4-resting-home');
  await tap(page, 'Memories', 'tab');
  await shoot(page, 'stages-5-resting-memories');
});

test('history, as a partner sees it after the birth', async ({ page }) => {
  await signIn(page, DEMO_PEOPLE.robin);
  await tap(page, 'Log', 'tab');
  await scrollTo(page, 'Contraction timer');
  await shoot(page, 'birth-4-history');
  await tap(page, 'Birth story');
  await scrollTo(page, 'Welcome, Juno');
  await shoot(page, 'birth-5-story');
  await tap(page, 'Back');
  await tap(page, 'Contraction timer');
  await shoot(page, 'timers-6-history');
});
