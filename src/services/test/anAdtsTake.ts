// A header for AAC-LC in mono at 8 kHz, then 128 ms of silence.
const FRAME = [0xff, 0xf1, 0x6c, 0x40, 0x01, 0x7f, 0xfc, 0x01, 0x18, 0x20, 0x07];

export const anAdtsTake = (frames) => Uint8Array.from(Array(frames).fill(FRAME).flat());
