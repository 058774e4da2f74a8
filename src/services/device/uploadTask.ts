import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { File } from 'expo-file-system';
import { AppState } from 'react-native';

import { LeftTheApp } from '../api/LeftTheApp';

/**
 * Streams a file from disk as a request's body, and goes on while iOS suspends the app. React
 * Native's own requests would read all of it into memory there, and end on leaving.
 */
export async function uploadTask(
  file: File,
  request: InternalAxiosRequestConfig,
): Promise<AxiosResponse> {
  const task = file.createUploadTask(axios.getUri(request), {
    headers: request.headers.toJSON(true),
    signal: request.signal as AbortSignal | undefined,
    onProgress: ({ bytesSent }) =>
      request.onUploadProgress?.({ loaded: bytesSent, bytes: 0, lengthComputable: false }),
  });
  let hasLeft = AppState.currentState === 'background';
  const watching = AppState.addEventListener('change', (appState) => {
    hasLeft ||= appState === 'background';
  });

  const { status, headers, body } = await task
    .uploadAsync()
    .catch((error: unknown) => {
      throw hasLeft ? new LeftTheApp() : AxiosError.from(error, AxiosError.ERR_NETWORK);
    })
    .finally(() => {
      watching.remove();
      task.release();
    });

  const response = {
    status,
    statusText: '',
    headers: inLowerCase(headers),
    data: body,
    config: request,
  };
  // The task resolves whatever the status.
  if (request.validateStatus?.(status)) return response;
  throw new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, request, null, response);
}

const inLowerCase = (headers: Record<string, string>) =>
  Object.fromEntries(Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]));
