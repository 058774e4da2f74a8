import { parentPort, workerData } from 'node:worker_threads';

import { fingerprintOf } from '@plumlet/core/book/fingerprint';
import { layoutBook } from '@plumlet/core/book/layoutBook';

import type { LayoutTask } from './previewedVolume';

const { input, request } = workerData as LayoutTask;
const volume = layoutBook(input).volumes[request.volume - 1];

parentPort?.postMessage(volume && fingerprintOf(volume) === request.fingerprint ? volume : null);
