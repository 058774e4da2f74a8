import { Asset } from 'expo-asset';

import type { Printer } from '../../src/services/device/printer';
import { FONT_FILES } from '../../src/styles/typography';
import { sharing } from './sharing';

async function dataUriOf(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  const reader = new FileReader();
  return new Promise((resolve) => {
    reader.onload = () => resolve(reader.result as string);
    reader.readAsDataURL(blob);
  });
}

/** Prints from a hidden frame. A page can't make a PDF, so sharing saves the HTML itself. */
export const printer: Printer = {
  async inlinePhoto(uri, width) {
    const blob = await (await fetch(uri)).blob();
    const image = await createImageBitmap(blob, { resizeWidth: width, resizeQuality: 'high' });
    const canvas = Object.assign(document.createElement('canvas'), { width, height: image.height });
    canvas.getContext('2d')?.drawImage(image, 0, 0);
    return canvas.toDataURL('image/jpeg', 0.75);
  },
  inlineFont: (name) =>
    dataUriOf(Asset.fromModule(FONT_FILES[name as keyof typeof FONT_FILES]).uri),
  async print(html) {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
    frame.onload = () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    };
    document.body.append(frame);
  },
  share: (html, name) =>
    sharing.share({
      uri: URL.createObjectURL(new Blob([html], { type: 'text/html' })),
      name: name.replace(/pdf$/, 'html'),
      contentType: 'text/html',
    }),
};
