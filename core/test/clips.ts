import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  type IsobmffOutputFormatOptions,
  type MetadataTags,
  type VideoTrackMetadata,
} from 'mediabunny';

import { h264Config, h264Frame } from './h264';
import { addRawSilence, addSilence } from './silence';

interface ClipOptions {
  seconds?: number;
  framesPerSecond?: number;
  /** A multiple of 16, like the height. */
  width?: number;
  height?: number;
  /** The RGB pixels at a time in seconds. Without it, the clip is grey. */
  pictureAt?: (seconds: number) => Promise<Uint8Array>;
  hasSound?: boolean;
  /** As in a Live Photo. */
  isSoundUncompressed?: boolean;
  /** An iPhone writes QuickTime. */
  isQuickTime?: boolean;
  /** A phone writes the index last, which is `false`. */
  fastStart?: IsobmffOutputFormatOptions['fastStart'];
  tags?: MetadataTags;
  track?: VideoTrackMetadata;
}

/** A clip that really plays: H.264, with silence for its sound. */
export async function aClipFile(options: ClipOptions = {}): Promise<Uint8Array<ArrayBuffer>> {
  const { seconds = 2, framesPerSecond = 5, width = 48, height = 32, hasSound = true } = options;
  const { isQuickTime, fastStart = false, tags = { creationTime: null }, pictureAt } = options;
  const Format = isQuickTime ? MovOutputFormat : Mp4OutputFormat;
  const format = new Format({ fastStart, metadataFormat: isQuickTime ? 'mdta' : 'udta' });
  const output = new Output({ format, target: new BufferTarget() });
  const [picture, sound] = [
    new EncodedVideoPacketSource('avc'),
    new EncodedAudioPacketSource(options.isSoundUncompressed ? 'pcm-s16' : 'aac'),
  ];
  output.addVideoTrack(picture, options.track);
  if (hasSound) output.addAudioTrack(sound);
  output.setMetadataTags(tags);
  await output.start();

  const decoderConfig = h264Config({ width, height });
  for (let number = 0; number < seconds * framesPerSecond; number++) {
    const time = number / framesPerSecond;
    const frame = h264Frame({ width, height }, number, await pictureAt?.(time));
    await picture.add(new EncodedPacket(frame, 'key', time, 1 / framesPerSecond), {
      decoderConfig,
    });
  }
  if (hasSound) await (options.isSoundUncompressed ? addRawSilence : addSilence)(sound, seconds);
  await output.finalize();
  return new Uint8Array(output.target.buffer!);
}
