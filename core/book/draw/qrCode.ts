import { create } from 'qrcode';

import type { Drawing } from './art';

/** Black, which a press lays down more sharply than a mixed ink. */
const CODE_COLOR = '#000000';

export function qrDrawing(url: string): Drawing {
  const { modules } = create(url, { errorCorrectionLevel: 'M' });
  let path = '';
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column)) path += `M${column} ${row}h1v1h-1z`;
    }
  }
  return {
    view: { x: 0, y: 0, width: modules.size, height: modules.size },
    markup: `<path d="${path}" fill="${CODE_COLOR}"/>`,
  };
}
