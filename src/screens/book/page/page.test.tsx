import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { tap } from '../../../../e2e/support/AppPhone';
import { aPhoneWith, draftOn, savePhotoMemory } from '../test/openBook';

/** It opens on the title page, and the first memory is on the next. */
async function openFirstMemory(phone) {
  await phone.openScreen('BookPage');
  await tap('Next page');
  await screen.findByText('Leave the memory out');
}

async function aPhoneWithPhoto() {
  const phone = await aPhoneWith();
  const photoId = await savePhotoMemory(phone, undefined, { title: 'The park' });
  return { phone, photoId };
}

it('leads from the title page to the title', async () => {
  await (await aPhoneWith({})).openScreen('BookPage');

  await tap('Title and dedication');

  expect(await screen.findByLabelText('Dedication')).toBeOnTheScreen();
});

it('gives the layout back to the book with Automatic', async () => {
  const { phone } = await aPhoneWithPhoto();
  await openFirstMemory(phone);
  await tap('Half a page', 'radio');
  await screen.findByRole('radio', { name: 'Half a page', checked: true });

  await tap('Automatic', 'radio');

  await waitFor(async () => expect((await draftOn(phone)).arrangements).toEqual([]));
});

it('puts a memory back on its page with Undo', async () => {
  const { phone } = await aPhoneWithPhoto();
  await openFirstMemory(phone);
  await tap('Leave the memory out');
  await screen.findByText(/yours to write on/);

  await tap('Undo the last change');

  expect(await screen.findByText('The park')).toBeOnTheScreen();
});

it('does not offer the whole page to a photo that fills it', async () => {
  const { phone } = await aPhoneWithPhoto();
  await openFirstMemory(phone);
  await tap('Half a page', 'radio');
  await screen.findByText('Give it the whole page');

  await tap('Edge to edge', 'radio');

  await waitFor(() => expect(screen.queryByText('Give it the whole page')).toBeNull());
});

it('keeps where a crop was moved to', async () => {
  const { phone, photoId: id } = await aPhoneWithPhoto();
  await phone.save('bookDraft', { fullPagePhotoIds: [id] }, 'bookDraft');
  await openFirstMemory(phone);

  await tap('Next page');
  await tap('Move the crop');
  fireEvent(await screen.findByLabelText('Crop, from left to right'), 'valueChange', 20);
  await tap('Save');

  await waitFor(async () => expect((await draftOn(phone)).crops).toMatchObject([{ id, x: 0.2 }]));
});
