import { spacedCode } from '@plumlet/core/api/family';
import { screen } from '@testing-library/react-native';

import { AppPhone, tap, type } from '../../../e2e/support/AppPhone';
import { endPartnership } from '../../services/family/changeFamily';
import { createInvite, fetchLiveInvite } from '../../services/family/invites';
import { offline } from '../../services/test/TestPhone';

let owner;
beforeEach(async () => {
  owner = await new AppPhone().startGarden({ babyName: 'Juno' });
});

async function openFamilyOn(phone) {
  await phone.open();
  await tap('Family');
}

it('shares the live code in a message', async () => {
  await openFamilyOn(owner);
  await tap('Invite partner');

  await tap('Share');

  const { code } = await fetchLiveInvite(owner.account);
  expect(owner.sentText).toEqual([expect.stringContaining(spacedCode(code))]);
});

it('shows the code that is already out, and makes no new one', async () => {
  const { code } = await createInvite(owner.account);
  await openFamilyOn(owner);
  await tap('Show the invite code');

  await tap('Copy the code');

  expect(owner.sentText).toEqual([code]);
});

it('says why there is no code while offline', async () => {
  owner.network = offline;
  await openFamilyOn(owner);

  await tap('Invite partner');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

it('opens the partner’s garden in place of one that was started alone', async () => {
  const { code } = await createInvite(owner.account);
  await openFamilyOn(await new AppPhone().startGarden({ babyName: 'Otto' }));
  await tap('I have an invite code');

  await type('Invite code', spacedCode(code).toLowerCase());
  await tap('Join the garden');

  expect(await screen.findByText('Juno')).toBeOnTheScreen();
});

it('has room for a partner again after a removal', async () => {
  await owner.addPartner();
  await openFamilyOn(owner);

  await tap('Remove partner');
  await tap('Remove');

  expect(await screen.findByRole('button', { name: 'Invite partner' })).toBeOnTheScreen();
});

it('tells a partner who leaves that their memories are safe', async () => {
  await openFamilyOn(await owner.addPartner());

  await tap('Leave family');
  await tap('Leave');

  expect(await screen.findByText(/You’ve left.*memories are safe/)).toBeOnTheScreen();
});

it('lets someone with no garden delete their account', async () => {
  const partner = await owner.addPartner();
  await endPartnership(owner.account);
  await partner.open();
  await tap('Your account');
  await tap('Delete account');

  await type('Your password', partner.credentials.password);
  await tap('Delete my account for good');

  expect(await screen.findByText(/Your account is deleted/)).toBeOnTheScreen();
});
