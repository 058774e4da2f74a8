import { stat } from 'node:fs/promises';

import { MAX_CLIP_MS, MAX_CLIP_SECONDS } from '@plumlet/core/clips/limits';
import {
  EncodedPacketSink,
  FilePathSource,
  Input,
  Logging,
  LogLevel,
  MP4,
  Mp4OutputFormat,
  QTFF,
} from 'mediabunny';

import { Refusal } from '../http/refusals';
import { copyTracks, type MeasuredTrack } from './copyTracks';
import { isWholeMp4 } from './isWholeMp4';
import type { PreparedFile } from './PreparedFile';

// A trimmed clip can keep frames beyond its stated end, and the phone goes by what is stated.
const MAX_SECONDS = MAX_CLIP_MS / 1000 + 4;
// These bound the work for a broken index. Slow motion has 240 frames a second.
const MAX_PACKETS = MAX_SECONDS * 500;
const MAX_PACKET_BYTES = 32 * 1024 * 1024;

const MP4_CODECS: unknown[] = new Mp4OutputFormat().getSupportedCodecs();

// It would print what it finds in a parent's file, among the server's own lines.
Logging.level = LogLevel.Silent;

const unsupported = (message: string) => new Refusal(415, 'unsupported_format', message);
const damaged = () => new Refusal(415, 'unreadable', 'This clip is cut off or damaged.');
const tooLong = () =>
  new Refusal(413, 'too_large', `A clip can last up to ${MAX_CLIP_SECONDS} seconds.`);

/** Copies an upload's picture and sound into a file beside it. No tag comes along, so no location. */
export async function prepareClip(upload: string): Promise<PreparedFile> {
  const path = `${upload}.mp4`;
  const trackBytes = await withTracksOf(upload, async (tracks) => {
    await copyTracks(tracks, path);
    return tracks.map(({ bytes }) => bytes);
  });
  // The phone may hold the only other copy, so what is stored is read back first.
  await withTracksOf(path, (tracks) => {
    if (trackBytes.some((bytes, index) => (tracks[index]?.bytes ?? 0) < bytes)) throw damaged();
  });
  return { full: { path, byteLength: (await stat(path)).size } };
}

async function withTracksOf<Result>(path: string, work: (tracks: MeasuredTrack[]) => Result) {
  // A read that fails ahead of its use fails again when it is needed.
  const source = new FilePathSource(path, { handleUnhandledError: () => {} });
  const input = new Input({ source, formats: [MP4, QTFF] });
  try {
    if (!(await input.canRead())) throw unsupported('Send a clip as an MP4 or QuickTime file.');
    if (!(await isWholeMp4(path))) throw damaged();
    const { size } = await stat(path);
    const measured: MeasuredTrack[] = [];
    for (const track of await tracksToKeep(input)) measured.push(await measure(track, size));
    const [picture] = measured;
    if (!picture?.packetCount) throw damaged();
    return await work(measured.filter(({ packetCount }) => packetCount > 0));
  } catch (error) {
    const isFaultOfDisk = (error as NodeJS.ErrnoException).syscall !== undefined;
    throw isFaultOfDisk || error instanceof Refusal ? error : damaged();
  } finally {
    input.dispose();
  }
}

/** The picture, and then the sound if there is any. Phones add other tracks, of motion and faces. */
async function tracksToKeep(input: Input) {
  const filter = async (track: MeasuredTrack['track']) =>
    MP4_CODECS.includes(await track.getCodec());
  const picture = await input.getPrimaryVideoTrack({ filter });
  if (!picture) throw unsupported('This clip has no picture in a format that we can keep.');

  const sound = await input.getPrimaryAudioTrack({ filter });
  if (sound) return [picture, sound];
  const hasOtherSound = (await input.getAudioTracks()).length > 0;
  if (hasOtherSound) throw unsupported('This clip’s sound is in a format that we can’t keep.');
  return [picture];
}

/** Reads only the index. */
async function measure(track: MeasuredTrack['track'], fileBytes: number): Promise<MeasuredTrack> {
  const packets = new EncodedPacketSink(track).packets(undefined, undefined, {
    metadataOnly: true,
  });
  let [packetCount, bytes] = [0, 0];
  for await (const { timestamp, duration, byteLength } of packets) {
    packetCount += 1;
    bytes += byteLength;
    if (timestamp + duration > MAX_SECONDS) throw tooLong();
    if (packetCount > MAX_PACKETS || byteLength > MAX_PACKET_BYTES || bytes > fileBytes) {
      throw damaged();
    }
  }
  return { track, packetCount, bytes };
}
