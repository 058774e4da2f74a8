import { addSilence } from '@plumlet/core/test/silence';
import { BufferTarget, EncodedAudioPacketSource, Mp4OutputFormat, Output } from 'mediabunny';

/** Silence, as AAC in an M4A. A phone writes the index last, which is `fastStart: false`. */
export async function anM4a({ seconds = 2, tags = {}, fastStart = false } = {}) {
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart }),
    target: new BufferTarget(),
  });
  const source = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(source);
  output.setMetadataTags(tags);
  await output.start();
  await addSilence(source, seconds);
  await output.finalize();
  return Buffer.from(output.target.buffer);
}
