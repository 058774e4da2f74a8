import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { SEEDED } from '../test/builders';
import { fingerprintOf } from './fingerprint';
import { asFormat1 } from './format1';
import { layoutBook } from './layoutBook';
import { aBookMemory, aJournal, anyJournal } from './test/journals';
import { MIXED_JOURNAL } from './test/mixedJournal';

const fingerprintFor = (journal) => fingerprintOf(layoutBook(journal));

describe('a book’s fingerprint', () => {
  it('changes when one letter does', () => {
    const withTitle = (title) => fingerprintFor(aJournal([aBookMemory({ id: 'bath', title })]));

    expect(withTitle('First bath')).not.toBe(withTitle('First path'));
  });

  // When this fails, installed apps can't make a PDF until they update.
  it('is the one that the released app sends', () => {
    expect(fingerprintFor(asFormat1(MIXED_JOURNAL))).toBe(
      '0bf78dc3dd93a7db805a16d690c4ab544b81faff72db7b4096f71bc82130a48f',
    );
  });

  // This file is compiled by the app's Babel preset, and the other process by the server's tsx.
  it.each([
    ['Pacific/Kiritimati', 'tr_TR.UTF-8'],
    ['America/Santiago', 'ar_EG.UTF-8'],
  ])('is the same on the phone as on a server in %s with the locale %s', (TZ, LC_ALL) => {
    const journals = fc.sample(anyJournal, { ...SEEDED, numRuns: 5 }).map(({ input }) => input);

    const onServer = execFileSync(
      process.execPath,
      ['--import', 'tsx', require.resolve('./test/printFingerprints.ts')],
      { input: JSON.stringify(journals), env: { ...process.env, TZ, LC_ALL }, encoding: 'utf8' },
    );

    expect(JSON.parse(onServer)).toEqual(journals.map(fingerprintFor));
  });
});
