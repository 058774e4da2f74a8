import { screen, waitFor } from '@testing-library/react-native';

import { tap, type } from '../../../../e2e/support/AppPhone';
import { setRegion, UNITED_STATES } from '../../../../e2e/support/region';
import { aPhoneWith, draftOn, openBook, savePhotoMemory } from '../test/openBook';

it('empties the book when its only chapter is unticked', async () => {
  await openBook(await aPhoneWith({}));

  await tap('Chapters', 'radio');
  await tap('Getting to know you', 'checkbox');
  await tap('Preview', 'radio');

  expect(await screen.findByText(/No memories are in the book yet/)).toBeOnTheScreen();
  expect(screen.queryByText('Order print')).toBeNull();
});

it('prints only the private memory that its author ticks', async () => {
  await openBook(await aPhoneWith({ title: 'At 4 a.m.', private: true }, { private: true }));

  await tap('Chapters', 'radio');
  await tap(/0 of 2 memories/);
  await tap(/At 4 a\.m\./, 'checkbox');
  await tap('Back');
  await tap('Preview', 'radio');

  expect(await screen.findByText(/with 1 private memory$/)).toBeOnTheScreen();
});

it('puts a new title on the cover', async () => {
  await openBook(await aPhoneWith({}));

  await tap('Cover', 'radio');
  await tap(/^Title/);
  await type('Title', ' <b>&" ');
  await tap('Save');

  expect(await screen.findByRole('img', { name: 'The cover, <b>&"' })).toBeOnTheScreen();
});

it('undoes a new title', async () => {
  await openBook(await aPhoneWith({}));
  await tap('Cover', 'radio');
  await tap(/^Title/);
  await type('Title', 'Juno');
  await tap('Save');

  await tap('Undo the last change');

  expect(await screen.findByRole('img', { name: 'The cover, The story of you' })).toBeOnTheScreen();
});

it('lists only the chapters of the chosen span', async () => {
  await openBook(await aPhoneWith({}, { occurredAt: '2026-01-10T10:00:00+01:00' }));
  await tap('Chapters', 'radio');

  await tap('Pregnancy', 'checkbox');

  await waitFor(() => expect(screen.queryByText('Getting to know you')).toBeNull());
});

it('follows the format with the page count', async () => {
  await openBook(await aPhoneWith({}));
  await tap('Cover', 'radio');

  await tap('Softcover', 'radio');

  expect(await screen.findByText('32 pages')).toBeOnTheScreen();
});

it('says so when the words alone need more than the chosen length', async () => {
  const text = 'One day you will ask what you were like. '.repeat(2000);
  await openBook(await aPhoneWith({ text }, { text }));
  await tap('Chapters', 'radio');

  await tap('40', 'radio');

  expect(await screen.findByText(/^Your words.* need \d+ pages/)).toBeOnTheScreen();
});

it('carries the cover’s colours and photo to the parent’s other phone', async () => {
  const phone = await aPhoneWith();
  const coverPhotoId = await savePhotoMemory(phone);
  const other = await phone.anotherPhone();
  await openBook(phone);

  await tap('Cover', 'radio');
  await tap('Illustrated', 'radio');
  await tap('Sunshine', 'radio');
  await tap(/^Picture/);
  await tap('Photo 1 of First bath', 'radio');

  await waitFor(async () => {
    await other.sync();
    expect(await draftOn(other)).toMatchObject({ theme: 'sunshine', coverPhotoId });
  });
});

it('starts a book’s dates from the phone’s region', async () => {
  setRegion(UNITED_STATES);
  const phone = await aPhoneWith({});

  await openBook(phone);

  await waitFor(async () =>
    expect(await draftOn(phone)).toEqual({ dateOrder: 'monthFirst', clock: '12h' }),
  );
});

it('keeps the maker’s choice of dates on a phone of another region', async () => {
  const phone = await aPhoneWith({});
  await phone.save('bookDraft', { dateOrder: 'monthFirst', clock: '12h' }, 'bookDraft');
  await openBook(phone);

  await tap('Cover', 'radio');

  expect(await screen.findByRole('radio', { name: 'March 23' })).toBeChecked();
});
