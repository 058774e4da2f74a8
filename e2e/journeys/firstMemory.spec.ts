import { expect, test } from '@playwright/test';
import { plusDays, today } from '@plumlet/core/calendar/days';

import { aCameraFile, choosePhotos, exifDate, isUpright } from '../support/photos';
import { SERVER_URL, signIn, startGarden, tap, type } from '../support/preview';

test('a memory saved offline reaches its chapter on a second phone, with its photos upright', async ({
  page,
  browser,
}) => {
  const parent = await startGarden(page, 'Pregnant', plusDays(today(), 100));
  const taken = exifDate(plusDays(today(), -120), '18:05');
  const sideways = [3, 6, 8].map((orientation) => aCameraFile({ taken, orientation }));

  await test.step('save it while the server is unreachable', async () => {
    await page.route(`${SERVER_URL}/**`, (route) => route.abort());
    const failedCall = page.waitForEvent('requestfailed');
    await tap(page, 'Photo');
    await choosePhotos(page, sideways);
    await type(page, 'Title', 'The day we told the plum tree');
    await page.getByText('From the photo · Week 9').waitFor();
    await tap(page, 'Save');
    await page.getByText('Kept in “First shoots”').waitFor();
    await failedCall;
  });

  await test.step('reconnect', async () => {
    const uploads = [];
    page.on(
      'response',
      (reply) => reply.url().startsWith(`${SERVER_URL}/media?`) && uploads.push(reply.status()),
    );
    await page.unrouteAll();
    await page.evaluate(() => window.dispatchEvent(new Event('online')));
    await expect.poll(() => uploads).toEqual([200, 200, 200]);
  });

  const second = await (await browser.newContext()).newPage();
  await signIn(second, parent);
  await tap(second, 'Memories', 'tab');
  await tap(second, /First shoots/);

  const card = second.getByRole('button', { name: /The day we told the plum tree/ });
  await expect(card.locator('img')).toHaveCount(3);
  expect(await Promise.all((await card.locator('img').all()).map(isUpright))).toEqual([
    true,
    true,
    true,
  ]);
});
