import { expect, test } from '@playwright/test';
import { plusDays, today } from '@plumlet/core/calendar/days';

import { DEMO_PEOPLE } from '../../dev/seed/demoPeople';
import { say, signIn, startGarden, tap } from '../support/preview';

test.use({ viewport: { width: 375, height: 667 } });

const isUncovered = (control) =>
  control.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });

/** The second tap waits for `next` to appear. Both carry their own time, so a slow run changes nothing. */
async function doubleTap(control, next) {
  const browser = await control.page().context().newCDPSession(control.page());
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const place = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1 };
  async function tapAt(timestamp) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await browser.send('Input.dispatchMouseEvent', { ...place, type, timestamp });
    }
  }

  const seconds = Date.now() / 1000;
  await tapAt(seconds - 0.2);
  await next.waitFor();
  await tapAt(seconds);
}

test('a parent logs care with one thumb on a small phone', async ({ page }) => {
  const button = (name) => page.getByRole('button', { name, exact: true });
  await startGarden(page, 'Baby born', plusDays(today(), -9));

  await test.step('Undo leaves the row at the foot of the screen in view', async () => {
    await button('Wet').evaluate((element) => element.scrollIntoView({ block: 'end' }));
    await tap(page, 'Wet');
    await button('Undo').waitFor();
    await expect.poll(() => isUncovered(button('Wet')), { timeout: 5_000 }).toBe(true);
  });

  await test.step('Undo stays behind the bottle’s amount', async () => {
    await tap(page, 'Bottle');
    await expect.poll(() => isUncovered(page.getByLabel(/^Amount in/))).toBe(true);
    expect(await isUncovered(button('Undo'))).toBe(false);
    await tap(page, 'Close');
  });

  await test.step('a double tap starts a feed, and doesn’t stop it', async () => {
    await doubleTap(button('Left'), button('Stop the feed'));
    await tap(page, 'Both');
    await page.getByText('Saved: Wet and dirty diaper').waitFor();
    await expect(button('Stop the feed')).toBeVisible();
  });

  await test.step('a double tap opens a sheet, and only a later tap beside it closes it', async () => {
    await button('Bottle').evaluate((element) => element.scrollIntoView({ block: 'start' }));
    await doubleTap(button('Bottle'), button('Dismiss'));
    await tap(page, 'Save');
    await expect(button('Save')).toHaveCount(0);
    await tap(page, 'Bottle');
    await button('Dismiss').click({ position: { x: 10, y: 10 } });
    await expect(button('Save')).toHaveCount(0);
  });
});

test('a spoken entry’s Undo is in view while the next is asked about', async ({ page }) => {
  await signIn(page, DEMO_PEOPLE.jo);
  await page.getByRole('button', { name: 'Wet, Ben' }).waitFor();
  await say(page, 'wet', 'solids');

  await tap(page, 'Ben');

  await expect
    .poll(() => isUncovered(page.getByRole('button', { name: 'Undo' }).last()))
    .toBe(true);
});

test('the health store’s refusal comes into view', async ({ page }) => {
  const name = 'Import from health store';
  await startGarden(page, 'Trying', plusDays(today(), -8));
  await page.evaluate(() => (globalThis.standIns.health.access = 'denied'));
  await tap(page, 'Log', 'tab');
  await tap(page, /Cycle log/);
  await page.getByRole('switch', { name }).evaluate((row) => row.scrollIntoView({ block: 'end' }));

  await tap(page, name, 'switch');

  await expect(page.getByText(/isn’t allowed to read/)).toBeInViewport({ ratio: 1 });
});
