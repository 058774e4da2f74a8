import type { MediaKind } from '@plumlet/core/api/media';

import type { FileStore } from '../files/FileStore';
import { receiptKey } from '../files/keys';

/** Lies beside each upload, so that the store can say whose it is when a restore has lost its row. */
export interface Receipt {
  ownerId: string;
  kind: MediaKind;
  bytes: number;
  /** The restore step found that a record which listed it has since left the family's space. */
  wasWithdrawn?: true;
}

export const writeReceipt = (files: FileStore, id: string, receipt: Receipt) =>
  files.put(receiptKey(id), Buffer.from(JSON.stringify(receipt)));

export async function readReceipt(files: FileStore, id: string): Promise<Receipt | null> {
  const json = await files.readBytes(receiptKey(id));
  return json && (JSON.parse(json.toString()) as Receipt);
}

export async function markWithdrawn(files: FileStore, ids: string[]) {
  for (const id of ids) {
    const receipt = await readReceipt(files, id);
    if (receipt) await writeReceipt(files, id, { ...receipt, wasWithdrawn: true });
  }
}
