import { cpSync } from 'node:fs';

import { storedPath, storedText } from './stored';

/** Today's app, opened on a copy of the stored phone. */
export async function openStoredPhone(phone) {
  cpSync(storedPath('phone'), phone.folder, { recursive: true });
  for (const [name, value] of Object.entries(JSON.parse(storedText('secrets.json')))) {
    await phone.services.secrets.set(name, value);
  }
  await phone.session.resume();
  return phone;
}
