import { runsOf } from './runs';

const runsFor = (text, { rightToLeft = false, japanese = false } = {}) =>
  runsOf({ text, face: 'text', rightToLeft }, japanese);

const leftToRight = (text) => runsFor(text, { rightToLeft: true }).map((run) => run.text);

describe('the runs of a line', () => {
  it('go from the right in Hebrew, with numbers the right way round', () => {
    expect(leftToRight('בת 12 ימים')).toEqual(['ימים', ' ', '12', ' ', 'בת']);
  });

  it('mirror brackets among right-to-left words', () => {
    expect(leftToRight('(שלום)!')).toEqual(['!(', 'שלום', ')']);
  });

  it('turn Arabic digits round, since shaping will turn them back', () => {
    expect(leftToRight('١٢')).toEqual(['٢١']);
  });

  it('keep the joiner that a Persian word is spelt with', () => {
    expect(leftToRight('می\u200Cخندی')).toEqual(['می\u200Cخندی']);
  });

  it('use Japanese letterforms on a Japanese page', () => {
    expect(runsFor('直', { japanese: true })[0].font).toContain('NotoSerifJP_400Regular');
  });

  it('use Chinese letterforms on any other page', () => {
    expect(runsFor('直')[0].font).toContain('NotoSerifSC_400Regular');
  });

  it('keep an accent in the font of its letter', () => {
    expect(runsFor('ɔ\u0303')).toHaveLength(1);
  });

  it('are refused for a character that no font has', () => {
    expect(() => runsFor('a𓀀')).toThrow('None of the fonts');
  });
});
