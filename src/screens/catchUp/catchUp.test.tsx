import { aMemory } from '@plumlet/core/test/builders';
import { act, screen } from '@testing-library/react-native';

import { AppPhone, pick, tap, type } from '../../../e2e/support/AppPhone';
import { Problem } from '../../services/problemText';

const onMarch = (day, file = {}) => ({ taken: `2026:03:${day} 10:00:00`, ...file });

async function reviewing(...library) {
  const phone = await new AppPhone().startGarden();
  phone.library = library;
  await phone.openScreen('CatchUp');
  await tap('Choose photos');
  return phone;
}

async function add(phone) {
  await tap(/^Add \d+ memor/);
  await screen.findByText(/added$/);
  return phone.all('memory');
}

const daysOf = (memories) => memories.map(({ occurredAt }) => occurredAt.slice(0, 10));

it('opens from the Memories tab', async () => {
  const phone = await new AppPhone().startGarden();
  await phone.openTab('Memories');

  await tap(/Bring in earlier photos/);

  expect(await screen.findByRole('button', { name: 'Choose photos' })).toBeOnTheScreen();
});

it('shows each day under its chapter before anything is added', async () => {
  await reviewing(onMarch(14), onMarch(23), onMarch(23));

  expect(await screen.findByText('Getting to know you')).toBeOnTheScreen();
  expect(screen.getByText('9 days old · 2 photos')).toBeOnTheScreen();
});

it('says which dates it asks to have confirmed', async () => {
  await reviewing({ taken: '2015:04:10 20:12:00' }, { taken: '2008:10:22 16:28:00' });

  expect(await screen.findByText('The camera says 22 Oct 2008 to 10 Apr 2015')).toBeOnTheScreen();
});

it('leaves out a day that was unticked', async () => {
  const phone = await reviewing(onMarch(20), onMarch(21));

  await tap(/^20 March 2026/, 'checkbox');

  expect(daysOf(await add(phone))).toEqual(['2026-03-21']);
});

it('has the rest of a burst a tap away', async () => {
  const phone = await reviewing(onMarch(20), onMarch(20), onMarch(20, { width: 200 }));

  await tap('Show 2 similar shots');
  await tap('Photo 3 of 20 March 2026', 'checkbox');

  expect(await add(phone)).toMatchObject([{ photos: [{ width: 120 }, { width: 200 }] }]);
});

it('still has the photos and the choices after the app was closed', async () => {
  const phone = await reviewing(onMarch(20), onMarch(21), { fileName: 'scan.jpg' });
  await pick('scan.jpg', '2026-04-02');
  await tap('Photo 1 of 20 March 2026', 'checkbox');

  await phone.openScreen('CatchUp');
  await tap('Carry on with 3 photos');

  expect(daysOf(await add(phone))).toEqual(['2026-04-02', '2026-03-21']);
});

it('saves a line for a day that was brought in', async () => {
  const phone = await reviewing(onMarch(20));
  await add(phone);

  await tap('Add a line');
  await type('What happened?', 'You slept through it all.');
  await tap('Save');

  await screen.findByText('Change the line');
  expect(await phone.all('memory')).toMatchObject([{ text: 'You slept through it all.' }]);
});

it('adds an undated photo on the day that the parent gave it last', async () => {
  const phone = await reviewing({ fileName: 'scan.jpg' });
  await pick('scan.jpg', '2026-02-04');

  await pick('scan.jpg', '2026-04-02');

  expect(daysOf(await add(phone))).toEqual(['2026-04-02']);
});

it('skips a photo that reached the journal while the review was open', async () => {
  const phone = await reviewing(onMarch(20, { fileSize: 7 }), onMarch(21));
  const [{ fingerprint }] = await phone.hardware.photos.pickFromLibrary();
  const photo = { ...(await phone.addPhoto()), fingerprint };
  await act(() => phone.save('memory', aMemory({ photos: [photo], mediaIds: [photo.id] })));

  expect(daysOf(await add(phone))).not.toContain('2026-03-20');
});

it('keeps them all private when asked', async () => {
  const phone = await reviewing(onMarch(20));

  await tap('Private', 'switch');

  expect(await add(phone)).toMatchObject([{ private: true }]);
});

it('names a file that it can’t open, and adds the rest', async () => {
  const phone = await reviewing(onMarch(20, { fileName: 'scan.raw' }), onMarch(21));

  const memories = await add(phone);

  expect(screen.getByText(/We couldn’t open scan.raw/)).toBeOnTheScreen();
  expect(daysOf(memories)).toEqual(['2026-03-21']);
});

it('carries on with the rest once a full disk has room again', async () => {
  const phone = await reviewing(onMarch(20), onMarch(21));
  const first = await phone.preparePhoto();
  jest
    .spyOn(phone, 'preparePhoto')
    .mockResolvedValueOnce(first)
    .mockRejectedValueOnce(new Problem('The disk is full.'));
  await add(phone);

  await tap('Carry on with the rest');

  expect(daysOf(await add(phone))).toEqual(['2026-03-21', '2026-03-20']);
});
