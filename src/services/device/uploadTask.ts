import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { UploadType, type File } from 'expo-file-system';

import type { UploadForm } from '../api/uploadRequest';

/** Streams a file from disk. React Native's own requests would read all of it into memory on iOS. */
export async function uploadTask(
  file: File,
  request: InternalAxiosRequestConfig,
  { fields, contentType }: UploadForm,
): Promise<AxiosResponse> {
  const task = file.createUploadTask(axios.getUri(request), {
    uploadType: UploadType.MULTIPART,
    headers: request.headers.toJSON(true),
    parameters: fields,
    fieldName: 'file',
    mimeType: contentType,
    signal: request.signal as AbortSignal | undefined,
    onProgress: ({ bytesSent }) =>
      request.onUploadProgress?.({ loaded: bytesSent, bytes: 0, lengthComputable: false }),
  });
  const { status, headers, body } = await task
    .uploadAsync()
    .catch((error: unknown) => Promise.reject(AxiosError.from(error, AxiosError.ERR_NETWORK)))
    .finally(() => task.release());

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
