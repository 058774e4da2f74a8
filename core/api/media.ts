export const MEDIA_KINDS = ['photo', 'audio', 'video'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const MEDIA_SIZES = ['full', 'thumb'] as const;
export type MediaSize = (typeof MEDIA_SIZES)[number];

export const CONTENT_TYPES: Record<MediaKind, string> = {
  photo: 'image/jpeg',
  audio: 'audio/mp4',
  video: 'video/mp4',
};

/** The content type of an upload that is only the file, with its fields in the query. */
export const BARE_FILE = 'application/octet-stream';

/** A stored photo's longest side, in pixels. */
export const PHOTO_EDGES: Record<MediaSize, number> = { full: 4096, thumb: 800 };

/** For a photo or a recording. `clips/limits.ts` has a clip's. */
export const MAX_UPLOAD_MEGABYTES = 30;
export const MAX_UPLOAD_MEGAPIXELS = 210;
