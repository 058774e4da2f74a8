import type { Instant } from '@plumlet/core/calendar/days';
import { firstStillAt, type PickedClip } from '@plumlet/core/photos/pickedPhoto';
import { File, FileMode } from 'expo-file-system';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import { blankTags } from '../clips/blankTags';
import type { OpenFile } from '../clips/mp4Boxes';
import type { ClipSource } from './ClipView';
import { saveJpegs, type PreparedPhoto } from './jpegs';

const LONGEST_LOAD_MS = 30_000;

async function withOpen<Result>(file: File, mode: FileMode, work: (open: OpenFile) => Result) {
  const handle = file.open(mode);
  try {
    return await work({
      size: file.size,
      read(start, end) {
        handle.offset = start;
        return handle.readBytes(end - start);
      },
      write(start, bytes) {
        handle.offset = start;
        handle.writeBytes(bytes);
      },
    });
  } finally {
    handle.close();
  }
}

export async function captureDateOf(uri: string): Promise<Instant | null> {
  // Its library is large, and most launches never need it.
  const { readClipDate } = await import('@plumlet/core/clips/clipDate');
  return withOpen(new File(uri), FileMode.ReadOnly, readClipDate);
}

/** Copies a picked clip without its tags, and makes its still. Null if it can't be played. */
export async function prepareClip(uri: string, clip: PickedClip): Promise<PreparedPhoto | null> {
  const copy = new File(`${uri}.mp4`);
  let still = null;
  try {
    await new File(uri).copy(copy, { overwrite: true });
    const isWhole = await withOpen(copy, FileMode.ReadWrite, blankTags);
    if (isWhole) still = await stillOf({ uri: copy.uri }, firstStillAt(clip));
    return still && { ...still, clip: { uri: copy.uri, durationMs: clip.durationMs } };
  } finally {
    if (!still && copy.exists) copy.delete();
  }
}

export async function stillOf(source: ClipSource, atMs: number): Promise<PreparedPhoto | null> {
  const player = createVideoPlayer(source);
  const [frame] = await untilLoaded(player)
    .then(() => player.generateThumbnailsAsync([atMs / 1000]))
    .catch(() => [])
    .finally(() => player.release());
  return frame ? saveJpegs(frame).finally(() => frame.release()) : null;
}

/** iOS gives no frame until the player has its item. */
function untilLoaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, LONGEST_LOAD_MS);
    player.addListener('statusChange', ({ status }) => {
      if (status !== 'readyToPlay' && status !== 'error') return;
      clearTimeout(timer);
      resolve();
    });
  });
}
