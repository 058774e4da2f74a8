import { test } from '@playwright/test';
import { plusDays, today } from '@plumlet/core/calendar/days';

import { aCameraFile, choosePhotos, exifDate } from '../support/photos';
import { pick, shoot, startGarden, tap, type } from '../support/preview';

const birthDate = plusDays(today(), -70);
const atAge = (days, minute) =>
  aCameraFile({ taken: exifDate(plusDays(birthDate, days), `18:${minute}`) });
const several = (length, draw) => Array.from({ length }, (_, index) => draw(index));

test('catching up', async ({ page }) => {
  await startGarden(page, 'Baby born', birthDate);
  await tap(page, 'Memories', 'tab');
  await tap(page, /Bring in earlier photos/);
  await shoot(page, 'catch-up-01-intro');
  await choosePhotos(page, [
    ...several(12, (index) => atAge((index % 5) * 9, 10 + index)),
    ...several(6, (second) => aCameraFile({ taken: `${birthDate} 18:12:0${second}` })),
    ...several(4, () => aCameraFile()),
  ]);
  await page.getByText('22 new photos').waitFor();
  await shoot(page, 'catch-up-02-review');
  await pick(page, 'One date for these 4', plusDays(birthDate, 9));
  await tap(page, 'Give each its own date');
  await shoot(page, 'catch-up-03-dated');
  await tap(page, 'Hide each photo’s date');
  await page.mouse.wheel(0, 400);
  await shoot(page, 'catch-up-04-days');
  await tap(page, 'Show 5 similar shots');
  await page
    .getByRole('checkbox', { name: /^Photo 4 of/ })
    .first()
    .click();
  await shoot(page, 'catch-up-05-burst');
  await page
    .getByLabel(/^Change the date/)
    .first()
    .click();
  await shoot(page, 'catch-up-06-change-date');
  await tap(page, 'Close');

  await tap(page, 'Back');
  await tap(page, /Bring in earlier photos/);
  await shoot(page, 'catch-up-07-carry-on');
  await tap(page, 'Carry on with 22 photos');
  await tap(page, 'Add 5 memories');
  await shoot(page, 'catch-up-08-adding');
  await page.getByText('5 memories added').waitFor();
  await shoot(page, 'catch-up-09-added');
  await tap(page, 'Add a line');
  await type(page, 'What happened?', 'Our first walk, as far as the plum tree.');
  await shoot(page, 'catch-up-10-line');
  await tap(page, 'Save');
  await shoot(page, 'catch-up-11-line-kept');
  await tap(page, 'Done');
  await tap(page, 'Timeline', 'tab');
  await shoot(page, 'catch-up-12-timeline');
});
