import { array, boolean, number, object, string, type InferType } from 'yup';

import { dateStyleSchema } from '../calendar/dateStyle';
import { fraction, text, TEXT_LIMITS, uuid } from './fields';

export const BOOK_STYLES = ['photographic', 'illustrated'] as const;
export const BOOK_FORMATS = ['hardcover', 'softcover'] as const;
export const BOOK_SPANS = [
  'everything',
  'pregnancy',
  'firstYear',
  'secondYear',
  'thirdYear',
] as const;
/** In pages. */
export const BOOK_LENGTHS = [40, 80, 120];
/** The illustrated style's colours. */
export const BOOK_THEMES = ['garden', 'plum', 'sunshine'] as const;

const ids = () => array(string().max(100).required()).max(10_000);

/** The parent's choices for the book. Each is a departure from the default, so new memories join. */
export const bookDraftSchema = object({
  title: text(TEXT_LIMITS.name),
  dedication: text(TEXT_LIMITS.caption),
  /** Read it with `styleOf`. */
  style: string().oneOf(BOOK_STYLES),
  theme: string().oneOf(BOOK_THEMES),
  format: string().oneOf(BOOK_FORMATS),
  span: string().oneOf(BOOK_SPANS),
  /** Null for as many pages as it takes. */
  length: number().oneOf(BOOK_LENGTHS).nullable(),
  /** The book picks a photo when this is not set. */
  coverPhotoId: uuid().nullable(),
  /** Read it with `wantsGardenCover`. */
  gardenOnCover: boolean(),
  /** Chapters ticked or unticked by hand. */
  chapters: array(object({ id: string().max(100).required(), included: boolean().required() })),
  /** Memories, photos, the birth story or closing pages. */
  leftOutIds: ids(),
  /** Photos that were put back into a shortened book. */
  keptPhotoIds: ids(),
  addedPrivateIds: ids(),
  fullPagePhotoIds: ids(),
  /** The layout that was picked for a memory, as its place in the list of layouts. */
  arrangements: array(
    object({ id: string().max(100).required(), variant: number().integer().min(0).required() }),
  ),
  /** Where a crop sits in its photo: 0.5 is centred. In this book, it overrules the focal point. */
  crops: array(object({ id: uuid().required(), x: fraction(), y: fraction() })),
  voicesInPrint: boolean(),
}).concat(dateStyleSchema);

export type BookStyle = (typeof BOOK_STYLES)[number];
export type BookFormat = (typeof BOOK_FORMATS)[number];
export type BookSpan = (typeof BOOK_SPANS)[number];
export type BookDraft = InferType<typeof bookDraftSchema>;

/** In place of a photo, on an illustrated cover. Format 1 stored that choice as a null photo. */
export const wantsGardenCover = ({ coverPhotoId, gardenOnCover }: BookDraft) =>
  !coverPhotoId && (gardenOnCover ?? coverPhotoId === null);
