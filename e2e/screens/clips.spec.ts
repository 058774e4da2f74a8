import { expect, test } from '@playwright/test';
import { plusDays, today } from '@plumlet/core/calendar/days';
import { aClipFile } from '@plumlet/core/test/clips';
import sharp from 'sharp';

import { aCameraFile, choosePhotos, exifDate } from '../support/photos';
import { shoot, shootWith, startGarden, tap, type } from '../support/preview';

const birthDate = plusDays(today(), -380);
const day = plusDays(today(), -3);
const [width, height] = [144, 256];

/** The sun crosses the sky, so that each frame differs. */
const pictureAt = (seconds) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <rect width="${width}" height="${height}" fill="#CFE8F5" />
      <circle cx="${20 + seconds * 9}" cy="80" r="20" fill="#FFC211" />
      <ellipse cx="90" cy="256" rx="150" ry="110" fill="#B4C14B" />
    </svg>`),
  )
    .removeAlpha()
    .raw()
    .toBuffer();

async function aClip(name, options) {
  const raw = { 'com.apple.quicktime.creationdate': `${day}T10:15:00+0000` };
  const bytes = await aClipFile({ isQuickTime: true, tags: { raw }, ...options });
  return { name, mimeType: 'video/quicktime', buffer: Buffer.from(bytes) };
}

const selection = () => [
  aClip('IMG_4101.MOV', { seconds: 12, framesPerSecond: 2, width, height, pictureAt }),
  aCameraFile({ taken: exifDate(day, '10:20') }),
  aClip('IMG_4102.MOV', { seconds: 134, framesPerSecond: 1 }),
];

async function slideTo(page, fraction) {
  const slider = page.getByLabel('Place in the clip');
  const box = await slider.boundingBox();
  await slider.click({ position: { x: box.width * fraction, y: box.height / 2 } });
}

test.beforeEach(({ page }) => startGarden(page, 'Baby born', birthDate));

test('a clip in a memory', async ({ page }) => {
  await tap(page, 'Photo');
  await shoot(page, 'clips-01-empty');
  await choosePhotos(page, selection());
  await type(page, 'Title', 'First steps');
  await shootWith(page, 'we left out', 'clips-02-added');
  await tap(page, 'Clip 1');
  await shoot(page, 'clips-03-sheet');
  await tap(page, 'Choose another still');
  await slideTo(page, 0.8);
  await shoot(page, 'clips-04-still');
  await tap(page, 'Use this still');
  await tap(page, 'Done');
  await tap(page, 'Save');
  await shootWith(page, 'Kept in', 'clips-05-home');
  await tap(page, 'Timeline', 'tab');
  await shoot(page, 'clips-06-timeline');
  await tap(page, /First steps/);
  await shoot(page, 'clips-07-memory');
  await tap(page, 'Clip 1 of 2');
  await shoot(page, 'clips-08-viewer');
  await tap(page, 'Play the clip');
  await shootWith(page, /^0:0[3-9] \/ 0:12/, 'clips-09-playing');
  await tap(page, 'Next photo');
  await expect(page.locator('video')).toHaveCount(0);
});

test('a recording that ran too long', async ({ page }) => {
  await tap(page, 'Photo');
  const choosing = page.waitForEvent('filechooser');
  await tap(page, 'Record a clip');
  await (
    await choosing
  ).setFiles(await aClip('IMG_4102.MOV', { seconds: 134, framesPerSecond: 1 }));
  await shootWith(page, 'Delete it', 'clips-18-waiting-shot');
  await tap(page, 'Delete it');
  await shoot(page, 'clips-19-delete-shot');
  await tap(page, 'Delete the clip');
  await expect(page.getByText('from the camera is waiting')).toHaveCount(0);
});

test('clips while catching up', async ({ page }) => {
  await tap(page, 'Memories', 'tab');
  await tap(page, /Bring in earlier photos/);
  await choosePhotos(page, selection());
  await shootWith(page, 'we left out', 'clips-10-review');
  await tap(page, 'Add 1 memory');
  await shootWith(page, '1 memory added', 'clips-11-caught-up');
});

test('a clip on mobile data, and the space that it takes', async ({ page }) => {
  await page.evaluate(() => (globalThis.standIns.network.isMobile = true));
  await tap(page, 'Photo');
  await choosePhotos(page, selection().slice(0, 2));
  await type(page, 'Title', 'First steps');
  await page.getByLabel('Photo 2').waitFor();
  await tap(page, 'Save');
  await tap(page, 'Settings', 'tab');
  await shootWith(page, 'Send now', 'clips-12-waiting-for-wifi');
  await tap(page, 'Send now');
  await page.getByText('Everything is backed up').waitFor();
  // What was only just sent stays on the phone.
  await page.clock.setSystemTime(Date.now() + 4 * 86_400_000);
  await tap(page, /^Storage and data/);
  await shoot(page, 'clips-13-storage');
  await tap(page, /^Free up/);
  await shootWith(page, 'freed', 'clips-14-freed');
  await tap(page, 'Back');

  await tap(page, 'Timeline', 'tab');
  await tap(page, /First steps/);
  await shoot(page, 'clips-15-fetched-again');
  await tap(page, 'Clip 1 of 2');
  await page.route('**/media/*', (route) => route.abort());
  await tap(page, 'Play the clip');
  await shootWith(page, 'We can’t reach Plumlet', 'clips-16-offline');
  await page.unroute('**/media/*');
  await tap(page, 'Play the clip');
  await shootWith(page, /^0:0[2-9] \/ 0:12/, 'clips-17-streaming');
});
