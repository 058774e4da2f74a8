import { cpSync, readdirSync } from 'node:fs';

import { storedPath, storedText } from './stored';

/** Today's app, opened on a copy of the stored phone. `sql` is what the old app did to it first. */
export async function openStoredPhone(phone, { sql } = {}) {
  cpSync(storedPath('phone'), phone.folder, { recursive: true });
  if (sql) {
    const name = readdirSync(phone.folder).find((file) => file.endsWith('.db'));
    const connection = await phone.services.databases.open(name);
    await connection.execute(sql);
    await connection.close();
  }
  for (const [name, value] of Object.entries(JSON.parse(storedText('secrets.json')))) {
    await phone.services.secrets.set(name, value);
  }
  await phone.session.resume();
  return phone;
}
