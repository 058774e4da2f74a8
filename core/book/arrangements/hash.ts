const BUCKETS = 101;

/** From 0 to 1. It varies the pages as a random number would, but is the same on every run. */
export const hashOf = (id: string) =>
  [...id].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % BUCKETS, 0) / BUCKETS;
