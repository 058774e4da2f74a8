import { test } from '@playwright/test';
import { plusDays, today } from '@plumlet/core/calendar/days';

import { DEMO_PASSWORD } from '../../dev/seed/demoPeople';
import { createAccount, pick, shoot, startGarden, tap, type } from '../support/preview';

test('inviting, joining, removing and deleting', async ({ page: owner, browser, viewport }) => {
  test.slow();
  await startGarden(owner, 'Pregnant', plusDays(today(), 100));
  await tap(owner, 'Family');
  await shoot(owner, 'family-alone');
  await tap(owner, 'I have an invite code');
  await shoot(owner, 'family-join-with-own-garden');
  await tap(owner, 'Back');
  await tap(owner, 'Invite partner');
  const code = await owner.getByLabel(/^Invite code \w/).textContent();
  await shoot(owner, 'family-invite');

  const partner = await browser.newPage({ viewport });
  await createAccount(partner);
  await partner.getByText('Where are you now?').waitFor();
  await shoot(partner, 'family-stage-setup');
  await tap(partner, 'I have an invite code');
  await type(partner, 'Invite code', 'AAAA AAAA');
  await tap(partner, 'Join the garden');
  await partner.getByText(/no longer valid/).waitFor();
  await shoot(partner, 'family-join-refused');
  await type(partner, 'Invite code', code);
  await tap(partner, 'Join the garden');
  await tap(partner, 'Family');
  await tap(partner, 'Leave family');
  await shoot(partner, 'family-leave');

  await owner.getByText('Growing together').waitFor();
  await shoot(owner, 'family-together');
  await tap(owner, 'Back');
  await tap(owner, 'Settings', 'tab');
  await tap(owner, /^Delete account/);
  await shoot(owner, 'family-delete-as-owner');
  await tap(owner, 'Back');
  await tap(owner, 'Home', 'tab');
  await tap(owner, 'Family');
  await tap(owner, 'Remove partner');
  await shoot(owner, 'family-remove');
  await tap(owner, 'Remove');

  await partner.getByText(/no longer shared with you/).waitFor();
  await shoot(partner, 'family-removed');
  await tap(partner, 'Your account');
  await shoot(partner, 'family-account-menu');
  await tap(partner, 'Delete account');
  await type(partner, 'Your password', 'a wrong one');
  await tap(partner, 'Delete my account for good');
  await partner.getByText(/isn’t your current password/).waitFor();
  await shoot(partner, 'family-delete-refused');
  await type(partner, 'Your password', DEMO_PASSWORD);
  await tap(partner, 'Delete my account for good');
  await partner.getByText(/Your account is deleted/).waitFor();
  await shoot(partner, 'family-deleted');
});

test('joining with a garden of one’s own, then leaving', async ({
  page: owner,
  browser,
  viewport,
}) => {
  test.slow();
  const birthDate = plusDays(today(), -20);
  await startGarden(owner, 'Baby born', plusDays(today(), -800));
  await tap(owner, /switch or add a child$/);
  await tap(owner, /^Add a child/);
  await tap(owner, 'Baby born', 'radio');
  await pick(owner, 'Birth date', birthDate);
  await type(owner, 'Name or nickname', 'Ben');
  await tap(owner, 'Save');
  await tap(owner, 'Go to your garden');
  await tap(owner, 'Family');
  await tap(owner, 'Invite partner');
  const code = await owner.getByLabel(/^Invite code \w/).textContent();

  const partner = await browser.newPage({ viewport });
  await startGarden(partner, 'Baby born', birthDate);
  await tap(partner, 'Wet');
  await tap(partner, 'Log', 'tab');
  await tap(partner, /^Growth/);
  await tap(partner, 'Add a measurement');
  await type(partner, /^Length in/, '51');
  await tap(partner, 'Save');
  await partner.getByRole('radio', { name: 'Length' }).waitFor();
  await tap(partner, 'Back');
  await tap(partner, 'Family');
  await tap(partner, 'I have an invite code');
  await type(partner, 'Invite code', code);
  await tap(partner, 'Join the garden');
  await partner.getByRole('button', { name: 'See what came along' }).scrollIntoViewIfNeeded();
  await shoot(partner, 'family-came-along-notice');
  await tap(partner, 'See what came along');
  await shoot(partner, 'family-came-along');
  await tap(partner, /51 cm/);
  await partner.getByRole('switch').last().scrollIntoViewIfNeeded();
  await shoot(partner, 'family-came-along-growth');
  await tap(partner, /^(Back|Close|Cancel)$/);
  await tap(partner, 'Share all with Noor');

  await owner.getByText('Growing together').waitFor();
  await tap(owner, 'Back');
  await tap(partner, 'Family');
  await tap(partner, 'Leave family');
  await tap(partner, 'Leave');
  await owner.getByRole('button', { name: 'I understand' }).scrollIntoViewIfNeeded();
  await shoot(owner, 'family-partner-left');
});
