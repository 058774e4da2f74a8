import { firstStillAt, pickedClip, type PickedClip } from '@plumlet/core/photos/pickedPhoto';

import { blankTags } from '../../src/services/clips/blankTags';
import type { ClipSource } from '../../src/services/device/ClipView';
import { saveJpegs } from '../../src/services/device/jpegs';

const fetchClip = async ({ uri, headers }: ClipSource) => (await fetch(uri, { headers })).blob();

/** A video element sends no headers, so the whole clip is fetched first. */
export const playableUri = async (source: ClipSource) =>
  source.headers ? URL.createObjectURL(await fetchClip(source)) : source.uri;

function openFile(bytes: Uint8Array) {
  return {
    size: bytes.length,
    read: (start: number, end: number) => bytes.slice(start, end),
    write: (start: number, piece: Uint8Array) => bytes.set(piece, start),
  };
}

/** Null for a file that the browser can't play. */
function videoAt(uri: string, atMs: number): Promise<HTMLVideoElement | null> {
  const video = Object.assign(document.createElement('video'), { src: uri, muted: true });
  return new Promise((resolve) => {
    video.onloadeddata = () => (video.currentTime = atMs / 1000);
    video.onseeked = () => resolve(video);
    video.onerror = () => resolve(null);
  });
}

export async function describeClip(file: File) {
  const uri = URL.createObjectURL(file);
  const { videoWidth = 0, videoHeight = 0, duration = 0 } = (await videoAt(uri, 0)) ?? {};
  // Its library would be a fifth of the preview's first bundle.
  const { readClipDate } = await import('@plumlet/core/clips/clipDate');
  const takenAt = await readClipDate(openFile(new Uint8Array(await file.arrayBuffer())));
  const size = { width: videoWidth, height: videoHeight, fileSize: file.size };
  return pickedClip({ uri, ...size, fileName: file.name, duration: duration * 1000 }, takenAt);
}

export async function stillOf(source: ClipSource, atMs: number) {
  const video = await videoAt(await playableUri(source), atMs);
  if (!video) return null;
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return saveJpegs(URL.createObjectURL(await canvas.convertToBlob()));
}

export async function prepareClip(pickedUri: string, clip: PickedClip) {
  const bytes = new Uint8Array(await (await fetchClip({ uri: pickedUri })).arrayBuffer());
  if (!blankTags(openFile(bytes))) return null;
  const uri = URL.createObjectURL(new Blob([bytes], { type: 'video/mp4' }));
  const still = await stillOf({ uri }, firstStillAt(clip));
  return still && { ...still, clip: { uri, durationMs: clip.durationMs } };
}
