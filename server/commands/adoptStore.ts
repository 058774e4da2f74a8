import { adoptStore } from '../restore/claimStore';
import { reportLostFiles } from './reportLostFiles';
import { runCommand } from './runCommand';

runCommand(async (parts) => {
  await reportLostFiles(parts, await adoptStore(parts));
  console.log(
    'The store is this database’s. Restart the server, and phones will send their files.',
  );
});
