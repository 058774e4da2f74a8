import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';

import { DownloadRefused, type Download } from '../src/services/api/downloadRequest';
import { FIRST_BYTES } from '../src/services/api/fileTypes';

/** Fails as the phone's downloader does: with a status at most. */
export async function fetchFile<Body>({ url, headers }: Download, config: AxiosRequestConfig) {
  try {
    return (await axios.get<Body>(url, { ...config, headers })).data;
  } catch (error) {
    throw isAxiosError(error) && error.response
      ? new DownloadRefused(error.response.status)
      : error;
  }
}

export const firstBytesOf = async (file: Blob) =>
  new Uint8Array(await file.slice(0, FIRST_BYTES).arrayBuffer());
