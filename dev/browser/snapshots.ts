import html2canvas from 'html2canvas';

import type { Snapshots } from '../../src/services/device/snapshots';
import { sharing } from './sharing';

/** html2canvas knows no `object-fit`, but it does crop a background. */
function drawAsBackground(image: HTMLImageElement) {
  const background = image.ownerDocument.createElement('div');
  const position = image.style.objectPosition.replace(/left|top/g, '');
  background.style.cssText = `position: absolute; inset: 0; background: url("${image.src}") ${position} / cover`;
  image.replaceWith(background);
}

export const snapshots: Snapshots = {
  async share(view, name) {
    const canvas = await html2canvas(view as unknown as HTMLElement, {
      logging: false,
      onclone(page, copy) {
        // A phone draws the view alone, whatever scales or clips it on screen.
        page.body.replaceChildren(copy);
        page.body.style.overflow = 'visible';
        copy.querySelectorAll('img').forEach(drawAsBackground);
      },
    });
    const contentType = 'image/jpeg';
    await sharing.share({ uri: canvas.toDataURL(contentType, 0.9), name, contentType });
  },
};
