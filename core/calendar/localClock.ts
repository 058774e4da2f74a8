/** How many minutes a clock is ahead of UTC at a moment. */
export type UtcOffset = (date: Date) => number;

export const engineOffset: UtcOffset = (date) => -date.getTimezoneOffset();

let currentOffset = engineOffset;

/** The offset of this device's clock, which all of `days.ts` goes by. */
export const localOffset: UtcOffset = (date) => Math.round(currentOffset(date));

/** For an entry point whose JavaScript engine doesn't notice a change of time zone. */
export function setLocalOffset(offset: UtcOffset) {
  currentOffset = offset;
}
