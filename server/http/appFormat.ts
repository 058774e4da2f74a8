import { FORMAT_HEADER } from '@plumlet/core/api/formats';
import type { FastifyRequest } from 'fastify';

import { Refusal } from './refusals';

/** Raising this has older apps ask for an update. They keep all that they have yet to send. */
const OLDEST_FORMAT = 1;

export const formatOf = ({ headers }: FastifyRequest) => Number(headers[FORMAT_HEADER] ?? 1);

export const updateNeeded = () =>
  new Refusal(
    426,
    'update_needed',
    'This version of Plumlet is too old for your garden. Please update the app. Nothing is lost.',
  );

export async function refuseOutdatedApp(request: FastifyRequest) {
  if (formatOf(request) >= OLDEST_FORMAT) return;
  throw updateNeeded();
}
