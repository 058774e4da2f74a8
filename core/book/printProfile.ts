import type { BookFormat } from '../records/bookDraft';
import type { Size } from './geometry';

export const POINTS_PER_INCH = 72;
export const PRINT = { pixelsPerInch: 300, softBelowPixelsPerInch: 150 };

const inches = (count: number) => count * POINTS_PER_INCH;

/** A width for books of up to so many pages, which may grow with each page. */
interface WidthStep {
  upToPages: number;
  width: number;
  perPage?: number;
}

/** A square book that a printer offers, in points. */
export interface Format {
  pageSize: number;
  bleed: number;
  safeMargin: number;
  /** Of the type that a memory's words are set in. */
  bodySize: number;
  minPages: number;
  maxPages: number;
  /** Added to the safe margin at the gutter. */
  gutters: WidthStep[];
  /** The front of the cover, and the back. */
  board: Size;
  /** Trimmed off a softcover, and wrapped round a hardcover's boards. */
  coverBleed: number;
  spines: WidthStep[];
  spineTextAbovePages: number;
}

const EVERY_FORMAT = {
  bleed: inches(0.125),
  safeMargin: inches(0.5),
  maxPages: 300,
  spineTextAbovePages: 80,
  gutters: [
    { upToPages: 60, width: 0 },
    { upToPages: 150, width: inches(0.125) },
    { upToPages: 300, width: inches(0.5) },
  ],
};

export const FORMATS: Record<BookFormat, Format> = {
  hardcover: {
    ...EVERY_FORMAT,
    pageSize: inches(8.5),
    bodySize: 12,
    minPages: 24,
    board: { width: inches(8.625), height: inches(8.75) },
    coverBleed: inches(0.75),
    spines: [
      { upToPages: 84, width: inches(0.25) },
      { upToPages: 140, width: inches(0.5) },
      { upToPages: 168, width: inches(0.625) },
      { upToPages: 194, width: inches(0.688) },
      { upToPages: 222, width: inches(0.75) },
      { upToPages: 250, width: inches(0.813) },
      { upToPages: 278, width: inches(0.875) },
      { upToPages: 300, width: inches(0.938) },
    ],
  },
  softcover: {
    ...EVERY_FORMAT,
    pageSize: inches(7.5),
    bodySize: 11,
    minPages: 32,
    board: { width: inches(7.5), height: inches(7.5) },
    coverBleed: inches(0.125),
    spines: [{ upToPages: 300, width: inches(0.06), perPage: inches(1 / 444) }],
  },
};

function widthFor(steps: WidthStep[], pageCount: number): number {
  const step = steps.find(({ upToPages }) => pageCount <= upToPages);
  if (!step) throw new RangeError(`No volume holds ${pageCount} pages`);
  return step.width + (step.perPage ?? 0) * pageCount;
}

export const gutterFor = (format: Format, pageCount: number) => widthFor(format.gutters, pageCount);

export const spineFor = (format: Format, pageCount: number) => widthFor(format.spines, pageCount);
