import { somePhotos } from '../book/test/journals';
import { photoRows, PICTURE, pictureLines, pictureText } from './memoryPicture';

const shown = ({ paragraphs }) => paragraphs.join('\n');

describe.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])('a picture of %i upright photos', (count) => {
  const photos = somePhotos(count, { width: 1080, height: 1920 });
  const rows = photoRows(photos);

  it('has them all, in order', () => {
    expect(rows.flatMap(({ tiles }) => tiles.map(({ photo }) => photo))).toEqual(photos);
  });

  it('keeps to its height', () => {
    const height = rows.reduce((total, row) => total + row.height, 0);

    expect(Math.round(height)).toBeLessThanOrEqual(PICTURE.maxPhotosHeight);
  });
});

it('shows a short text whole, with its blank lines', () => {
  expect(shown(pictureText('You laughed.\n\nSo did we.', 0))).toBe('You laughed.\n\nSo did we.');
});

it.each(['You watched the washing. ', '宝宝今天笑了', 'ลูกยิ้มครั้งแรก', 'ضحكت اليوم '])(
  'shows the beginning of a long text, and marks the cut: %s',
  (sentence) => {
    const text = sentence.repeat(2000);

    const words = shown(pictureText(text, 0));

    expect(words.length).toBeGreaterThan(500);
    expect(words).toBe(`${text.slice(0, words.length - 1)}…`);
  },
);

it('never cuts an emoji apart', () => {
  expect(shown(pictureText('👨‍👩‍👧'.repeat(2000), 1)).replaceAll('👨‍👩‍👧', '')).toBe('…');
});

describe('added lines', () => {
  const linesIn = (space, text) => pictureLines([{ space, data: { text } }], []);

  it('are cut when they are long', () => {
    expect(linesIn('shared', 'I held the towel. '.repeat(200))).toMatchObject([{ isCut: true }]);
  });

  it('stay out when they are private', () => {
    expect(linesIn('personal', 'I held the towel.')).toEqual([]);
  });
});
