import type { Chapter } from '../../family/chapters';
import type { BookPhoto, Entry } from './entries';

export interface BookChapter extends Chapter {
  /** Names it and all that went into it, for the cache. */
  key: string;
  /** "15 March – 13 April 2026". */
  dates: string;
  opening: string;
  /** Only if a parent chose one. */
  coverPhoto: BookPhoto | null;
  /** Then its first entry has its heading. */
  opensWithBirth?: true;
  entries: Entry[];
  /** Its entries before the parent's choices. */
  allEntries: Entry[];
  /** Photos that the parent chose by hand. */
  keptPhotoIds: Set<string>;
}
