import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';

/** A multipart form: its fields, and then one file from the media folder. */
export interface UploadForm {
  fields: Record<string, string>;
  name: string;
  contentType: string;
}

/** Sends the request with this form as its body, and settles as an axios adapter does. */
export type Upload = (
  request: InternalAxiosRequestConfig,
  form: UploadForm,
) => Promise<AxiosResponse>;
