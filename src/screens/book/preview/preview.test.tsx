import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { tap } from '../../../../e2e/support/AppPhone';
import { offline } from '../../../services/test/TestPhone';
import { aPhoneWith, openBook, savePhotoMemory } from '../test/openBook';

const nativeViews = (type) => screen.root.findAll((view) => view.type === type);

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

  expect(screen.getByText(/^24 pages, 21 ruled to write on/)).toBeOnTheScreen();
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
  await phone.sync();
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

it('goes to a spread from the overview', async () => {
  await openBook(await aPhoneWith({}));

  await tap('All pages');
  await tap(/^Pages 2–3/);

  expect(await screen.findByText(/^Pages 2–3 of 24/)).toBeOnTheScreen();
});

it('prints the open spread with its words and photo, offline', async () => {
  const phone = await aPhoneWith();
  const photoId = await savePhotoMemory(phone);
  phone.network = offline;
  await openBook(phone);
  fireEvent(screen.getByLabelText('Place in the book'), 'slidingComplete', 2);

  await tap('More');
  await tap(/^Print at home/);

  const { print } = phone.hardware.printer;
  await waitFor(() => expect(print).toHaveBeenCalledWith(expect.stringContaining('First bath')));
  expect(print).toHaveBeenCalledWith(expect.stringContaining(`${photoId}.jpg`));
});
