import {
  ADTS,
  BufferSource,
  BufferTarget,
  Conversion,
  Input,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

/**
 * Copies a take's whole frames into an M4A, without decoding them. Android's player can't seek in
 * ADTS. Null if the take ended before any sound was written.
 */
export async function adtsToM4a(take: Uint8Array) {
  const input = new Input({ source: new BufferSource(take), formats: [ADTS] });
  if (!(await input.canRead())) return null;

  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  await (await Conversion.init({ input, output })).execute();
  const { buffer } = output.target;
  if (!buffer) throw new Error('The take was not copied');
  const durationMs = Math.round((await input.computeDuration()) * 1000);
  return { bytes: new Uint8Array(buffer), durationMs };
}
