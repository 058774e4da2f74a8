import { deleteByEmail } from '../deletion/deleteForGood';
import { claimStore } from '../restore/claimStore';
import { SetupError } from '../settings';
import { runCommand } from './runCommand';

runCommand(async (parts) => {
  const email = process.argv[2];
  if (!email) throw new SetupError('Give the account’s email address.');
  await claimStore(parts);
  await deleteByEmail(parts, email);
  console.log('The account is deleted.');
});
