import type { DateStyle } from '@plumlet/core/calendar/dateStyle';
import { today } from '@plumlet/core/calendar/days';
import { exportName } from '@plumlet/core/export/names';

import { download } from '../api/download';
import type { SharedFile } from '../device/sharing';
import { backUpOnAnyNetwork } from '../journal/backup';
import { problemText } from '../problemText';
import type { Services } from '../Services';
import type { Account } from '../session/account';
import { packPhoneOnly } from './packPhoneOnly';
import { readPhoneOnly } from './phoneOnly';

export type ExportProgress =
  | { step: 'syncing' | 'gathering' | 'packing' }
  | { step: 'downloading'; bytes: number; totalBytes: number };

export interface ExportFiles {
  /** Null when it couldn't be downloaded. */
  fromServer: SharedFile | null;
  /** Why not, worded for the parent. */
  problem: string | null;
  /** What has never left this phone. */
  fromPhone: SharedFile[];
}

interface ExportOptions {
  dateStyle: DateStyle;
  onProgress: (progress: ExportProgress) => void;
  signal: AbortSignal;
}

type ExportServices = Pick<Services, 'sharing' | 'packing' | 'mediaFolderOf'>;

const contentType = 'application/zip';

/** Syncs, then gathers all that the user has. Offline, it still gathers what only this phone has. */
export async function exportAll(
  account: Account,
  services: ExportServices,
  options: ExportOptions,
): Promise<ExportFiles> {
  options.onProgress({ step: 'syncing' });
  // Whatever this fails to send is packed on the phone.
  await backUpOnAnyNetwork(account).catch(() => {});

  // Another export may have begun since, and its files have the same names.
  if (options.signal.aborted) throw new Error('The export was cancelled');
  // Read first, so that a change that syncs meanwhile is in both zips and not in neither.
  const phoneOnly = await readPhoneOnly(account);
  options.onProgress({ step: 'gathering' });
  const downloaded = await downloadExport(account, services, options);

  options.onProgress({ step: 'packing' });
  const zips = await packPhoneOnly(phoneOnly, {
    packing: services.packing,
    folder: services.mediaFolderOf(account.userId),
    signal: options.signal,
  });
  return { ...downloaded, fromPhone: zips.map((zip) => ({ ...zip, contentType })) };
}

async function downloadExport(
  { api }: Account,
  { sharing }: ExportServices,
  { dateStyle, onProgress, signal }: ExportOptions,
) {
  const name = exportName(today());
  const route = `/export?dateOrder=${dateStyle.dateOrder}&clock=${dateStyle.clock}`;
  try {
    const uri = await download(api, { route, type: 'zip' }, (from) =>
      sharing.download(from, name, {
        signal,
        onProgress: (bytes, totalBytes) => onProgress({ step: 'downloading', bytes, totalBytes }),
      }),
    );
    return { fromServer: { uri, name, contentType }, problem: null };
  } catch (error) {
    return { fromServer: null, problem: problemText(error) };
  }
}
