import sharp from 'sharp';

import { tap } from './preview';

const SKIES = ['#CFE8F5', '#F8D9C4', '#DCD6F0', '#FFF4D1', '#FFD6E8'];

/** A tall picture with the sun at its top left, which shows whether it is upright and unmirrored. */
const meadow = (sky) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
    <rect width="600" height="800" fill="${sky}" />
    <circle cx="150" cy="240" r="80" fill="#FFC211" />
    <ellipse cx="360" cy="800" rx="560" ry="260" fill="#B4C14B" />
    <rect x="385" y="430" width="30" height="160" rx="15" fill="#8A6350" />
    <circle cx="400" cy="390" r="100" fill="#6FA058" />
  </svg>`;

/** How a camera that writes each EXIF orientation turns the stored pixels, in degrees. */
const STORED_TURN = { 1: 0, 3: 180, 6: 270, 8: 90 };

let drawn = 0;

/** A camera's file. `taken` is its EXIF date, such as `2026:03:23 18:05:00`. */
export async function aCameraFile({ taken, orientation = 1 } = {}) {
  const number = ++drawn;
  const buffer = await sharp(Buffer.from(meadow(SKIES[number % SKIES.length])))
    .rotate(STORED_TURN[orientation])
    .withMetadata({ orientation })
    .withExifMerge({ IFD2: taken ? { DateTimeOriginal: taken } : {} })
    .jpeg()
    .toBuffer();
  return { name: `IMG_${4000 + number}.jpg`, mimeType: 'image/jpeg', buffer };
}

export const exifDate = (day, time) => `${day.replaceAll('-', ':')} ${time}:00`;

export async function choosePhotos(page, files) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose photos');
  await (await chooser).setFiles(await Promise.all(files));
}

/** Whether an image on the page shows the drawn meadow the right way round. */
export const isUpright = (image) =>
  image.evaluate(async (element) => {
    await element.decode();
    const canvas = new OffscreenCanvas(60, 80).getContext('2d');
    canvas.drawImage(element, 0, 0, 60, 80);
    const [red, , blue] = canvas.getImageData(15, 24, 1, 1).data;
    return element.naturalHeight > element.naturalWidth && red > 240 && blue < 50;
  });
