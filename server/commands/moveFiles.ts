import { moveFolder } from '../files/moveFolder';
import { storeIdOf } from '../restore/claimStore';
import { SetupError } from '../settings';
import { reportLostFiles } from './reportLostFiles';
import { runCommand } from './runCommand';

runCommand(async (parts) => {
  const { settings, pool, files } = parts;
  if (!settings.bucket) throw new SetupError('Set S3_BUCKET to the bucket to move MEDIA_DIR into.');
  const storeId = await storeIdOf(pool);
  if (!storeId) throw new SetupError('Start this release once without S3_BUCKET first.');

  await moveFolder(settings.mediaDir, files, storeId);
  await reportLostFiles(parts, storeId);
  console.log('Moved. Restart every instance with S3_BUCKET set, then empty the old folder.');
});
