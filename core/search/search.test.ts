import fc from 'fast-check';

import { SEEDED } from '../test/builders';
import { excerptOf } from './excerpt';
import { fold, holdsAll, termsOf } from './fold';

const marked = (text, query) =>
  excerptOf(text, termsOf(query))
    ?.map((part) => (part.isMatch ? `[${part.text}]` : part.text))
    .join('');

describe('folding', () => {
  it.each([
    ['Zoë', 'zoe'],
    ['Zoe\u0308', 'ZOË'],
    ['Straße', 'STRASSE'],
    ['Søren', 'soren'],
    ['İpek ılık', 'ipek ILIK'],
    ['Łódź', 'lodz'],
    ['didn’t', "didn't"],
    ['ΝΊΚΟΣ', 'νικος'],
    ['Алёна', 'алена'],
    ['ＢＡＢＹ', 'baby'],
    ['❤️', '❤'],
    ['جمـــيل', 'جميل'],
    ['جَمِيلٌ', 'جميل'],
    ['هٰذا', 'هذا'],
    ['علي', 'علی'],
    ['ليلى', 'لیلی'],
    ['كتاب', 'کتاب'],
    ['فاطمة', 'فاطمه'],
    ['أحمد', 'احمد'],
    ['بچه\u200cها', 'بچهها'],
    ['٣ ۹', '3 9'],
    ['ミルク', 'みるく'],
    ['ﾐﾙｸ', 'みるく'],
    ['ﾊﾟﾊﾟ', 'ぱぱ'],
  ])('takes %s for %s', (written, typed) => {
    expect(fold(written)).toBe(fold(typed));
  });

  it.each([...`'’‘‛ʼʻ´′＇\``])('drops the apostrophe %s', (apostrophe) => {
    expect(fold(`Nana${apostrophe}s`)).toBe('nanas');
  });

  it.each([...'-‐‑‒–—−－\u00ad'])('drops the hyphen %s', (hyphen) => {
    expect(fold(`peek${hyphen}a${hyphen}boo`)).toBe('peekaboo');
  });

  it.each([
    ['दिन', 'दान'],
    ['パパ', 'ばば'],
  ])('tells %s from %s, which is another word', (one, other) => {
    expect(fold(one)).not.toBe(fold(other));
  });
});

describe('an excerpt', () => {
  it.each([
    ['Zoë met ZOE', 'zoe', '[Zoë] met [ZOE]'],
    ['Zoe\u0308 laughed', 'zoe', '[Zoe\u0308] laughed'],
    ['Große Füße im Bad', 'bad fusse', 'Große [Füße] im [Bad]'],
    ['👶🏽 亲爱的宝宝', '宝宝', '👶🏽 亲爱的[宝宝]'],
    ['우리 아기 첫 목욕', '목욕', '우리 아기 첫 [목욕]'],
    ['At Nana’s house', 'nanas', 'At [Nana’s] house'],
    ['At Nana’s house', 'nana', 'At [Nana]’s house'],
    ['Both nanas came', "nana's", 'Both [nanas] came'],
    ['A peek-a-boo game', 'peekaboo', 'A [peek-a-boo] game'],
    ['A peekaboo game', 'peek-a-boo', 'A [peekaboo] game'],
    ['A peek a boo game', 'peek-a-boo', 'A [peek a boo] game'],
    ['يوم جمـــيل', 'جميل', 'يوم [جمـــيل]'],
    ['مع علي', 'علی', 'مع [علي]'],
    ['朝のミルクです', 'みるく', '朝の[ミルク]です'],
    ['ﾊﾟﾊﾟと', 'ぱぱ', '[ﾊﾟﾊﾟ]と'],
    ['one\n\ntwo', 'two', 'one [two]'],
  ])('of “%s” marks “%s” as it was written', (text, query, expected) => {
    expect(marked(text, query)).toBe(expected);
  });

  it('begins on a whole word just before a match deep in a letter', () => {
    const letter = `${'Nothing much happened today. '.repeat(500)}Then a heron landed.`;

    expect(marked(letter, 'heron')).toBe('…happened today. Then a [heron] landed.');
  });

  it('is the same however deep in a letter its match lies', () => {
    const excerpts = Array.from({ length: 800 }, (_, depth) =>
      marked(`${'z'.repeat(depth)} Nothing much happened today. Then a heron landed.`, 'heron'),
    );

    expect(new Set(excerpts)).toEqual(new Set(['…happened today. Then a [heron] landed.']));
  });

  it('exists exactly when the folded text holds the term', () => {
    const text = fc.string({ unit: fc.constantFrom(...'aeëßSİıςΣ’´-ミ宝각👶 \u0301') });

    fc.assert(
      fc.property(text, text, (written, typed) => {
        const terms = termsOf(typed);
        const isFound = terms.some((term) => holdsAll(fold(written), [term]));
        expect(excerptOf(written, terms) !== null).toBe(isFound);
      }),
      SEEDED,
    );
  });
});
