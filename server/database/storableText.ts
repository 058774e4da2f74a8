/** PostgreSQL aborts a statement that holds a NUL or half an emoji. */
export const storableText = (text: string) => text.replaceAll('\0', '').toWellFormed();
