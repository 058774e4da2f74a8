/** A signed-in request for the phone to stream straight to disk. */
export interface Download {
  url: string;
  headers: Record<string, string>;
  /** Throws unless this is the file that was asked for. Call it before keeping the file. */
  check: (firstBytes: Uint8Array) => void;
  /** Rejects with what stands between this phone and the server, if anything does. */
  checkServerAnswers: () => Promise<void>;
}

/** A download was answered, by the server or not, with something other than success. */
export class DownloadRefused extends Error {
  constructor(readonly status: number) {
    super(`The download was answered with ${status}`);
  }
}
