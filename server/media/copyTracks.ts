import {
  EncodedAudioPacketSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  FilePathTarget,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  type EncodedPacket,
  type InputAudioTrack,
  type InputVideoTrack,
} from 'mediabunny';

// mediabunny's `Conversion` isn't used: it drops frames that it can't verify, up to the whole picture,
// and it brings the tracks' names along.

export interface MeasuredTrack {
  track: InputVideoTrack | InputAudioTrack;
  packetCount: number;
  bytes: number;
}

interface TrackCopy {
  sink: EncodedPacketSink;
  next: EncodedPacket | null;
  add: (packet: EncodedPacket) => Promise<void>;
}

const WRITE_CHUNK_BYTES = 1024 * 1024;

/** Copies these tracks' packets, and nothing else, into a new MP4. Their codecs must be known. */
export async function copyTracks(tracks: MeasuredTrack[], destination: string) {
  const Format = (await hasUncompressedSound(tracks)) ? MovOutputFormat : Mp4OutputFormat;
  const output = new Output({
    // With the index first, a player can start before the rest has arrived.
    format: new Format({ fastStart: 'reserve' }),
    target: new FilePathTarget(destination, { chunkSize: WRITE_CHUNK_BYTES }),
  });
  output.setMetadataTags({ creationTime: null });
  try {
    const copies: TrackCopy[] = [];
    for (const measured of tracks) {
      const sink = new EncodedPacketSink(measured.track);
      copies.push({
        sink,
        next: await sink.getFirstPacket(),
        add: await addTrack(output, measured),
      });
    }
    await output.start();
    await copyInterleaved(copies);
    await output.finalize();
  } catch (error) {
    // This closes the file.
    await output.cancel();
    throw error;
  }
}

/** As in a Live Photo. MP4 has held it only since 2020, and older players know just QuickTime's way. */
async function hasUncompressedSound(tracks: MeasuredTrack[]) {
  const codecs = await Promise.all(tracks.map(({ track }) => track.getCodec()));
  return codecs.some((codec) => codec?.startsWith('pcm-'));
}

async function addTrack(output: Output, { track, packetCount }: MeasuredTrack) {
  if (track.isAudioTrack()) {
    const source = new EncodedAudioPacketSource((await track.getCodec())!);
    const decoderConfig = (await track.getDecoderConfig())!;
    output.addAudioTrack(source, { maximumPacketCount: packetCount });
    return (packet: EncodedPacket) => source.add(packet, { decoderConfig });
  }
  const source = new EncodedVideoPacketSource((await track.getCodec())!);
  const decoderConfig = (await track.getDecoderConfig())!;
  const transformationMatrix = await track.getTransformationMatrix();
  output.addVideoTrack(source, { maximumPacketCount: packetCount, transformationMatrix });
  return (packet: EncodedPacket) => source.add(packet, { decoderConfig });
}

/** One packet at a time, the earliest first, so that picture and sound lie together for streaming. */
async function copyInterleaved(copies: TrackCopy[]) {
  const timeOf = ({ next }: TrackCopy) => next?.timestamp ?? Infinity;
  const earliest = () => copies.reduce((a, b) => (timeOf(b) < timeOf(a) ? b : a));
  for (let copy = earliest(); copy.next; copy = earliest()) {
    await copy.add(copy.next);
    copy.next = await copy.sink.getNextPacket(copy.next);
  }
}
