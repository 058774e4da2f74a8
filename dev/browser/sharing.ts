import type { Sharing } from '../../src/services/device/sharing';
import { fetchBlob } from './mediaFolder';

/** Saves the file to the browser's downloads. */
export const sharing: Sharing = {
  async share({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
  download: async (from) => URL.createObjectURL(await fetchBlob(from)),
  clear: async () => {},
};
