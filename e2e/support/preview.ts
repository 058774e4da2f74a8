import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { expect, test } from '@playwright/test';

import { DEMO_PASSWORD } from '../../dev/seed/demoPeople';
import { DOUBLE_TAP } from '../../src/styles/tokens';

export const SERVER_URL = `http://localhost:${process.env.PORT}`;

export const openPreview = (page) => page.goto(`http://localhost:${process.env.EXPO_PORT}`);

const nextTapAt = new WeakMap();

/** Presses the control whose name is this text, or matches this pattern. */
export async function tap(page, name, role = 'button') {
  // No person is as quick as a script, whose next tap the app could take for half of a double tap.
  await setTimeout(Math.max(0, (nextTapAt.get(page) ?? 0) - Date.now()));
  await page.getByRole(role, { name, exact: true }).last().click();
  nextTapAt.set(page, Date.now() + DOUBLE_TAP.milliseconds);
}

export const type = (page, label, text) =>
  page.getByLabel(label, { exact: true }).last().fill(text);

/** Sets a date (`YYYY-MM-DD`) or time (`HH:mm`) field. */
export async function pick(page, label, text) {
  await tap(page, new RegExp(`^${label}:`));
  await page.getByLabel(/^Pick a /).fill(text);
  await tap(page, 'Done');
}

/** Says these to the voice assistant, then comes back to the app. */
export const say = (page, ...actions) =>
  page.evaluate((spoken) => {
    for (const action of spoken) globalThis.standIns.voiceInbox.say(action);
    document.dispatchEvent(new Event('visibilitychange'));
  }, actions);

export async function signIn(page, { email }) {
  await openPreview(page);
  await tap(page, 'I have an account');
  await type(page, 'Email', email);
  await type(page, 'Password', DEMO_PASSWORD);
  await tap(page, 'Sign in');
  await page.getByRole('tab', { name: 'Home' }).waitFor();
}

/** Goes from Welcome to Stage setup as someone new. */
export async function createAccount(page) {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await openPreview(page);
  await tap(page, 'Create an account');
  await type(page, 'Your name', 'Noor');
  await type(page, 'Email', email);
  await type(page, 'Password', DEMO_PASSWORD);
  await tap(page, 'Create account');
  await tap(page, 'Later');
  await tap(page, 'I understand');
  return { email };
}

const DATE_LABELS = {
  Trying: 'First day of your last period',
  Pregnant: 'Due date',
  'Baby born': 'Birth date',
};

/** Goes from Welcome to an empty garden as someone new. */
export async function startGarden(page, stage, date) {
  const person = await createAccount(page);
  await tap(page, stage, 'radio');
  await pick(page, DATE_LABELS[stage], date);
  await tap(page, 'Plant our garden');
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  return person;
}

/** Saves a screenshot for `npm run screenshots`, once the screen has loaded and slid into place. */
export async function shoot(page, name) {
  await page.waitForTimeout(300);
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  await page.waitForTimeout(400);
  const file = path.join(process.env.SCREENSHOT_DIR, test.info().project.name, `${name}.png`);
  await page.screenshot({
    path: file,
    style: '.__expo_fast_refresh, #caught-mail { display: none !important }',
  });
}

/** The shelf draws a chapter only once it is scrolled near. */
export async function openChapter(page, name) {
  await page.mouse.move(160, 300);
  await expect(async () => {
    if ((await page.getByRole('button', { name }).count()) > 0) return;
    await page.mouse.wheel(0, 400);
    throw new Error(`The shelf has no ${name} yet`);
  }).toPass({ intervals: [300], timeout: 30_000 });
  await tap(page, name);
}

export async function shootWith(page, text, name) {
  await page.getByText(text).last().waitFor();
  await shoot(page, name);
}
