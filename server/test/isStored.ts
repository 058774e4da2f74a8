import { mediaFolder } from '../files/keys';

/** Whether the store has anything of this photo or recording, a thumbnail or a crop included. */
export const isStored = async ({ dependencies: { files } }, id) =>
  (await files.list(mediaFolder(id))).length > 0;
