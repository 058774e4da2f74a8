import { array, boolean, number, object, string, type InferType } from 'yup';

import { dateStyleSchema } from '../calendar/dateStyle';
import { fraction, text, TEXT_LIMITS, uuid } from './fields';

export const BOOK_THEMES = ['garden', 'plum', 'sunshine'] as const;

const ids = () => array(string().max(100).required()).max(10_000);

/** The parent's choices for the book. Each is a departure from the default, so new memories join. */
export const bookDraftSchema = object({
  title: text(TEXT_LIMITS.name),
  dedication: text(TEXT_LIMITS.caption),
  theme: string().oneOf(BOOK_THEMES),
  /** The garden is the cover when this is not set. */
  coverPhotoId: uuid().nullable(),
  /** Chapters ticked or unticked by hand. */
  chapters: array(object({ id: string().max(100).required(), included: boolean().required() })),
  /** Memories, photos or the birth story. */
  leftOutIds: ids(),
  addedPrivateIds: ids(),
  fullPagePhotoIds: ids(),
  /** Which of a memory’s arrangements was chosen with "try another arrangement". */
  arrangements: array(
    object({ id: string().max(100).required(), variant: number().integer().min(0).required() }),
  ),
  /** Where a crop sits in its photo: 0.5 is centred. In this book, it overrules the focal point. */
  crops: array(object({ id: uuid().required(), x: fraction(), y: fraction() })),
  voicesInPrint: boolean(),
}).concat(dateStyleSchema);

export type BookDraft = InferType<typeof bookDraftSchema>;
