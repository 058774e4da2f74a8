import { EncodedPacket, type EncodedAudioPacketSource } from 'mediabunny';

const SAMPLE_RATE = 8_000;
const FRAME_SECONDS = 1024 / SAMPLE_RATE;
const SILENT_FRAME = Uint8Array.of(0x01, 0x18, 0x20, 0x07);
const decoderConfig = {
  codec: 'mp4a.40.2',
  sampleRate: SAMPLE_RATE,
  numberOfChannels: 1,
  description: Uint8Array.of(0x15, 0x88),
};

/** Fills a track of AAC. */
export async function addSilence(source: EncodedAudioPacketSource, seconds: number) {
  for (let frame = 0; frame * FRAME_SECONDS < seconds; frame++) {
    const packet = new EncodedPacket(SILENT_FRAME, 'key', frame * FRAME_SECONDS, FRAME_SECONDS);
    await source.add(packet, { decoderConfig });
  }
}

/** Fills a track of 16-bit samples. */
export function addRawSilence(source: EncodedAudioPacketSource, seconds: number) {
  const packet = new EncodedPacket(new Uint8Array(2 * SAMPLE_RATE * seconds), 'key', 0, seconds);
  return source.add(packet, {
    decoderConfig: { codec: 'pcm-s16', sampleRate: SAMPLE_RATE, numberOfChannels: 1 },
  });
}
