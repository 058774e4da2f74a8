import { test } from '@playwright/test';
import { plusDays, today } from '@plumlet/core/calendar/days';

import { DEMO_PEOPLE } from '../../dev/seed/demoPeople';
import { pick, say, shoot, signIn, tap, type } from '../support/preview';

test('the logs of twins', async ({ page }) => {
  await signIn(page, DEMO_PEOPLE.jo);
  await shoot(page, 'twins-1-home');
  // At some hours of the day, the demo twins are in the middle of a feed.
  for (const name of ['Ada', 'Ben']) {
    const stop = `Stop the feed, ${name}`;
    if (await page.getByRole('button', { name: stop }).isVisible()) await tap(page, stop);
  }
  for (const button of ['Left, Ada', 'Right, Ben']) await tap(page, button);
  await shoot(page, 'twins-2-tandem-feed');
  for (const name of ['Ada', 'Ben']) await tap(page, `Stop the feed, ${name}`);
  await say(page, 'wet', 'solids');
  await page.getByText('Who was this for?').waitFor();
  await shoot(page, 'twins-3-spoken');
  await tap(page, 'Ben');
  await shoot(page, 'twins-4-spoken-next');
  await tap(page, 'Don’t log it');
  await tap(page, 'Log', 'tab');
  await shoot(page, 'twins-5-tab');
  await tap(page, /Baby log/);
  await tap(page, 'Ben', 'radio');
  await tap(page, 'The day before');
  await shoot(page, 'twins-6-log');
  await tap(page, /Left breast/);
  await shoot(page, 'twins-7-entry');
  await tap(page, 'Cancel');
  await tap(page, 'Back');
  await tap(page, /Weight, length/);
  await tap(page, 'Ben', 'radio');
  await shoot(page, 'twins-8-growth');
  await tap(page, 'Add a measurement');
  await type(page, 'Weight in kg', '2.3');
  await pick(page, 'Date', plusDays(today(), -200));
  await tap(page, 'Save');
  await shoot(page, 'twins-9-before-the-birth');
});
