import type { Build, Order, PressFile } from '@plumlet/core/api/book';
import { buildRequestOf } from '@plumlet/core/book/buildRequest';
import { cannotPrint, checkVolume } from '@plumlet/core/book/checkVolume';
import { neededFiles } from '@plumlet/core/book/neededFiles';
import { volumeName } from '@plumlet/core/book/pages/titles';
import type { BookInput, Volume } from '@plumlet/core/book/types';
import { readableName } from '@plumlet/core/export/names';

import { failedAs, failedWith, retryAfterMsOf } from '../api/ApiFailure';
import { download } from '../api/download';
import type { Sharing, Transfer } from '../device/sharing';
import { Problem, problemText } from '../problemText';
import type { Account } from '../session/account';
import { filesOnlyOnThisPhone, hasUnsentChanges } from './journal';
import { sleep } from './sleep';

/** The thickest book's pages are a few megabytes. */
const REQUEST_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = { shortest: 100, longest: 1_000 };
/** Of the wait so far, so that polling adds little to a short build and asks little of a long one. */
const POLL_INTERVAL_SHARE = 0.03;

/** The pages that the parent looked at, and what they were laid out from. */
export interface Previewed {
  volume: Volume;
  input: BookInput;
}

export interface PressStep {
  name: 'syncing' | 'uploading' | 'building' | 'reconnecting';
  /** From 0 to 1. */
  progress: number;
}

interface BuildObserver {
  onStep?: (step: PressStep) => void;
  /** Stops polling. A build that has begun carries on, and asking again finds it. */
  signal?: AbortSignal;
}

/** Nothing was made, and the parent is asked to look at the book again. */
export class NeedsAnotherLook extends Problem {}

/** Has the server make press files of exactly the previewed pages. Null if the signal aborted. */
export async function makePressFiles(
  account: Account,
  previewed: Previewed,
  observer: BuildObserver = {},
): Promise<Build | null> {
  checkPrintable(previewed.volume);
  observer.onStep?.({ name: 'syncing', progress: 0 });
  await account.sync.records();

  const unsent = new Set(await filesOnlyOnThisPhone(account));
  const neededIds = neededFiles(previewed.volume).map(({ fileId }) => fileId);
  if (neededIds.some((id) => unsent.has(id))) {
    observer.onStep?.({ name: 'uploading', progress: 0 });
    await account.uploads.stopWaitingForWifi(neededIds);
    await account.uploads.retryAll();
    await account.sync.backUp();
  }
  if (observer.signal?.aborted) return null;
  return pollBuild(account, await requestBuild(account, previewed), observer);
}

/** Rejects with the reason if the build has lapsed. The server keeps one for only an hour. */
export async function hasExpired({ api }: Account, { id }: Build): Promise<boolean> {
  try {
    await api.get(`/book/builds/${id}`);
    return false;
  } catch (error) {
    if (failedWith(error, 'not_found')) return true;
    throw error;
  }
}

function checkPrintable(volume: Volume) {
  const [first] = checkVolume(volume).unprintable;
  if (first) throw new NeedsAnotherLook(cannotPrint(first.characters[0] ?? '', first.page));
}

async function requestBuild(account: Account, { volume, input }: Previewed): Promise<Build> {
  const request = buildRequestOf(volume, input);
  try {
    const options = { timeout: REQUEST_TIMEOUT_MS };
    return (await account.api.post<Build>('/book/builds', request, options)).data;
  } catch (error) {
    throw await explained(account, error);
  }
}

async function explained(account: Account, error: unknown) {
  const isGone = failedWith(error, 'contents_gone');
  // After a sync, only what the server refused is still unsent.
  if (isGone && (await hasUnsentChanges(account))) {
    return new Problem(
      'Part of the journal is only on this phone. Backup, in Settings, shows what is waiting.',
    );
  }
  const needsChange = isGone || failedWith(error, 'unprintable') || failedAs(error, 'tooLarge');
  return needsChange ? new NeedsAnotherLook(problemText(error)) : error;
}

function pollInterval(waitedMs: number) {
  const { shortest, longest } = POLL_INTERVAL_MS;
  return Math.min(longest, Math.max(shortest, waitedMs * POLL_INTERVAL_SHARE));
}

async function pollBuild({ api }: Account, requested: Build, { onStep, signal }: BuildObserver) {
  const askedAt = performance.now();
  let build = requested;
  onStep?.({ name: 'building', progress: build.progress });
  while (build.status === 'building' && !signal?.aborted) {
    await sleep(pollInterval(performance.now() - askedAt));
    try {
      build = (await api.get<Build>(`/book/builds/${build.id}`)).data;
      onStep?.({ name: 'building', progress: build.progress });
    } catch (error) {
      // The build outlasts a server restart or a lost signal, so polling carries on.
      if (!failedAs(error, 'unreachable', 'intercepted', 'unavailable')) throw error;
      onStep?.({ name: 'reconnecting', progress: build.progress });
      await sleep(retryAfterMsOf(error));
    }
  }
  if (build.status === 'failed') {
    throw new Problem('We couldn’t make the book this time. Nothing is lost, so please try again.');
  }
  return signal?.aborted ? null : build;
}

type NamedVolume = Pick<Volume, 'title' | 'number' | 'volumeCount'>;

/** "The story of you - Volume 1 of 2 - cover.pdf", in characters that every file system takes. */
export function pdfName(volume: NamedVolume, part: string): string {
  const title = readableName(volume.title) || 'Keepsake book';
  return `${readableName(title, volumeName(volume), part)}.pdf`;
}

/** A volume's press files are under the route of its build, or of its unpaid order. */
export type FileSource = { volume: NamedVolume } & ({ build: Build } | { order: Order });

export async function sharePressFile(
  { api }: Account,
  sharing: Sharing,
  { volume, file, ...source }: FileSource & { file: PressFile },
  transfer?: Transfer,
) {
  const name = pdfName(volume, file === 'interior' ? 'pages' : file);
  const holder = 'build' in source ? `builds/${source.build.id}` : `orders/${source.order.id}`;
  const route = `/book/${holder}/${file}.pdf`;
  const uri = await download(api, { route, type: 'pdf' }, (from) =>
    sharing.download(from, name, transfer),
  );
  await sharing.share({ uri, name, contentType: 'application/pdf' });
}
