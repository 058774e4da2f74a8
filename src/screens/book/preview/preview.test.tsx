import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { tap } from '../../../../e2e/support/AppPhone';
import { offline } from '../../../services/test/TestPhone';
import { aPhoneWith, draftOn, openBook, savePhotoMemory } from '../test/openBook';

const TINY = { width: 120, height: 80 };

const nativeViews = (type) => screen.root.findAll((view) => view.type === type);

/** Jest scrolls nothing, so the way to a page is through what the check found on it. */
async function openPageOfSoftPhoto(phone) {
  await openBook(phone);
  await tap(/^One photo may print soft/);
}

it('opens from the Memories tab', async () => {
  const phone = await aPhoneWith({});
  await phone.openTab('Memories');

  await tap(/^Your keepsake book/);

  expect(await screen.findByText('The cover · swipe to open')).toBeOnTheScreen();
});

it('opens a finished book offline, and says how many of its pages are ruled', async () => {
  const phone = await aPhoneWith({});
  phone.network = offline;

  await openBook(phone);

  expect(screen.getByText(/^24 pages, 18 ruled to write on/)).toBeOnTheScreen();
});

it('goes to the spread where the scrubber is let go', async () => {
  await openBook(await aPhoneWith({}));

  fireEvent(screen.getByLabelText('Place in the book'), 'slidingComplete', 6);

  expect(await screen.findByText(/^Pages 10–11 of 24/)).toBeOnTheScreen();
});

it('hands the phone a line of Arabic whole, for the system to shape', async () => {
  const phone = await aPhoneWith({});
  await phone.save('bookDraft', { title: 'حكايتك' }, 'bookDraft');

  await openBook(phone);

  const span = nativeViews('RNSVGTSpan').find(({ props }) => props.content?.includes('حكايتك'));
  expect(span.props.inlineSize).toBeGreaterThan(0);
});

it('fetches a photo that the phone does not have yet', async () => {
  const phone = await aPhoneWith();
  const partner = await phone.addPartner();
  const coverPhotoId = await savePhotoMemory(partner);
  await partner.sync();
  await phone.save('bookDraft', { coverPhotoId }, 'bookDraft');

  await openBook(phone);

  await waitFor(() => expect(nativeViews('RNSVGImage')[0].props.src.uri).toContain(coverPhotoId));
});

it('lists a photo that is only on this phone', async () => {
  const phone = await aPhoneWith();
  await savePhotoMemory(phone);
  phone.network = offline;

  await openBook(phone);

  expect(await screen.findByText('One file isn’t uploaded yet')).toBeOnTheScreen();
});

it('leads from a character that cannot print to the memory’s editor', async () => {
  await openBook(await aPhoneWith({ title: 'A rune ᚠ' }));

  await tap(/^One character can’t be printed/);
  await tap('Edit the memory');

  expect(await screen.findByDisplayValue('A rune ᚠ')).toBeOnTheScreen();
});

it('leaves a photo out from its page', async () => {
  const phone = await aPhoneWith();
  await savePhotoMemory(phone, TINY);
  await openPageOfSoftPhoto(phone);

  await tap('Leave the photo out');

  await waitFor(() => expect(screen.queryByText('One photo may print soft')).not.toBeOnTheScreen());
});

it('puts a memory back with Undo', async () => {
  const phone = await aPhoneWith();
  await savePhotoMemory(phone, TINY);
  await openPageOfSoftPhoto(phone);
  await tap('Leave the memory out');
  await screen.findByText(/No memories are in the book yet/);

  await tap('Undo');

  expect(await screen.findByText('Order print')).toBeOnTheScreen();
});

it('keeps where a crop was moved to', async () => {
  const phone = await aPhoneWith();
  const id = await savePhotoMemory(phone);
  await phone.save('bookDraft', { fullPagePhotoIds: [id] }, 'bookDraft');
  phone.network = offline;
  await openBook(phone);
  await tap(/^One file isn’t uploaded yet/);

  await tap('Move the crop');
  fireEvent(await screen.findByLabelText('Crop, from left to right'), 'valueChange', 20);
  await tap('Save');

  await waitFor(async () => expect((await draftOn(phone)).crops).toMatchObject([{ id, x: 0.2 }]));
});

it('prints the open spread with its words and photo, offline', async () => {
  const phone = await aPhoneWith();
  const photoId = await savePhotoMemory(phone);
  phone.network = offline;
  await openBook(phone);
  fireEvent(screen.getByLabelText('Place in the book'), 'slidingComplete', 3);

  await tap('More');
  await tap(/^Print at home/);

  const { print } = phone.hardware.printer;
  await waitFor(() => expect(print).toHaveBeenCalledWith(expect.stringContaining('First bath')));
  expect(print).toHaveBeenCalledWith(expect.stringContaining(`${photoId}.jpg`));
});
