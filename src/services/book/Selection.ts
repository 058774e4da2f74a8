import type { Book, BookMemory } from '@plumlet/core/book/types';
import type { BookDraft } from '@plumlet/core/records/bookDraft';
import { photosOf } from '@plumlet/core/records/memory';

/** What is in the book: the parent's ticks, less what `book` left out to reach its length. */
export class Selection {
  private readonly leftOutIds: Set<string>;
  private readonly addedPrivateIds: Set<string>;
  private readonly thinnedPhotoIds: Set<string>;
  private readonly thinnedMemoryIds: Set<string>;

  /** `draft` may be newer than `book`, so that a tick shows before its pages are laid out. */
  constructor(draft: BookDraft, book?: Book) {
    const keptIds = new Set(draft.keptPhotoIds);
    const thinned = (draft.length && book?.thinnedPhotos) || [];
    const gone = thinned.filter(({ photoId }) => !keptIds.has(photoId));
    this.leftOutIds = new Set(draft.leftOutIds);
    this.addedPrivateIds = new Set(draft.addedPrivateIds);
    this.thinnedPhotoIds = new Set(gone.map(({ photoId }) => photoId));

    this.thinnedMemoryIds = new Set(gone.map(({ memoryId }) => memoryId));
    const printedIds = [
      ...(book?.volumes ?? []).flatMap(({ pages }) => pages.flatMap((page) => page.memoryIds)),
      ...thinned.filter(({ photoId }) => keptIds.has(photoId)).map(({ memoryId }) => memoryId),
    ];
    for (const id of printedIds) this.thinnedMemoryIds.delete(id);
  }

  /** A shared memory is in until it is left out, and a private one is out until it is added. */
  isTicked({ id, data }: BookMemory): boolean {
    return !this.leftOutIds.has(id) && (!data.private || this.addedPrivateIds.has(id));
  }

  /** A ticked memory without words is out too, if the length leaves it no photo. */
  hasMemory(memory: BookMemory): boolean {
    return this.isTicked(memory) && !this.thinnedMemoryIds.has(memory.id);
  }

  hasPhoto(photoId: string): boolean {
    return !this.leftOutIds.has(photoId) && !this.thinnedPhotoIds.has(photoId);
  }

  thinnedPhotoIdsOf({ data }: BookMemory): string[] {
    return photosOf(data).flatMap(({ id }) => (this.thinnedPhotoIds.has(id) ? id : []));
  }
}
