import { expect, test } from '@playwright/test';
import { plusDays, today } from '@plumlet/core/calendar/days';

import { startGarden, tap } from '../support/preview';

test.use({ viewport: { width: 375, height: 667 } });

const isUncovered = (control) =>
  control.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });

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
    await button('Left').dblclick({ delay: 80 });
    await expect(page.getByText('Timer started: Left breast')).toBeVisible();
  });
});
