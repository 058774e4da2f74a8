import { randomUUID } from 'node:crypto';

import { test } from '@playwright/test';
import { plusDays, today } from '@plumlet/core/calendar/days';

import { DEMO_PASSWORD } from '../../dev/seed/demoPeople';
import { until } from '../../server/test/until';
import {
  createAccount,
  openPreview,
  SERVER_URL,
  shoot,
  startGarden,
  tap,
  type,
} from '../support/preview';

const anAddress = (name) => `${name}.${randomUUID().slice(0, 4)}@example.com`;

function mailedCode(email, subject = 'Confirm') {
  return until(async () => {
    const mail = await (await fetch(`${SERVER_URL}/caught-mail`)).json();
    return mail.findLast((each) => each.to === email && each.subject.startsWith(subject))?.code;
  });
}

async function signUp(page, email, password = DEMO_PASSWORD) {
  await tap(page, 'Create an account');
  await type(page, 'Your name', 'Sam');
  await type(page, 'Email', email);
  await type(page, 'Password', password);
  await tap(page, 'Create account');
}

test('a mistyped address, put right at sign-up', async ({ page }) => {
  const [mistyped, email] = ['sam.jnoes', 'sam.jones'].map(anAddress);
  await openPreview(page);
  await signUp(page, mistyped);
  await page.getByText('Is this your address?').waitFor();
  await shoot(page, 'email-1-sign-up');
  await tap(page, 'Change');
  await type(page, 'Email', email);
  await type(page, 'Your password', DEMO_PASSWORD);
  await shoot(page, 'email-2-change');
  await tap(page, 'Save');
  await page.getByText(email, { exact: true }).waitFor();
  await type(page, 'Code', await mailedCode(email));
  await tap(page, 'Confirm');
  await page.getByText('Before you begin').waitFor();
  await shoot(page, 'email-3-confirmed');
});

test('an address that someone else took', async ({ page: firstPage, browser }) => {
  const { email } = await createAccount(firstPage);
  await tap(firstPage, 'Your account');
  await shoot(firstPage, 'email-4-without-a-garden');

  const page = await browser.newPage({ viewport: firstPage.viewportSize() });
  await openPreview(page);
  await signUp(page, email, 'a different pear');
  await tap(page, 'My address, but not my account');
  await page.getByText('Email me a code').scrollIntoViewIfNeeded();
  await shoot(page, 'email-5-taken');
});

test('confirming, moving and a forgotten password in Settings', async ({ page }) => {
  const { email } = await startGarden(page, 'Pregnant', plusDays(today(), 100));
  await tap(page, 'Settings', 'tab');
  await shoot(page, 'email-6-backup');
  await tap(page, /^Confirm your email address/);
  await shoot(page, 'email-7-confirm');
  await type(page, 'Code', await mailedCode(email));
  await tap(page, 'Confirm');
  await page.getByText('This is your address').waitFor();
  await shoot(page, 'email-8-confirmed');

  await tap(page, 'Change');
  await type(page, 'Email', anAddress('noor.van.der.linden'));
  await type(page, 'Your password', DEMO_PASSWORD);
  await tap(page, 'Save');
  await page.getByText('Keep my old address').waitFor();
  await shoot(page, 'email-9-moving');
  await tap(page, 'Keep my old address');
  await tap(page, 'Back');

  await tap(page, 'Delete account');
  await page.getByText('Delete my account for good').scrollIntoViewIfNeeded();
  await shoot(page, 'forgot-1-delete');
  await tap(page, 'Back');
  await tap(page, 'Change password');
  await type(page, 'Current password', 'a guess');
  await shoot(page, 'forgot-2-password');
  await tap(page, 'I can’t remember it');
  await type(page, 'Code', await mailedCode(email, 'Your Plumlet code'));
  await type(page, 'New password', 'a ripe plum');
  await shoot(page, 'forgot-3-code');
  await tap(page, 'Save password');
  await page.getByText('Your password is changed').waitFor();
  await shoot(page, 'forgot-4-changed');
});

test('a reset code after a restart', async ({ page }) => {
  await openPreview(page);
  await tap(page, 'I have an account');
  await type(page, 'Email', anAddress('noor'));
  await tap(page, 'I can’t remember my password');
  await tap(page, 'Email me a code');
  await page.getByText('Check your email').waitFor();
  await shoot(page, 'forgot-5-signed-out');
  await tap(page, 'Back');
  await shoot(page, 'forgot-6-back');
  await page.reload();
  await page.getByText('Enter the code').waitFor();
  await shoot(page, 'forgot-7-restart');
});
