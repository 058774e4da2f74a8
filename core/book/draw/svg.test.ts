import sharp from 'sharp';

import { aBookMemory, aJournal, aPhoto } from '../test/journals';
import { memoryPagesOf } from '../test/reading';
import { canvasSvg } from './svg';

const pageWith = (fields, draft = {}) =>
  memoryPagesOf(aJournal([aBookMemory(fields)], { draft })).at(-1);
const NO_PHOTOS = { photoUri: () => null };

describe('a page as SVG', () => {
  it('holds markup in a title as plain text, with no entities for the phone to decode', () => {
    expect(canvasSvg(pageWith({ title: '<b>&"' }), NO_PHOTOS)).toContain('<![CDATA[<b>&"]]>');
  });

  it('keeps a photo’s address inside its attribute', () => {
    const svg = canvasSvg(pageWith({ photos: [aPhoto()] }), {
      photoUri: () => 'file:///a "b".jpg',
    });

    expect(svg).toContain('href="file:///a%20%22b%22.jpg"');
  });

  it('hands a line of Arabic to the phone’s own text layout', () => {
    const svg = canvasSvg(pageWith({ text: 'حبيبتي' }), NO_PHOTOS);

    expect(svg.match(/<text[^>]*inline-size.*?<\/text>/g)).toEqual([
      expect.stringContaining('حبيبتي'),
    ]);
  });

  it('shows only the chosen part of a photo', async () => {
    const photo = aPhoto({ width: 4000, height: 3000 });
    const draft = { fullPagePhotoIds: [photo.id], crops: [{ id: photo.id, x: 1, y: 0.5 }] };
    const blackWithWhiteLeftEdge = await sharp({
      create: { width: 320, height: 300, channels: 3, background: 'black' },
    })
      .extend({ left: 80, background: 'white' })
      .png()
      .toBuffer();
    const photoUri = () => `data:image/png;base64,${blackWithWhiteLeftEdge.toString('base64')}`;

    const svg = canvasSvg(pageWith({ photos: [photo] }, draft), { photoUri });

    const { channels } = await sharp(Buffer.from(svg)).stats();
    expect(channels[0].max).toBe(0);
  });
});
