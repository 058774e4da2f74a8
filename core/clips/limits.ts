export const MAX_CLIP_SECONDS = 60;
/** A camera that is told to stop at the limit runs a few frames over. */
export const MAX_CLIP_MS = (MAX_CLIP_SECONDS + 1) * 1000;

export const MAX_CLIP_MEGABYTES = 500;
export const MAX_CLIP_BYTES = MAX_CLIP_MEGABYTES * 1024 * 1024;
