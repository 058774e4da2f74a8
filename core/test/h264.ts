// The simplest H.264 that players accept: each frame is a key frame of uncompressed 16 × 16 blocks.

interface Size {
  width: number;
  height: number;
}

const BLOCK = 16;
const BLOCK_BYTES = BLOCK * BLOCK * 1.5;
const BASELINE_PROFILE = [0x42, 0xc0, 0x28];

/** A number as the format writes it (Exp-Golomb), in binary digits. */
function golomb(value: number) {
  const digits = (value + 1).toString(2);
  return '0'.repeat(digits.length - 1) + digits;
}

const bytesOf = (digits: string) =>
  digits.match(/.{1,8}/g)!.map((byte) => parseInt(byte.padEnd(8, '0'), 2));

const UNCOMPRESSED_BLOCK = golomb(25);
const BLOCK_HEADER = bytesOf(UNCOMPRESSED_BLOCK);

/** The width and the height must be multiples of 16. */
export function h264Config({ width, height }: Size) {
  const blocks = golomb(width / BLOCK - 1) + golomb(height / BLOCK - 1);
  const sequence = [0x67, ...BASELINE_PROFILE, ...bytesOf(`110110100${blocks}11001`)];
  const picture = [0x68, 0xce, 0x38, 0x80];
  const sets = [0xe1, 0, sequence.length, ...sequence, 1, 0, picture.length, ...picture];
  const description = Uint8Array.of(1, ...BASELINE_PROFILE, 0xff, ...sets);
  return { codec: 'avc1.42c028', codedWidth: width, codedHeight: height, description };
}

/** A frame of these RGB pixels, or else of grey. Two frames in a row need different numbers. */
export function h264Frame({ width, height }: Size, number: number, rgb?: Uint8Array): Uint8Array {
  const header = [
    0x65,
    ...bytesOf(`1${golomb(7)}10000${golomb(number % 2)}001${UNCOMPRESSED_BLOCK}`),
  ];
  const blockCount = (width / BLOCK) * (height / BLOCK);
  const stride = BLOCK_HEADER.length + BLOCK_BYTES;
  const length = header.length + blockCount * stride - BLOCK_HEADER.length + 1;

  // 0x80 is both grey and the byte that ends a frame.
  const frame = new Uint8Array(4 + length).fill(0x80);
  new DataView(frame.buffer).setUint32(0, length);
  frame.set(header, 4);
  for (let block = 0; block < blockCount; block++) {
    const start = 4 + header.length + block * stride;
    if (block > 0) frame.set(BLOCK_HEADER, start - BLOCK_HEADER.length);
    if (!rgb) continue;
    const corner = Math.floor((block * BLOCK) / width) * BLOCK * width + ((block * BLOCK) % width);
    paintBlock(frame.subarray(start), rgb.subarray(corner * 3), width);
  }
  return frame;
}

/** A block is its brightness, and then its blueness and its redness at half the size. */
function paintBlock(block: Uint8Array, rgb: Uint8Array, rowWidth: number) {
  for (let y = 0; y < BLOCK; y++) {
    for (let x = 0; x < BLOCK; x++) {
      const pixel = (y * rowWidth + x) * 3;
      const [red, green, blue] = [rgb[pixel]!, rgb[pixel + 1]!, rgb[pixel + 2]!];
      const halved = (y >> 1) * 8 + (x >> 1);
      block[y * BLOCK + x] = 16 + 0.257 * red + 0.504 * green + 0.098 * blue;
      block[256 + halved] = 128 - 0.148 * red - 0.291 * green + 0.439 * blue;
      block[320 + halved] = 128 + 0.439 * red - 0.368 * green - 0.071 * blue;
    }
  }
}
