/** What a PDF made on the phone stays under. Messengers and mail take 25 MB or more. */
export const MAX_PDF_MEGABYTES = 10;

export class PdfTooLarge extends Error {}
