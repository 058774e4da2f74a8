import { userBooksFolder } from '../files/keys';
import type { FollowUp } from '../jobs/followUps';
import { eraseFilesWithoutRows } from '../media/eraseFilesWithoutRows';

export const eraseAccountFiles: FollowUp<{ userId: string; fileIds: string[] }> = {
  name: 'eraseAccountFiles',
  async run({ userId, fileIds }, storage) {
    await eraseFilesWithoutRows(storage, fileIds);
    await storage.files.removeFolder(userBooksFolder(userId));
  },
};
