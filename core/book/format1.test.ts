import { bookInputOf } from './bookInput';
import { fingerprintOf } from './fingerprint';
import { asFormat1 } from './format1';
import { layoutBook } from './layoutBook';
import { FORMAT_1_JOURNALS } from './test/format1Journals';
import { MAKER } from './test/journals';

// The released app's code made these fingerprints from the same records.
it.each([
  ['a cover whose memory moved', '05856d2993f61059'],
  ['a date style from a newer phone', 'f5cb0343d33109fb'],
  ['a garden that rests', '42ac6695543ea417'],
  ['over a year between pregnancies', 'ca987cdba407ac25'],
  ['words for a pregnancy that ended', '8f505e881859e17c'],
])('lays out %s as the released app does', (name, startOfFingerprint) => {
  const input = asFormat1(bookInputOf(FORMAT_1_JOURNALS[name], MAKER));

  expect(fingerprintOf(layoutBook(input)).slice(0, 16)).toBe(startOfFingerprint);
});
