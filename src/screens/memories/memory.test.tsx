import { aMemory, someLines } from '@plumlet/core/test/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { AppPhone, tap, type } from '../../../e2e/support/AppPhone';
import { addChildren } from '../../services/family/children';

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

it('opens a sibling’s chapter from words of its opening', async () => {
  const ben = await addChildren(phone.account, {
    stage: 'baby',
    date: '2024-01-20',
    names: ['Ben'],
  });
  await phone.save('chapterDetails', { opening: 'Cold tea' }, `chapter:month-1:${ben}`);
  await phone.openTab('Memories');
  await tap('Search your memories');

  await type('Search your memories', 'cold tea');
  await tap(/Month 1 · Ben/);

  expect(await screen.findByRole('button', { name: 'Edit this chapter' })).toBeOnTheScreen();
});

describe('lines on the other parent’s memory', () => {
  let robin, memoryId;
  beforeEach(async () => {
    memoryId = await phone.save('memory', aMemory());
    robin = await phone.addPartner('Robin');
  });

  it('can be finished after a restart', async () => {
    await robin.openScreen('LinesEditor', { memoryId });
    await type('What do you remember?', 'I held the towel.');
    await screen.findByText('Draft kept on this phone');

    await robin.openScreen('Memory', { id: memoryId });
    await tap('Finish your lines');
    await tap('Save');

    expect(await screen.findByText('Robin adds')).toBeOnTheScreen();
  });

  it('can be changed by their writer', async () => {
    await robin.save('addedLines', someLines(memoryId));
    await robin.openScreen('Memory', { id: memoryId });

    await tap('Edit your lines');
    await type('What do you remember?', 'I dropped the towel.');
    await tap('Save');

    await waitFor(async () =>
      expect(await robin.all('addedLines')).toMatchObject([{ text: 'I dropped the towel.' }]),
    );
  });

  it('aren’t promised to both parents once the memory has gone', async () => {
    await robin.openScreen('LinesEditor', { memoryId });
    await screen.findByText(/You’ll both see this/);
    await phone.account.records.update('memory', memoryId, { private: true });
    await phone.sync();

    await robin.reconnect();

    await screen.findByText(/kept as a private memory/);
    await waitFor(() => expect(screen.queryByText(/You’ll both see this/)).toBeNull());
  });

  it('are saved as one private memory if the memory goes while they are typed', async () => {
    await robin.openScreen('Memory', { id: memoryId });
    await tap('Add a few lines');
    await type('What do you remember?', 'I held');
    await phone.account.records.update('memory', memoryId, { private: true });
    await phone.sync();
    await robin.reconnect();
    await screen.findByText(/kept as a private memory/);

    await type('What do you remember?', 'I held the towel.');
    await tap('Save');

    await waitFor(async () =>
      expect(await robin.all('memory')).toMatchObject([
        { text: 'I held the towel.', private: true },
      ]),
    );
  });
});
