/** An upload as it is stored. Only a photo has a thumbnail. */
export interface PreparedFile {
  /** A clip is too large to hold in memory, so it stays in the scratch space. */
  full: Uint8Array | { path: string; byteLength: number };
  thumb?: Uint8Array;
}
