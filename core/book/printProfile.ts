export const POINTS_PER_INCH = 72;

const inches = (count: number) => count * POINTS_PER_INCH;

/** An 8.5 in square hardcover, in points. */
export const PRINT = {
  pageSize: inches(8.5),
  bleed: inches(0.125),
  safeMargin: inches(0.5),
  minPages: 24,
  maxPages: 300,
  pixelsPerInch: 300,
  softBelowPixelsPerInch: 150,
  board: { width: inches(8.625), height: inches(8.75) },
  coverWrap: inches(0.75),
  spineTextAbovePages: 80,
  /** Added to the safe margin at the gutter. */
  gutters: [
    { upToPages: 60, width: 0 },
    { upToPages: 150, width: inches(0.125) },
    { upToPages: 300, width: inches(0.5) },
  ],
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
};

function widthFor(steps: typeof PRINT.spines, pageCount: number): number {
  const step = steps.find(({ upToPages }) => pageCount <= upToPages);
  if (!step) throw new RangeError(`A volume holds up to ${PRINT.maxPages} pages`);
  return step.width;
}

export const gutterFor = (pageCount: number) => widthFor(PRINT.gutters, pageCount);

export const spineFor = (pageCount: number) => widthFor(PRINT.spines, pageCount);
