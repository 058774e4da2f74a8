import { countOf } from '@plumlet/core/calendar/wording';

import { claimStore } from '../restore/claimStore';
import { finishRestore } from '../restore/finishRestore';
import { reportLostFiles } from './reportLostFiles';
import { runCommand } from './runCommand';

runCommand(async (parts) => {
  const storeId = await claimStore(parts);
  const { replayedCount } = await finishRestore(parts);
  console.log(`Replayed ${countOf(replayedCount, 'ledger entry', 'ledger entries')}.`);
  await reportLostFiles(parts, storeId);
  console.log('Everyone is signed out. Start the server, and phones will send what they have.');
});
