import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { aMemory } from '@plumlet/core/test/builders';

import { anM4a } from '../../../../server/test/recordings';

export const edit = (phone, id, fields) => phone.account.records.update('memory', id, fields);
export const textsOn = async (phone) => (await phone.all('memory')).map(({ text }) => text).sort();

export async function sync(...phones) {
  for (const phone of phones) await phone.sync();
}

export async function signInAgain(...phones) {
  for (const phone of phones) {
    await phone.session.signOut();
    await phone.session.signIn(phone.credentials);
    await phone.sync();
  }
}

export async function aSyncedMemory(phone, fields) {
  const id = await phone.save('memory', aMemory(fields));
  await phone.sync();
  return id;
}

export async function addRecording(phone) {
  const file = path.join(phone.folder, 'take.m4a');
  writeFileSync(file, await anM4a({ seconds: 0.5 }));
  return { id: await phone.account.media.addRecording(file), durationMs: 500, waveform: [] };
}
