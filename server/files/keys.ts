import type { PressFile } from '@plumlet/core/api/book';
import type { MediaSize } from '@plumlet/core/api/media';

// The layout of the store. Releases have stored files under these keys, so they can't change.

export const MEDIA_ROOT = 'files';
/** Holds an upload with all that is made from it, so that they are removed together. */
export const mediaFolder = (id: string) => `${MEDIA_ROOT}/${id.slice(0, 2)}/${id}`;
export const mediaKey = (id: string, size: MediaSize) => `${mediaFolder(id)}/${size}`;
export const receiptKey = (id: string) => `${mediaFolder(id)}/receipt.json`;
export const cropsFolder = (photoId: string) => `${mediaFolder(photoId)}/crops`;

export const BOOKS_ROOT = 'books';
export const userBooksFolder = (userId: string) => `${BOOKS_ROOT}/${userId}`;
export const buildFolder = (build: { id: string; userId: string }) =>
  `${userBooksFolder(build.userId)}/${build.id}`;
export const pressFileKey = (build: { id: string; userId: string }, file: PressFile) =>
  `${buildFolder(build)}/finished/${file}.pdf`;

export const LEDGER_ROOT = 'ledger';
export const ledgerKey = (entryName: string) => `${LEDGER_ROOT}/${entryName}/event.json`;

/** Holds the id that ties the store to one database. */
export const STORE_ID_KEY = 'store-id';
