/** Names the format of the records that an app reads and writes. An app that sends none has 1. */
export const FORMAT_HEADER = 'plumlet-format';

/** Goes up when an older app would misread what this one stores. */
export const FORMAT = 2;
