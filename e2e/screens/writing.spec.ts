import { test } from '@playwright/test';
import { plusDays, today } from '@plumlet/core/calendar/days';

import { aCameraFile, choosePhotos, exifDate } from '../support/photos';
import { openChapter, shoot, startGarden, tap, type } from '../support/preview';

const birthDate = plusDays(today(), -70);
const atAge = (days, minute = 15) =>
  aCameraFile({ taken: exifDate(plusDays(birthDate, days), `18:${minute}`) });
const brokenFile = { name: 'IMG_0412.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('broken') };

test.use({ permissions: ['microphone'] });
test.beforeEach(({ page }) => startGarden(page, 'Baby born', birthDate));

test('the four types of memory', async ({ page }) => {
  await tap(page, 'Photo');
  await tap(page, 'Save');
  await shoot(page, 'writing-01-empty');
  await choosePhotos(page, [atAge(9), atAge(9, 20)]);
  await type(page, 'Title', 'First bath');
  await type(page, 'What happened?', 'Outraged for a minute, then perfectly still.');
  await tap(page, 'Special moment', 'switch');
  await page.getByText('From the photo').waitFor();
  await shoot(page, 'writing-02-photo');
  await tap(page, 'Photo 2');
  await shoot(page, 'writing-03-photo-sheet');
  await tap(page, 'Done');
  await tap(page, /Suggested by the date/);
  await shoot(page, 'writing-04-chapters');
  await tap(page, 'Month 1', 'radio');
  await tap(page, 'Cancel');
  await shoot(page, 'writing-05-leaving');
  await tap(page, 'Keep draft');

  await tap(page, 'Photo');
  await shoot(page, 'writing-06-draft');
  await tap(page, 'Keep it, and start another');
  await choosePhotos(page, [aCameraFile(), brokenFile]);
  await page.getByText('We couldn’t open').waitFor();
  await shoot(page, 'writing-07-undated');
  await tap(page, '1 other draft');
  await shoot(page, 'writing-07-other-drafts');
  await tap(page, 'Close');
  await tap(page, 'Photo 1');
  await tap(page, 'Remove');
  await tap(page, 'Moment', 'radio');
  await tap(page, 'Give me something to write about');
  await shoot(page, 'writing-08-moment');

  await tap(page, 'Letter', 'radio');
  await type(
    page,
    'Your letter',
    'Tonight was hard, and I cried before you did. Then you took hold of my finger, and we both went quiet.',
  );
  await shoot(page, 'writing-09-letter');
  await tap(page, /Draft kept/);
  await shoot(page, 'writing-10-letter-details');
  await tap(page, 'Back to the letter');

  await tap(page, 'Voice', 'radio');
  await shoot(page, 'writing-11-voice');
  await tap(page, 'Record');
  await page.getByText(/^0:(0[4-9]|[1-5]\d)$/).waitFor();
  await shoot(page, 'writing-12-recording');
  await tap(page, 'Stop');
  await tap(page, 'Play');
  await page.getByLabel('Pause').waitFor();
  await shoot(page, 'writing-13-listening');
  await tap(page, 'Save');
  await page.getByText('Kept in').waitFor();
  await shoot(page, 'writing-14-saved');
});

test('photos that disagree with the editor', async ({ page }) => {
  await tap(page, 'Letter');
  await type(page, 'Your letter', 'Tonight was hard, and I cried before you did.');
  await tap(page, 'Cancel');
  await tap(page, 'Keep draft');
  await tap(page, 'Memories', 'tab');
  await openChapter(page, /Month 1\b/);
  await tap(page, 'Add a memory to this chapter');
  await shoot(page, 'writing-15-draft-on-offer');
  await choosePhotos(page, [atAge(65), aCameraFile({ taken: '2015:01:01 00:00:12' })]);
  await page.getByLabel('Photo 2').waitFor();
  await shoot(page, 'writing-16-another-chapter');
  await tap(page, 'Photo 1');
  await tap(page, 'Remove');
  await shoot(page, 'writing-17-reset-clock');
});
