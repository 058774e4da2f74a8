import { aMemory } from '@plumlet/core/test/builders';
import { screen } from '@testing-library/react-native';

import { AppPhone } from '../../../../e2e/support/AppPhone';

export async function aPhoneWith(...memories) {
  const phone = await new AppPhone().startGarden();
  for (const fields of memories) await phone.save('memory', aMemory(fields));
  return phone;
}

/** Its file is tiny, and its record gives the size that the layout goes by. */
export async function savePhotoMemory(phone, size = { width: 4032, height: 3024 }, fields = {}) {
  const photo = { ...(await phone.addPhoto()), ...size };
  await phone.save(
    'memory',
    aMemory({ type: 'photo', photos: [photo], mediaIds: [photo.id], ...fields }),
  );
  return photo.id;
}

export async function openBook(phone) {
  await phone.openScreen('Book');
  await screen.findByText(/private memor/);
}

export const draftOn = async (phone) => (await phone.all('bookDraft'))[0];
