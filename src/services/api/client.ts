import { FORMAT, FORMAT_HEADER } from '@plumlet/core/api/formats';
import axios, { isAxiosError, type AxiosInstance } from 'axios';

import type { Download } from '../device/mediaFolder';
import type { StorageServices } from '../device/StorageServices';
import { toApiFailure } from './ApiFailure';

export type Api = AxiosInstance;

interface Bearer {
  token: string;
  onSignedOut: () => void;
}

export function createApi(
  { apiUrl, httpAdapter }: Pick<StorageServices, 'apiUrl' | 'httpAdapter'>,
  bearer?: Bearer,
): Api {
  const api = axios.create({ baseURL: apiUrl, adapter: httpAdapter, timeout: 30_000 });
  api.defaults.headers.common[FORMAT_HEADER] = FORMAT;
  if (bearer) api.defaults.headers.common.Authorization = `Bearer ${bearer.token}`;

  api.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError<null>(error)) throw error;
    const failure = toApiFailure(error);
    if (failure.kind === 'signedOut') bearer?.onSignedOut();
    throw failure;
  });
  return api;
}

/** A signed-in request for the phone to stream straight to disk. */
export const downloadOf = (api: Api, route: string): Download => ({
  url: api.getUri({ url: route }),
  headers: { Authorization: api.defaults.headers.common.Authorization as string },
});
