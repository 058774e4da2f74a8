/** A book lying on a table. */
export const BOOK_SHADOW = '0 3px 10px rgba(36, 50, 63, 0.22)';
