import { plusMonths } from '../calendar/days';
import { describePlant, drawPlant } from './drawPlant';
import * as ornaments from './ornaments';
import { plantOn } from './plantOn';
import { PLANTS } from './plants';
import { journalsFor } from './test/journals';

const birthDate = '2026-03-14';
const atMonth = (months) => plusMonths(birthDate, months);
const plantAt = (months, fields = {}) =>
  plantOn(journalsFor({ birthDate, ...fields })[0], atMonth(months));

const PLUMLET_FILL = /#887CBC/g;

describe('a child’s tree', () => {
  it('begins as the tree that the book prints', () => {
    expect(drawPlant(plantAt(0))).toBe(PLANTS.fruit);
  });

  it('has other ornaments every three months, to the third birthday', () => {
    const looks = Array.from({ length: 13 }, (_, quarter) => {
      const drawing = drawPlant(plantAt(quarter * 3));
      return Object.values(ornaments)
        .filter((ornament) => drawing.includes(ornament))
        .join();
    });

    expect(new Set(looks).size).toBe(13);
  });

  it('stays as it was on the third birthday', () => {
    expect(drawPlant(plantAt(120))).toBe(drawPlant(plantAt(36)));
  });

  it('is the newborn’s where the birth date is still tomorrow', () => {
    const [journal] = journalsFor({ birthDate });

    expect(drawPlant(plantOn(journal, '2026-03-13'))).toBe(PLANTS.fruit);
  });

  it('tells a screen reader what is new', () => {
    expect(describePlant(plantAt(20))).toBe('A plum tree bearing fruit, with a swing');
  });
});

describe('a resting child’s tree', () => {
  const resting = { restingSince: atMonth(20) };

  it('changes no more', () => {
    expect(drawPlant(plantAt(36, resting))).toBe(drawPlant(plantAt(20, resting)));
  });

  it('has no empty swing', () => {
    expect(drawPlant(plantAt(20, resting))).not.toContain(ornaments.SWING);
  });
});

describe('a shared tree', () => {
  it.each([2, 3, 7])('has a plumlet for each of %i children', (count) => {
    const twins = Array(count - 1).fill({ birthDate });

    expect(drawPlant(plantAt(1, { twins })).match(PLUMLET_FILL)).toHaveLength(count);
  });

  it('goes on unchanged when one twin rests', () => {
    const withOneResting = plantAt(20, { twins: [{ birthDate, restingSince: atMonth(1) }] });

    expect(withOneResting).toEqual(plantAt(20, { twins: [{ birthDate }] }));
  });

  it('keeps a blossom for a twin who rested before the birth', () => {
    const { tree } = plantAt(0, { twins: [{ restingSince: atMonth(-5) }] });

    expect(tree).toMatchObject({ plumlets: 1, blossoms: 1 });
  });
});
