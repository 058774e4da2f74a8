import { buffer } from 'node:stream/consumers';

import yauzl from 'yauzl';

/** A zip's files by name. */
export async function unzip(bytes) {
  const zip = await yauzl.fromBufferPromise(bytes);
  const files = {};
  for await (const entry of zip.eachEntry()) {
    files[entry.fileName] = await buffer(await zip.openReadStreamPromise(entry));
  }
  return files;
}

export const jsonIn = (files, name) => JSON.parse(files[`data/${name}.json`].toString());

export const namesIn = (files, folder) =>
  Object.keys(files).filter((name) => name.startsWith(`${folder}/`));
