import { create } from 'qrcode';

/** Black, which a press lays down more sharply than a mixed ink. */
export const CODE_COLOR = '#000000';

/** A QR code's dark squares as an SVG path, in a square of `size` units. */
export function qrOutline(url: string): { size: number; path: string } {
  const { size, data } = create(url, { errorCorrectionLevel: 'M' }).modules;
  const rows = Array.from({ length: size }, (_, row) =>
    data.subarray(row * size, (row + 1) * size),
  );
  const bars = rows.flatMap((squares, row) =>
    [...squares.join('').matchAll(/1+/g)].map(
      ({ 0: { length }, index }) => `M${index} ${row}h${length}v1h-${length}z`,
    ),
  );
  return { size, path: bars.join('') };
}
