import { aMemory } from '@plumlet/core/test/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { AppPhone, tap } from '../../../e2e/support/AppPhone';

let phone;
beforeEach(async () => {
  phone = await new AppPhone().startGarden();
});

async function openMemory(reader = phone) {
  await reader.open();
  await tap(/^First bath/);
}

async function savePhotoMemory() {
  const photo = await phone.addPhoto();
  await phone.save('memory', aMemory({ type: 'photo', photos: [photo], mediaIds: [photo.id] }));
  return photo;
}

it('opens a special memory from its flower in the garden', async () => {
  await phone.save('memory', aMemory({ special: true, text: 'Perfectly still.' }));
  await phone.open();

  await tap('A flower for First bath');

  expect(await screen.findByText('Perfectly still.')).toBeOnTheScreen();
});

it('hands the full photo to the share sheet', async () => {
  const photo = await savePhotoMemory();
  await openMemory();

  await tap('Photo 1 of 1');
  await tap('Share this photo');

  const uri = await phone.account.media.uriOf(photo.id, 'photo');
  await waitFor(() => expect(phone.shared).toMatchObject([{ uri, contentType: 'image/jpeg' }]));
});

it('says why a photo that hasn’t arrived can’t be shared', async () => {
  await savePhotoMemory();
  const other = await phone.anotherPhone();
  await phone.account.sync.records();
  await openMemory(other);

  await tap('Photo 1 of 1');
  await tap('Share this photo');

  expect(await screen.findByText(/still on the phone that added it/)).toBeOnTheScreen();
});

it('explains the copy that was kept from a crossed edit', async () => {
  const keptFromId = await phone.save('memory', aMemory({ title: 'Splash', text: 'The other.' }));
  await phone.save('memory', aMemory({ private: true, keptFromId }));
  await openMemory();

  await tap('See the other version');

  expect(await screen.findByText('The other.')).toBeOnTheScreen();
});

describe('on the partner’s phone', () => {
  let id, partner;
  beforeEach(async () => {
    id = await phone.save('memory', aMemory());
    partner = await phone.addPartner();
    await openMemory(partner);
  });

  it('names its author, and offers neither Edit nor Delete', async () => {
    expect(await screen.findByText('18:05 · by Sam')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
  });

  it('goes from the screen when it turns private', async () => {
    await phone.account.records.update('memory', id, { private: true });
    await phone.sync();
    await partner.reconnect();

    expect(await screen.findByText(/isn’t in your journal any more/)).toBeOnTheScreen();
    expect(screen.queryByText('First bath')).toBeNull();
  });
});

describe('deleting', () => {
  beforeEach(async () => {
    await phone.save('memory', aMemory());
    await openMemory();
    await tap(/^Delete/);
    await screen.findByText('Keep a first memory');
  });

  async function openRecentlyDeleted() {
    await tap('Memories', 'tab');
    await tap(/Recently deleted/);
  }

  it('can be undone at once', async () => {
    await tap('Undo');

    expect(await screen.findByText('First bath')).toBeOnTheScreen();
  });

  it('can be undone from Recently deleted', async () => {
    await openRecentlyDeleted();

    await tap('Restore');

    await screen.findByText(/Nothing here/);
    expect(await phone.all('memory')).toEqual([aMemory({ deletedAt: null })]);
  });

  it('can be made final, after a question', async () => {
    await openRecentlyDeleted();

    await tap('Delete now');
    await tap('Delete for good');

    await screen.findByText(/Nothing here/);
    expect(await phone.all('memory')).toEqual([]);
  });
});
