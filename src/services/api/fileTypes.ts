/** How each type of file that the server sends begins. */
const SIGNATURES = {
  jpeg: { offset: 0, text: '\xff\xd8\xff' },
  // An M4A and a QuickTime file too.
  mp4: { offset: 4, text: 'ftyp' },
  pdf: { offset: 0, text: '%PDF-' },
  zip: { offset: 0, text: 'PK\x03\x04' },
};

export type FileType = keyof typeof SIGNATURES;

/** Enough of a file to tell its type. */
export const FIRST_BYTES = 8;

export function isOfType(firstBytes: Uint8Array, type: FileType): boolean {
  const { offset, text } = SIGNATURES[type];
  return String.fromCharCode(...firstBytes).startsWith(text, offset);
}
