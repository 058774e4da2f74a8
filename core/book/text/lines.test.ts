import { widthOf } from './characters';
import { breakLines, tidyText } from './lines';
import { STYLES } from './styles';

/** Breaks `text` at the width of `sample`. */
const broken = (text, sample) =>
  breakLines(text, STYLES.body, widthOf(sample, STYLES.body) + 0.1).map((line) => line.text);

describe('breaking lines', () => {
  it('breaks after a hyphen', () => {
    expect(broken('great-grandmother', 'grandmother')).toEqual(['great-', 'grandmother']);
  });

  it('parts a short last word from the one before it rather than break either', () => {
    expect(broken('Meeting Grandmother Jo', 'Grandmother')).toEqual([
      'Meeting',
      'Grandmother',
      'Jo',
    ]);
  });

  it('keeps French punctuation with its word', () => {
    expect(broken('Tu es là ! Enfin arrivée', 'Tu es là')).toContain('là !');
  });

  it('never starts a line with a Chinese comma', () => {
    expect(broken('我们爱你，小宝宝', '我们爱你')[0]).toBe('我们爱');
  });

  it.each([
    ['Thai', ['วันนี้ลูกยิ้ม', 'ให้แม่เป็น', 'ครั้งแรก']],
    ['Lao', ['ມື້ນີ້ລູກຍິ້ມ', 'ໃຫ້ແມ່']],
    ['Khmer', ['ក្នុងគ្រួសារ', 'របស់យើង']],
    ['Tibetan', ['བཀྲ་ཤིས་བདེ་', 'ལེགས་སོ།']],
    ['Amharic', ['ለመጀመሪያ፡ጊዜ፡', 'እንወድሻለን']],
  ])('breaks %s between words, though it has no spaces', (_, lines) => {
    expect(broken(lines.join(''), `${lines[0]}i`)).toEqual(lines);
  });

  it.each([
    ['Thai', ['มองดูหน้า', 'ต่างบ้าน']],
    ['Burmese', ['ချစ်သမီး', 'လေး']],
  ])('breaks a long %s phrase between syllables', (_, lines) => {
    expect(broken(lines.join(''), `${lines[0]}m`)).toEqual(lines);
  });

  it('never splits an emoji from its skin tone', () => {
    expect(broken('👶🏽👶🏽👶🏽', '👶🏽')).toEqual(['👶🏽', '👶🏽', '👶🏽']);
  });

  it('never leaves a short last word alone on its line', () => {
    expect(broken('the birds woke up.', 'the birds woke')).toEqual(['the birds', 'woke up.']);
  });

  it('takes each paragraph’s direction from its first letter', () => {
    const lines = breakLines('12 שלום Zoë\nZoë שלום', STYLES.body, 400);

    expect(lines.map(({ rightToLeft }) => rightToLeft)).toEqual([true, false]);
  });
});

describe('tidying text', () => {
  it('keeps paragraphs but not runs of blank lines or spaces', () => {
    expect(tidyText('\n One\t two \r\n\r\n \r\n\r\nThree\nFour\n\n')).toBe(
      'One two\n\nThree\nFour',
    );
  });
});
