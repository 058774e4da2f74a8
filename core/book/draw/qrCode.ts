import { create } from 'qrcode';

/** Black, which a press lays down more sharply than a mixed ink. */
export const CODE_COLOR = '#000000';

/** A QR code's dark squares as an SVG path, in a square of `size` units. */
export function qrOutline(url: string): { size: number; path: string } {
  const { size, data } = create(url, { errorCorrectionLevel: 'M' }).modules;
  const lines = Array.from({ length: size }, (_, y) => data.subarray(y * size, (y + 1) * size));
  const bars = lines.flatMap((squares, y) =>
    [...squares.join('').matchAll(/1+/g)].map(
      ({ 0: { length }, index }) => `M${index} ${y}h${length}v1h-${length}z`,
    ),
  );
  return { size, path: bars.join('') };
}
