import { aMemory } from '@plumlet/core/test/builders';

/** Saves a memory with one new photo, and returns the photo's id. */
export async function savePhotoMemory(phone) {
  const photo = await phone.addPhoto();
  await phone.save('memory', aMemory({ type: 'photo', mediaIds: [photo.id], photos: [photo] }));
  return photo.id;
}
