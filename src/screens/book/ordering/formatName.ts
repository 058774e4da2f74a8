import { FORMATS, POINTS_PER_INCH } from '@plumlet/core/book/printProfile';
import type { BookFormat } from '@plumlet/core/records/bookDraft';

const BINDINGS: Record<BookFormat, string> = { hardcover: 'Hardcover', softcover: 'Softcover' };

/** "Softcover, 7.5 in square". */
export const formatName = (format: BookFormat) =>
  `${BINDINGS[format]}, ${FORMATS[format].pageSize / POINTS_PER_INCH} in square`;
