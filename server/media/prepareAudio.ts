import { readFile } from 'node:fs/promises';

import { MAX_UPLOAD_MEGABYTES } from '@plumlet/core/api/media';
import { MAX_RECORDING_MS } from '@plumlet/core/records/memory';
import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  type EncodedPacket,
  type InputAudioTrack,
} from 'mediabunny';

import { Refusal } from '../http/refusals';
import { isWholeMp4 } from './isWholeMp4';
import type { PreparedFile } from './PreparedFile';

// An encoder pads both ends, and a busy phone stops a moment after it is told to.
const MAX_SECONDS = MAX_RECORDING_MS / 1000 + 10;
// These bound the work for a broken index. AAC at 48 kHz has 47 packets a second.
const MAX_PACKETS = MAX_SECONDS * 100;
const MAX_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024;

const notM4a = () =>
  new Refusal(
    415,
    'unsupported_format',
    'Send a recording as an M4A file with one track of sound.',
  );
const damaged = () => new Refusal(415, 'unreadable', 'This recording is cut off or damaged.');
const tooLong = () =>
  new Refusal(413, 'too_large', `A recording can last up to ${MAX_RECORDING_MS / 60_000} minutes.`);

/** Parses an upload, and returns its sound alone. No tag comes along, so no location. */
export async function prepareAudio(upload: string): Promise<PreparedFile> {
  const file = await readFile(upload);
  const input = new Input({ source: new BufferSource(file), formats: [MP4] });
  await input.getFormat().catch(() => Promise.reject(notM4a()));
  if (!(await isWholeMp4(upload))) throw damaged();
  const bytes = await soundTrackOf(input)
    .then(copyIntoNewFile)
    .catch((error: unknown) => Promise.reject(error instanceof Refusal ? error : damaged()));
  return { full: bytes };
}

async function soundTrackOf(input: Input): Promise<InputAudioTrack> {
  const [track, ...others] = await input.getTracks();
  // A recorder writes the list of tracks last.
  if (!track) throw damaged();
  if (!track.isAudioTrack() || others.length > 0) throw notM4a();
  return track;
}

async function packetsOf(track: InputAudioTrack): Promise<EncodedPacket[]> {
  if ((await track.computeDuration()) > MAX_SECONDS) throw tooLong();

  const packets = [];
  let bytes = 0;
  for await (const packet of new EncodedPacketSink(track).packets()) {
    packets.push(packet);
    bytes += packet.byteLength;
    if (packets.length > MAX_PACKETS || bytes > MAX_BYTES) throw damaged();
  }
  if (packets.length === 0) throw damaged();
  return packets;
}

async function copyIntoNewFile(track: InputAudioTrack): Promise<Uint8Array> {
  const [codec, decoderConfig] = [await track.getCodec(), await track.getDecoderConfig()];
  if (!decoderConfig || (codec !== 'aac' && codec !== 'opus')) throw notM4a();
  const packets = await packetsOf(track);

  // With the index first, a player can start before the rest has arrived.
  const format = new Mp4OutputFormat({ fastStart: 'in-memory' });
  const output = new Output({ format, target: new BufferTarget() });
  const sound = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(sound);
  await output.start();

  // An encoder's lead-in is stamped before zero.
  const start = await track.getFirstTimestamp();
  for (const packet of packets) {
    await sound.add(packet.clone({ timestamp: packet.timestamp - start }), { decoderConfig });
  }
  await output.finalize();

  const { buffer } = output.target;
  if (!buffer) throw damaged();
  return new Uint8Array(buffer);
}
