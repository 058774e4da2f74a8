// Expo's libraries pass on the error messages of SQLite, Android and iOS, with no error code.
const FULL = /disk is full|ENOSPC|No space left|out of space|enough space/i;
// A full disk can also fail a sync to it, or the making of SQLite's side files.
const UNWRITABLE = /disk I\/O error|unable to open database file|readonly database/i;

export const isPhoneFull = (error: unknown) => FULL.test(String(error));

export const isStorageError = (error: unknown) =>
  isPhoneFull(error) || UNWRITABLE.test(String(error));

/** Catches the failure of a write that can wait until the phone has room. */
export function ignoreStorageError(error: unknown) {
  if (!isStorageError(error)) throw error;
}
