/** PostgreSQL aborts a statement that holds a NUL or a lone surrogate. */
export const storableText = (text: string) => text.replaceAll('\0', '').toWellFormed();

export const isStorableText = (text: string) => !text.includes('\0') && text.isWellFormed();
