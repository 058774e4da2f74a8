import type { Build, BuildRequest, PressFile } from '@plumlet/core/api/book';
import { checkVolume } from '@plumlet/core/book/checkVolume';
import { fingerprintOf } from '@plumlet/core/book/fingerprint';
import { neededFiles } from '@plumlet/core/book/neededFiles';
import type { BookInput, Volume } from '@plumlet/core/book/types';
import { readableName } from '@plumlet/core/export/names';

import { failedAs, failedWith, retryAfterMsOf } from '../api/ApiFailure';
import { download } from '../api/download';
import type { Sharing, Transfer } from '../device/sharing';
import { Problem } from '../problemText';
import type { Account } from '../session/account';
import { IncrementalLayout } from './IncrementalLayout';
import {
  filesOnlyOnThisPhone,
  hasUnsentChanges,
  readBookInput,
  sharedJournalStamp,
} from './journal';
import { sleep } from './sleep';

const POLL_INTERVAL_MS = 500;

/** The pages that the parent looked at, and the journal as it was when they began to. */
export interface Previewed {
  volume: Volume;
  input: BookInput;
  journalStamp: string;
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

export class PagesChanged extends NeedsAnotherLook {
  constructor() {
    super('The journal changed while you were looking, so some pages may be different now.');
  }
}

/** Has the server make press files of exactly the previewed pages. Null if the signal aborted. */
export async function makePressFiles(
  account: Account,
  previewed: Previewed,
  observer: BuildObserver = {},
): Promise<Build | null> {
  checkPrintable(previewed.volume);
  observer.onStep?.({ name: 'syncing', progress: 0 });
  await syncAndCheckUnchanged(account, previewed);

  const unsent = new Set(await filesOnlyOnThisPhone(account));
  if (neededFiles(previewed.volume).some(({ fileId }) => unsent.has(fileId))) {
    observer.onStep?.({ name: 'uploading', progress: 0 });
    await account.uploads.retryAll();
    await account.sync.backUp();
  }
  if (observer.signal?.aborted) return null;
  return pollBuild(account, await requestBuild(account, previewed), observer);
}

function checkPrintable(volume: Volume) {
  const [first] = checkVolume(volume).unprintable;
  if (!first) return;
  const place = first.page === 'cover' ? 'the cover' : `page ${first.page}`;
  throw new NeedsAnotherLook(
    `We can’t print ${first.characters[0]} on ${place}. Change it or leave it out, then try again.`,
  );
}

async function syncAndCheckUnchanged(account: Account, { journalStamp }: Previewed) {
  await account.sync.records();
  if ((await sharedJournalStamp(account)) !== journalStamp) throw new PagesChanged();
}

async function requestBuild(account: Account, previewed: Previewed): Promise<Build> {
  const { volume, input } = previewed;
  const request: BuildRequest = {
    journalId: input.journalId,
    volume: volume.number,
    fingerprint: fingerprintOf(volume),
  };
  try {
    return (await account.api.post<Build>('/book/builds', request)).data;
  } catch (error) {
    if (!failedWith(error, 'pages_differ')) throw error;
    await syncAndCheckUnchanged(account, previewed);
    throw await whyPagesDiffer(account, request);
  }
}

/** Asked after a sync, when the server has laid out other pages than the phone did. */
async function whyPagesDiffer(account: Account, request: BuildRequest): Promise<Problem> {
  const book = await new IncrementalLayout().layOut(
    await readBookInput(account, request.journalId),
  );
  const volume = book?.volumes[request.volume - 1];
  if (!volume || fingerprintOf(volume) !== request.fingerprint) return new PagesChanged();
  if (await hasUnsentChanges(account)) {
    return new Problem(
      'Part of the journal is only on this phone. Backup, in Settings, shows what is waiting.',
    );
  }
  // The journal is the same on both, so their layout code isn't.
  return new Problem(
    'This version of Plumlet lays out pages differently from our press. Update the app, or if it ' +
      'is up to date, try again another day. Your choices are saved.',
  );
}

async function pollBuild({ api }: Account, requested: Build, { onStep, signal }: BuildObserver) {
  let build = requested;
  onStep?.({ name: 'building', progress: build.progress });
  while (build.status === 'building' && !signal?.aborted) {
    await sleep(POLL_INTERVAL_MS);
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

/** "The story of you - cover.pdf", in characters that every file system takes. */
export function pdfName({ title, number }: Volume, part: string): string {
  const name = readableName(title) || 'Keepsake book';
  return `${name}${number > 1 ? ` ${number}` : ''} - ${part}.pdf`;
}

interface FileToShare {
  volume: Volume;
  build: Build;
  file: PressFile;
}

export async function sharePressFile(
  { api }: Account,
  sharing: Sharing,
  { volume, build, file }: FileToShare,
  transfer?: Transfer,
) {
  const name = pdfName(volume, file === 'interior' ? 'pages' : file);
  const route = `/book/builds/${build.id}/${file}.pdf`;
  const uri = await download(api, { route, type: 'pdf' }, (from) =>
    sharing.download(from, name, transfer),
  );
  await sharing.share({ uri, name, contentType: 'application/pdf' });
}
