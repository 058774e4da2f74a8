import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { parseArgs } from 'node:util';

import { PRESS_FILES } from '@plumlet/core/api/book';
import { layoutBook } from '@plumlet/core/book/layoutBook';
import { FIRST_CHILD_ID } from '@plumlet/core/records/ids';

import { SetupError } from '../server/settings';
import type { RunningServer } from '../server/startServer';
import { editBookDraft, readBookInput } from '../src/services/book/journal';
import { makePressFiles } from '../src/services/book/pressFiles';
import type { Account } from '../src/services/session/account';
import { Session } from '../src/services/session/Session';
import { nodeServices } from './node/nodeServices';
import { DEMO_PASSWORD, DEMO_PEOPLE } from './seed/demoPeople';
import { seedDemoFamilies } from './seed/seedDemoFamilies';
import { seedFromPhotos } from './seed/seedFromPhotos';
import { startThrowawayServer } from './server/throwawayServer';

const USAGE = 'npm run book:sample -- <folder> [--photos <folder>]';
const SAM = { ...DEMO_PEOPLE.sam, password: DEMO_PASSWORD };

/** The demo family, with codes in print switched on. */
async function demoAccount(server: RunningServer, session: Session): Promise<Account> {
  await seedDemoFamilies(server);
  const account = await session.signIn(SAM);
  await account.sync.records();
  await editBookDraft(account, FIRST_CHILD_ID, (draft) => ({ ...draft, voicesInPrint: true }));
  return account;
}

async function accountWithPhotos(
  session: Session,
  photos: string,
  scratch: string,
): Promise<Account> {
  const account = await session.register(SAM);
  const { count, undated, unreadable } = await seedFromPhotos(account, photos, scratch);
  console.log(`Photos brought in: ${count}`);
  if (undated.length > 0) console.log(`Left out, with no date to go by: ${undated.join(', ')}`);
  if (unreadable.length > 0) console.log(`Left out, as unreadable: ${unreadable.join(', ')}`);
  return account;
}

/** What "Save the PDF" does on a phone. A later volume's files end in its number. */
async function saveBook(account: Account, folder: string) {
  const input = await readBookInput(account);
  await mkdir(folder, { recursive: true });
  for (const volume of layoutBook(input).volumes) {
    const build = await makePressFiles(account, { volume, input });
    for (const file of PRESS_FILES) {
      const route = `/book/builds/${build?.id}/${file}.pdf`;
      const { data } = await account.api.get<Readable>(route, { responseType: 'stream' });
      const saved = path.join(folder, `${file}${volume.number > 1 ? `-${volume.number}` : ''}.pdf`);
      await writeFile(saved, data);
      console.log(saved);
    }
  }
}

async function main() {
  const {
    positionals: [folder],
    values: { photos },
  } = parseArgs({ allowPositionals: true, options: { photos: { type: 'string' } } });
  if (!folder) throw new SetupError(`Name a folder: ${USAGE}`);
  if (photos && !existsSync(photos)) throw new SetupError(`There is no folder ${photos}`);

  const server = await startThrowawayServer();
  try {
    await server.dependencies.scratch.withFolder(async (phoneFolder) => {
      const session = new Session(nodeServices(server.url, phoneFolder));
      const account = photos
        ? await accountWithPhotos(session, photos, phoneFolder)
        : await demoAccount(server, session);
      await saveBook(account, folder).finally(() => account.close());
    });
  } finally {
    await server.stop();
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
