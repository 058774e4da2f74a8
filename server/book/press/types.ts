import type { Crop, PressVolume } from '@plumlet/core/api/bookPages';

import type { FileSettings } from '../../files/openFiles';

/** Counts the pages and the cover. */
export interface PressProgress {
  done: number;
  total: number;
}

export interface PressRun {
  /** A build that a format 1 server queued has no more than these. */
  volume: Pick<PressVolume, 'title' | 'cover' | 'pages'>;
  /** Where the two PDFs go in the file store. */
  interiorKey: string;
  coverKey: string;
  onProgress?: (progress: PressProgress) => void;
  signal?: AbortSignal;
}

/** Plain data, which can be sent to another process. */
export type PressTask = Pick<PressRun, 'volume' | 'interiorKey' | 'coverKey'> | { crops: Crop[] };

export interface PressRequest {
  task: PressTask;
  fileSettings: FileSettings;
}

export type PressMessage = { progress: PressProgress } | { failure: string } | 'finished';
