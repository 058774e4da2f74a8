import type { Volume } from '@plumlet/core/book/types';

export interface PhotoFiles {
  photoPath: (photoId: string) => string;
  /** Where a photo's crops are cached. It is made when needed, and can be deleted at any time. */
  cropFolder: (photoId: string) => string;
}

/** In sheets: the pages and the cover. */
export interface PressProgress {
  done: number;
  total: number;
}

export interface PressRun extends PhotoFiles {
  volume: Volume;
  interiorPath: string;
  coverPath: string;
  onProgress?: (progress: PressProgress) => void;
  signal?: AbortSignal;
}

/** A run as plain data, which can be sent to another process. */
export interface PressOrder extends Pick<PressRun, 'volume' | 'interiorPath' | 'coverPath'> {
  photoPaths: Record<string, string>;
  cropFolders: Record<string, string>;
}

export type PressMessage = { progress: PressProgress } | { failure: string } | 'finished';
