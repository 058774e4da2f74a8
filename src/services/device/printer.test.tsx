import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PdfTooLarge } from './pdfSize';
import { printer } from './printer';
import { KEPT_AFTER_SHARING_MS } from './sharing';

const mockDeleted = [];

jest.useFakeTimers();
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.size = this.uri.endsWith('large.pdf') ? 12_000_000 : 1_000_000;
    }
    exists = true;
    create() {}
    async copy() {}
    delete() {
      mockDeleted.push(this.uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});

const failureWith = (code) => Object.assign(new Error(code), { code });

beforeEach(() => {
  mockDeleted.length = 0;
  shareAsync.mockClear();
  printToFileAsync.mockResolvedValue({ uri: 'cache/Print/made.pdf' });
});

it('prints on paper the size of the book', async () => {
  printAsync.mockResolvedValue();

  await printer.print('<html>');

  expect(printAsync).toHaveBeenCalledWith({ html: '<html>', width: 612, height: 612 });
});

it('takes a closed print dialog as no failure', async () => {
  printAsync.mockRejectedValue(failureWith('ERR_PRINT_INCOMPLETE'));

  await expect(printer.print('<html>')).resolves.toBeUndefined();
});

it('reports a print job that failed', async () => {
  printAsync.mockRejectedValue(failureWith('ERR_PRINTING_JOB_FAILED'));

  await expect(printer.print('<html>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

it('shares the pages as a PDF with the name given', async () => {
  await printer.share('<html>', 'Juno.pdf');

  expect(shareAsync.mock.lastCall).toMatchObject([
    expect.stringMatching(/\/Juno\.pdf$/),
    { mimeType: 'application/pdf' },
  ]);
});

it('deletes its own copy of the PDF even when sharing fails', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No share sheet'));

  await expect(printer.share('<html>', 'Juno.pdf')).rejects.toThrow('No share sheet');

  expect(mockDeleted).toContain('cache/Print/made.pdf');
});

it('deletes the shared PDF once the other app has had time to read it', async () => {
  jest.clearAllTimers();
  await printer.share('<html>', 'Juno.pdf');
  const folder = shareAsync.mock.lastCall[0].replace('/Juno.pdf', '');
  expect(mockDeleted).not.toContain(folder);

  jest.advanceTimersByTime(KEPT_AFTER_SHARING_MS);

  expect(mockDeleted).toContain(folder);
});

it('opens no share sheet for a PDF that was cancelled', async () => {
  await printer.share('<html>', 'Juno.pdf', AbortSignal.abort());

  expect(shareAsync).not.toHaveBeenCalled();
});

it('refuses to share a PDF that came out too large', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'cache/Print/large.pdf' });

  await expect(printer.share('<html>', 'Juno.pdf')).rejects.toThrow(PdfTooLarge);
});
