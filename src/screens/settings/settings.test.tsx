import { aMemory } from '@plumlet/core/test/builders';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AppPhone, tap, type } from '../../../e2e/support/AppPhone';
import { addChildren } from '../../services/family/children';
import { Draft } from '../../services/store/Draft';
import { answering, offline } from '../../services/test/TestPhone';

const anOwner = () => new AppPhone().startGarden();

async function inSettings(phone) {
  await phone.openTab('Settings');
  return phone;
}

async function exportAll() {
  await tap(/^Export all/);
  await screen.findByText('A copy of everything');
  await tap('Export all');
}

it('saves the choice of units', async () => {
  const phone = await inSettings(await anOwner());

  await tap(/^Units:/);
  const wheel = await screen.findByLabelText('Units');
  await act(async () => fireEvent(wheel, 'valueChange', 'imperial'));

  await waitFor(async () =>
    expect(await phone.all('settings')).toMatchObject([{ units: 'imperial' }]),
  );
});

it('links to the privacy policy of its own server', async () => {
  const phone = await (await anOwner()).openScreen('Privacy');

  await tap('Privacy policy');

  expect(phone.hardware.openUrl).toHaveBeenCalledWith(`${phone.services.apiUrl}/privacy`);
});

it('shows a changed name', async () => {
  await inSettings(await anOwner());

  await tap(/^Sam/);
  await type('Name', 'Samira');
  await tap('Save');

  expect(await screen.findByText('Samira')).toBeOnTheScreen();
});

it('stays signed in, and says so, when the current password is wrong', async () => {
  await inSettings(await anOwner());

  await tap('Change password');
  await type('Current password', 'not this one');
  await type('New password', 'a ripe plum');
  await tap('Save');

  expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
});

it('clears shared copies and notifications on signing out', async () => {
  const { hardware } = await inSettings(await anOwner());
  hardware.sharing.clear = jest.fn(async () => {});
  await hardware.notifications.show({ memoryIds: [] });

  await tap('Sign out');

  await waitFor(() => expect(hardware.sharing.clear).toHaveBeenCalled());
  expect(hardware.notifications.shown).toEqual([]);
});

it('schedules the background task for a parent with no partner', async () => {
  const { hardware } = await inSettings(await anOwner());

  expect(hardware.backgroundTask.schedule).toHaveBeenCalled();
});

describe('notifications', () => {
  it('are turned off for the account', async () => {
    const phone = await inSettings(await anOwner());

    await tap('Notifications', 'switch');

    await waitFor(async () =>
      expect(await phone.all('settings')).toMatchObject([{ notifications: false }]),
    );
  });

  it('aren’t asked for until there is a partner', async () => {
    const { hardware } = await inSettings(await anOwner());

    expect(hardware.notifications.askPermission).not.toHaveBeenCalled();
  });

  it('are explained when the phone refuses them', async () => {
    const partner = await (await anOwner()).addPartner();
    partner.hardware.notifications.allowed = false;

    await inSettings(partner);

    expect(await screen.findByText(/has Plumlet’s notifications turned off/)).toBeOnTheScreen();
  });

  it('open their memory when a tap launches the app before it has synced', async () => {
    const owner = await anOwner();
    const partner = await owner.addPartner();
    const id = await owner.save('memory', aMemory({ text: 'A real smile, at the lamp.' }));
    await owner.sync();
    partner.hardware.notifications.launchedBy = { memoryIds: [id] };

    await partner.open();

    expect(await screen.findByText('A real smile, at the lamp.')).toBeOnTheScreen();
  });

  it('open a sibling’s journal for a batch of their moments', async () => {
    const phone = await anOwner();
    const ben = await addChildren(phone.account, {
      stage: 'baby',
      date: '2024-01-05',
      names: ['Ben'],
    });
    const keep = () => phone.save('memory', aMemory({ childIds: [ben] }));
    phone.hardware.notifications.launchedBy = { memoryIds: [await keep(), await keep()] };

    await phone.open();

    expect(await screen.findByLabelText('Ben: switch or add a child')).toBeOnTheScreen();
  });
});

describe('an export', () => {
  it('offers a draft’s zip after the journal’s', async () => {
    const phone = await anOwner();
    const draft = await Draft.open(phone.account.database, 'letter');
    await draft.keep({ values: { text: 'Dear you' }, mediaIds: [] });
    await inSettings(phone);

    await exportAll();

    await waitFor(() => expect(phone.shared[1]?.name).toMatch(/this-phone\.zip$/));
  });

  it('says that it failed when offline', async () => {
    const phone = await inSettings(await anOwner());
    phone.network = offline;

    await exportAll();

    expect(await screen.findByText(/can’t reach Plumlet/)).toBeOnTheScreen();
  });

  it('doesn’t blame the phone for the server’s failure', async () => {
    const phone = await inSettings(await anOwner());
    phone.network = (request, send) =>
      request.url.includes('/export?') ? answering(500)(request) : send();

    await exportAll();

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  });

  it('shows how far the download has come', async () => {
    const { hardware } = await inSettings(await anOwner());
    hardware.sharing.download = (_from, _name, { onProgress }) =>
      new Promise(() => onProgress(620e6, 5e9));

    await exportAll();

    expect(await screen.findByText(/620 MB of 5\.0 GB/)).toBeOnTheScreen();
  });

  it('stops the download when cancelled', async () => {
    const { hardware } = await inSettings(await anOwner());
    hardware.sharing.download = jest.fn(() => new Promise(() => {}));
    await exportAll();
    await screen.findByText('Gathering your journal…');

    await tap('Cancel');

    expect(hardware.sharing.download.mock.lastCall[2].signal.aborted).toBe(true);
  });
});
