import { test } from '@playwright/test';
import { plusDays, plusMonths, today } from '@plumlet/core/calendar/days';

import { DEMO_PEOPLE } from '../../dev/seed/demoPeople';
import { aCameraFile, choosePhotos, exifDate } from '../support/photos';
import { shoot, shootWith, signIn, startGarden, tap, type } from '../support/preview';

async function shootFoot(page, name) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 2000);
  await shoot(page, name);
}

async function keepPhoto(page, day, title, text) {
  await tap(page, 'Photo');
  await choosePhotos(page, [aCameraFile({ taken: exifDate(day, '00:01') })]);
  await page.getByText('From the photo').waitFor();
  await type(page, 'Title', title);
  await type(page, 'What happened?', text);
  await tap(page, 'Save');
}

for (const name of ['kim', 'alex', 'maya', 'jo']) {
  test(`Home for ${DEMO_PEOPLE[name].about}`, async ({ page }) => {
    await signIn(page, DEMO_PEOPLE[name]);
    await shoot(page, `home-${name}`);
    await shootFoot(page, `home-${name}-foot`);
  });
}

test('a first year, with care in use and put away', async ({ page }) => {
  await signIn(page, DEMO_PEOPLE.sam);
  await shoot(page, 'home-sam');
  await tap(page, 'Put the care card away');
  await shootWith(page, 'Bring the care card back', 'home-sam-away');
  await shootFoot(page, 'home-sam-foot');
  await tap(page, 'Timeline', 'tab');
  await shoot(page, 'home-timeline');
  await tap(page, 'Jump to a chapter');
  await tap(page, /Weeks 1–13/);
  await tap(page, 'Feeds', 'checkbox');
  await shootWith(page, 'There are no feeds', 'home-timeline-none');
});

test('looking back and long titles, during a nap', async ({ page }) => {
  await startGarden(page, 'Baby born', plusMonths(today(), -20));
  await tap(page, 'Nap');
  await tap(page, 'Put the care card away');
  const long = 'The afternoon that you met the sea at Aberystwyth, and shouted at it';
  await keepPhoto(page, plusMonths(today(), -12), long, 'You ate some sand, and asked for more.');
  await keepPhoto(page, plusDays(today(), -4), '', '');
  await keepPhoto(page, plusDays(today(), -1), 'Higher!', '');
  await shootWith(page, 'A year ago today', 'home-looking-back');
  await shootFoot(page, 'home-looking-back-foot');
});

test('edits that were left unfinished', async ({ page }) => {
  await startGarden(page, 'Baby born', plusDays(today(), -20));
  await keepPhoto(page, today(), 'Higher!', '');
  await tap(page, /^Higher!/);
  await tap(page, 'Edit');
  await type(page, 'What happened?', 'You wanted to go again.');
  await tap(page, 'Cancel');
  await tap(page, 'Keep draft');
  await shootWith(page, 'Finish your changes', 'home-draft-of-memory');
  await tap(page, 'Back');
  await tap(page, /^Your garden/);
  await tap(page, 'Edit this chapter');
  await type(page, 'Title', 'Small hours');
  await page.waitForTimeout(500);
  await page.reload();
  await tap(page, /^Your garden/);
  await shootWith(page, 'Finish your changes', 'home-draft-of-chapter');
});
