import { plusDays, today } from '@plumlet/core/calendar/days';

import type { RunningServer } from '../../server/startServer';
import { createInvite, joinFamily } from '../../src/services/family/invites';
import { startGarden } from '../../src/services/journal/startGarden';
import type { Account } from '../../src/services/session/account';
import { Session } from '../../src/services/session/Session';
import { nodeServices } from '../node/nodeServices';
import { DEMO_PASSWORD, DEMO_PEOPLE, type DemoPerson } from './demoPeople';
import { seedBabyLogs } from './seedBabyLogs';
import { seedContractions, seedCycles, seedPregnancyLogs } from './seedEarlyLogs';
import { seedFirstYear, seedPregnancy } from './seedJournal';
import { seedSiblings } from './seedSiblings';
import { seedTwins } from './seedTwins';

/** Fills an empty database through the app's own store and sync, as phones would. */
export async function seedDemoFamilies(server: RunningServer) {
  const { pool, scratch } = server.dependencies;
  const { rowCount } = await pool.query('SELECT FROM users LIMIT 1');
  if (rowCount) return;

  console.log('Planting the demo gardens…');
  await scratch.withFolder(async (folder) => {
    const signUp = (person: DemoPerson) => signUpOnNewPhone(person, server.url, folder);

    const sam = await signUp(DEMO_PEOPLE.sam);
    const birthDate = plusDays(today(), -372);
    await startGarden(sam, { stage: 'baby', date: birthDate, babyName: 'Juno' });
    const robin = await signUp(DEMO_PEOPLE.robin);
    await joinFamily(robin, (await createInvite(sam)).code);
    await seedFirstYear({ owner: sam, partner: robin, folder }, birthDate);
    await seedCycles(sam, plusDays(birthDate, -280));
    await seedPregnancyLogs(sam, birthDate, birthDate);
    await seedContractions(robin, birthDate);
    await seedBabyLogs(sam, robin, birthDate);

    const alex = await signUp(DEMO_PEOPLE.alex);
    const dueDate = plusDays(today(), 100);
    await startGarden(alex, { stage: 'pregnant', date: dueDate, babyName: '' });
    await seedPregnancy({ owner: alex, folder }, dueDate);
    await seedPregnancyLogs(alex, dueDate, today());

    const kim = await signUp(DEMO_PEOPLE.kim);
    await startGarden(kim, { stage: 'trying', date: plusDays(today(), -8), babyName: '' });
    await seedCycles(kim, plusDays(today(), -8));

    const maya = await signUp(DEMO_PEOPLE.maya);
    await seedSiblings({ owner: maya, folder });

    const jo = await signUp(DEMO_PEOPLE.jo);
    await seedTwins({ owner: jo, folder });

    for (const account of [sam, robin, alex, kim, maya, jo]) {
      await account.sync.backUp();
      await account.close();
    }
  });
  // Nobody reads the demo mailboxes.
  await pool.query('UPDATE users SET is_email_confirmed = true');
}

async function signUpOnNewPhone(
  person: DemoPerson,
  apiUrl: string,
  folder: string,
): Promise<Account> {
  const session = new Session(nodeServices(apiUrl, folder));
  const account = await session.register({ ...person, password: DEMO_PASSWORD });
  await account.records.update('settings', 'settings', { hasReadNotice: true });
  return account;
}
