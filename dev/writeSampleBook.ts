import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

import { PRESS_FILES } from '@plumlet/core/api/book';
import { layoutBook } from '@plumlet/core/book/layoutBook';
import { FIRST_CHILD_ID } from '@plumlet/core/records/ids';

import { SetupError } from '../server/settings';
import { editBookDraft, readBookInput } from '../src/services/book/journal';
import { makePressFiles } from '../src/services/book/pressFiles';
import type { Account } from '../src/services/session/account';
import { Session } from '../src/services/session/Session';
import { nodeServices } from './node/nodeServices';
import { DEMO_PASSWORD, DEMO_PEOPLE } from './seed/demoPeople';
import { seedDemoFamilies } from './seed/seedDemoFamilies';
import { startThrowawayServer } from './server/throwawayServer';

/** What "Save the PDF" does on a phone, with voices in print switched on. */
async function saveBook(account: Account, folder: string) {
  await account.sync.records();
  await editBookDraft(account, FIRST_CHILD_ID, (draft) => ({ ...draft, voicesInPrint: true }));
  const input = await readBookInput(account);
  const [volume] = layoutBook(input).volumes;
  const build = volume && (await makePressFiles(account, { volume, input }));
  if (!build) throw new Error('The demo family has no book');

  await mkdir(folder, { recursive: true });
  for (const name of PRESS_FILES.map((file) => `${file}.pdf`)) {
    const { data } = await account.api.get<Readable>(`/book/builds/${build.id}/${name}`, {
      responseType: 'stream',
    });
    await writeFile(path.join(folder, name), data);
    console.log(path.join(folder, name));
  }
}

async function main([folder]: string[]) {
  if (!folder) throw new SetupError('Name a folder: npm run book:sample -- <folder>');
  const server = await startThrowawayServer();
  try {
    await seedDemoFamilies(server);
    await server.dependencies.scratch.withFolder(async (phoneFolder) => {
      const session = new Session(nodeServices(server.url, phoneFolder));
      const sam = await session.signIn({ email: DEMO_PEOPLE.sam.email, password: DEMO_PASSWORD });
      await saveBook(sam, folder).finally(() => sam.close());
    });
  } finally {
    await server.stop();
  }
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
