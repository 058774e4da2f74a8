import { layoutBook } from '@plumlet/core/book/layoutBook';
import { aBookMemory, aJournalOfPages, aPhoto, onDay } from '@plumlet/core/book/test/journals';

import { privacyOf } from './concerns';

it('counts a private memory whose photo is on the cover of another volume', () => {
  const photo = aPhoto();
  const memory = aBookMemory({ private: true, photos: [photo], occurredAt: onDay(1) });
  const { memories, draft, ...journal } = aJournalOfPages(320, 200);
  const input = {
    ...journal,
    memories: [memory, ...memories],
    draft: { ...draft, addedPrivateIds: [memory.id], coverPhotoId: photo.id },
  };

  expect(privacyOf(layoutBook(input).volumes[1], input)).toBe('with 1 private memory');
});
