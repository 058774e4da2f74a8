import { randomUUID } from 'node:crypto';

import { aCareEntry, aCycleDay, aMemory } from '../test/builders';
import { fieldsOf } from './fields';
import { mergeEdit } from './mergeEdit';

const at = (time) => `2026-03-23T${time}:00+01:00`;
const aNap = (fields) =>
  aCareEntry({ kind: 'nap', feedType: null, ml: null, start: at('12:00'), ...fields });

const [a, b, c] = [1, 2, 3].map(() => ({ id: randomUUID(), width: 4, height: 3 }));
const withPhotos = (...photos) => ({ photos, mediaIds: photos.map(({ id }) => id) });

function withRecording() {
  const id = randomUUID();
  return { recording: { id, durationMs: 900, waveform: [] }, mediaIds: [id] };
}

describe.each(['first', 'second'])('when the later of two edits arrives %s', (order) => {
  function merged(kind, base, earlier, later) {
    const [stored, arriving] = order === 'first' ? [later, earlier] : [earlier, later];
    const [current, data] = [stored, arriving].map((fields) => fields && { ...base, ...fields });
    const isUntouched = (key) =>
      current !== null && fieldsOf(kind, current).get(key) === fieldsOf(kind, base).get(key);
    const isLater = (key) => order === 'second' || isUntouched(key);
    return mergeEdit(kind, current, { base: fieldsOf(kind, base), data, isLater });
  }

  it('takes the later value of a field that both changed', () => {
    expect(merged('careEntry', aCareEntry(), { ml: 60 }, { ml: 90 }).ml).toBe(90);
  });

  it('keeps a field empty that one of them emptied', () => {
    const entry = aCareEntry({ note: 'Fussy' });

    expect(merged('careEntry', entry, { note: '' }, { ml: 90 }).note).toBe('');
  });

  describe('of a clip', () => {
    const clip = { id: randomUUID(), durationMs: 4_000 };
    const memory = aMemory(withPhotos({ ...a, clip }));
    const withStill = (still, fields) => withPhotos({ ...still, clip, ...fields });

    it('keeps only the later of two new stills', () => {
      expect(merged('memory', memory, withStill(b), withStill(c))).toMatchObject(withStill(c));
    });

    it('keeps a new still beside a later caption', () => {
      const caption = 'Three steps';

      const result = merged('memory', memory, withStill(b), withStill(a, { caption }));

      expect(result).toMatchObject(withStill(b, { caption }));
    });

    it('keeps a caption beside a later still', () => {
      const caption = 'Three steps';

      const result = merged('memory', memory, withStill(a, { caption }), withStill(b));

      expect(result).toMatchObject(withStill(b, { caption }));
    });

    it('keeps a new still beside a photo that the other added', () => {
      const result = merged('memory', memory, withStill(b), withPhotos({ ...a, clip }, c));

      expect(result.photos).toEqual(expect.arrayContaining([{ ...b, clip }, c]));
      expect([...result.mediaIds].sort()).toEqual([b.id, c.id].sort());
    });

    it('leaves no still behind when the later one removed the clip', () => {
      expect(merged('memory', memory, withStill(b), withPhotos())).toMatchObject(withPhotos());
    });

    it('keeps a clip that got a new still after the other removed it', () => {
      expect(merged('memory', memory, withPhotos(), withStill(b))).toMatchObject(withStill(b));
    });
  });

  it('merges a list of choices item by item', () => {
    const day = aCycleDay({ symptoms: ['Cramps', 'Tired'] });

    const { symptoms } = merged(
      'cycleDay',
      day,
      { symptoms: ['Tired'] },
      { symptoms: ['Cramps', 'Tired', 'Headache'] },
    );

    expect(symptoms).toEqual(['Tired', 'Headache']);
  });

  it('keeps one’s order of photos with a photo that the other added', () => {
    const memory = aMemory(withPhotos(a, b));

    expect(merged('memory', memory, withPhotos(b, a), withPhotos(a, b, c))).toMatchObject(
      withPhotos(b, a, c),
    );
  });

  it('keeps captions that were given to different photos', () => {
    const [first, second] = [
      { ...a, caption: 'Before' },
      { ...b, caption: 'After' },
    ];

    const { photos } = merged(
      'memory',
      aMemory(withPhotos(a, b)),
      withPhotos(first, b),
      withPhotos(a, second),
    );

    expect(photos).toEqual([first, second]);
  });

  it('doesn’t put back a removed photo for the sake of its caption', () => {
    const captioned = withPhotos({ ...a, caption: 'Before' }, b);

    expect(merged('memory', aMemory(withPhotos(a, b)), withPhotos(b), captioned)).toMatchObject(
      withPhotos(b),
    );
  });

  it('lists only the later of two recordings', () => {
    const later = withRecording();

    expect(merged('memory', aMemory(), withRecording(), later)).toMatchObject(later);
  });

  it('keeps the earlier of two stops, by the true instant', () => {
    const abroad = { end: '2026-03-23T15:00:00+03:00' };

    expect(merged('careEntry', aNap(), abroad, { end: at('14:00') })).toMatchObject(abroad);
  });

  it('keeps a real stop over one that left the length unknown', () => {
    const [real, unknown] = [{ end: at('14:00') }, { end: aNap().start }];

    expect(merged('careEntry', aNap(), real, unknown)).toMatchObject(real);
  });

  it('takes the later of two corrections of an end', () => {
    const nap = aNap({ end: at('13:00') });

    expect(merged('careEntry', nap, { end: at('13:10') }, { end: at('13:20') }).end).toBe(
      at('13:20'),
    );
  });

  it('takes the later edit’s times when together they would end before they start', () => {
    const nap = aNap({ end: at('15:00') });

    const result = merged('careEntry', nap, { end: at('13:00') }, { start: at('14:00') });

    expect(result).toMatchObject({ start: at('14:00'), end: at('15:00') });
  });

  it('leaves no amount on a feed that became a diaper', () => {
    const diaper = { kind: 'diaper', diaper: 'wet', feedType: null, ml: null };

    expect(merged('careEntry', aCareEntry(), diaper, { ml: 90 })).toMatchObject(diaper);
  });

  it('brings a deleted memory back as private for a later edit', () => {
    const result = merged(
      'memory',
      aMemory(),
      { deletedAt: at('12:00') },
      { text: 'Still wanted' },
    );

    expect(result).toMatchObject({ deletedAt: null, private: true });
  });

  it('lets a later deletion stand', () => {
    expect(merged('careEntry', aCareEntry(), { ml: 90 }, null)).toBeNull();
  });
});
