import type { UploadForm } from '../src/services/api/uploadRequest';

export function formDataOf({ fields, name, contentType }: UploadForm, file: Blob): FormData {
  const data = new FormData();
  for (const [field, value] of Object.entries(fields)) data.append(field, value);
  data.append('file', file.slice(0, file.size, contentType), name);
  return data;
}
