import { checkVolume } from './checkVolume';
import { aBookMemory, aJournal, aPhoto } from './test/journals';
import { volumeOf } from './test/reading';
import { WORDS_BY_SCRIPT } from './test/scripts';

const checkOf = (fields, draft = {}) =>
  checkVolume(volumeOf(aJournal([aBookMemory(fields)], { draft })));

describe('the check before ordering', () => {
  it('names a tiny photo and its page', () => {
    const photo = aPhoto({ width: 100, height: 68 });

    expect(checkOf({ photos: [photo] }).softPhotos).toMatchObject([{ page: 2, photoId: photo.id }]);
  });

  it('passes a small photo in the frame that the layout gave it', () => {
    expect(checkOf({ photos: [aPhoto({ width: 640, height: 480 })] }).softPhotos).toEqual([]);
  });

  it('names a small photo that the parent gave a whole page', () => {
    const photo = aPhoto({ width: 640, height: 480 });

    expect(checkOf({ photos: [photo] }, { fullPagePhotoIds: [photo.id] }).softPhotos).toHaveLength(
      1,
    );
  });

  it('names characters that can’t print, with their page', () => {
    expect(checkOf({ text: 'Hello 𓀀𓀁𓀀' }).unprintable).toEqual([
      { page: 2, characters: ['𓀀', '𓀁'] },
    ]);
  });

  it('looks at the cover too', () => {
    expect(checkOf({}, { title: '𓀀' }).unprintable[0]).toEqual({
      page: 'cover',
      characters: ['𓀀'],
    });
  });

  it.each([
    'Zoe\u0308, Łucja, Tiếng Việt',
    'Καλημέρα, Таня',
    '👶🏽 ❤️ 👩🏿‍🍼 🇩🇪 1️⃣ 🏴󠁧󠁢󠁷󠁬󠁳󠁿',
    '亲爱的寶寶、赤ちゃん 아가야',
    'حبيبتي שלום बिटिया',
    'pasted\u200E\u00AD\uFEFF\ttext\uFFFC\r\n5\u202Fkg',
    Object.values(WORDS_BY_SCRIPT).join(' '),
  ])('finds nothing wrong with %s', (text) => {
    expect(checkOf({ title: text, text }).unprintable).toEqual([]);
  });

  it('counts the ruled pages that were added', () => {
    expect(checkOf({}).ruledPages).toBe(21);
  });
});
