import { FORMAT, FORMAT_HEADER } from '@plumlet/core/api/formats';
import axios, { isAxiosError, type AxiosInstance } from 'axios';

import type { StorageServices } from '../device/StorageServices';
import { intercepted, isFromServer, toApiFailure } from './ApiFailure';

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

  api.interceptors.response.use(
    (response) => {
      if (!isFromServer(response)) throw intercepted(response.status);
      return response;
    },
    (error: unknown) => {
      if (!isAxiosError<null>(error)) throw error;
      const failure = toApiFailure(error);
      if (failure.kind === 'signedOut') bearer?.onSignedOut();
      throw failure;
    },
  );
  return api;
}

/** Rejects with what stands between this phone and the server, if anything does. */
export async function checkServerAnswers(api: Api) {
  await api.get('/health');
}
