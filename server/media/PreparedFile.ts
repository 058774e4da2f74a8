/** An upload as it is stored. Only a photo has a thumbnail. */
export interface PreparedFile {
  full: Uint8Array;
  thumb?: Uint8Array;
}
