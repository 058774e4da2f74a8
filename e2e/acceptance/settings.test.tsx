import { readFile } from 'node:fs/promises';

import { aMemory } from '@plumlet/core/test/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { jsonIn, namesIn, unzip } from '../../server/export/test/unzip';
import { collectNotifications } from '../../src/services/notifications/collectNotifications';
import { AppPhone, tap } from '../support/AppPhone';
import { mountDrawings } from '../support/drawings';

mountDrawings();

describe('acceptance 9: of two special memories, one of them private, the partner', () => {
  let notifications, sharedId;

  beforeEach(async () => {
    const owner = await new AppPhone().startGarden();
    const partner = await owner.addPartner();
    ({ notifications } = partner.hardware);
    await collectNotifications(partner.account, notifications);

    await owner.save('memory', aMemory({ title: 'Just for me', special: true, private: true }));
    sharedId = await owner.save('memory', aMemory({ title: 'First smile', special: true }));
    await owner.sync();
    await partner.open();
    await screen.findByText('First smile');
  });

  it('gets one notification', async () => {
    await waitFor(() => expect(notifications.shown).toMatchObject([{ memoryIds: [sharedId] }]), {
      timeout: 30_000,
    });
  });

  it('never sees the private one', () => {
    expect(screen.queryByText('Just for me')).toBeNull();
  });
});

it('acceptance 10: Export all offers the share sheet a zip of JSON and media', async () => {
  const phone = await new AppPhone().startGarden();
  const photo = await phone.addPhoto();
  await phone.save('memory', aMemory({ type: 'photo', photos: [photo], mediaIds: [photo.id] }));
  await phone.open();

  await tap('Settings', 'tab');
  await tap(/^Export all/);
  await screen.findByText('A copy of everything');
  await tap('Export all');

  await waitFor(() => expect(phone.shared).toMatchObject([{ contentType: 'application/zip' }]));
  const files = await unzip(await readFile(phone.shared[0].uri));
  expect(jsonIn(files, 'memory')).toMatchObject([{ data: { title: 'First bath' } }]);
  expect(namesIn(files, 'media')).toEqual([`media/2026-03-23-first-bath-${photo.id}.jpg`]);
});
