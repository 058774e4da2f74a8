import { randomUUID } from 'node:crypto';
import { mkdir, readFile } from 'node:fs/promises';

import { test } from '@playwright/test';
import { aMemory } from '@plumlet/core/test/builders';

import { DEMO_PASSWORD } from '../../dev/seed/demoPeople';
import { drawPicture } from '../../dev/seed/pictures/drawPicture';
import { Caller } from '../../server/test/Caller';
import { SERVER_URL, signIn, tap } from './preview';

/** Someone new with a baby and an empty journal, who can write to it through the API. */
export async function aNewParent(child = { birthDate: '2026-03-14' }) {
  const { body } = await new Caller(SERVER_URL).post('/auth/register', {
    email: `${randomUUID().slice(0, 8)}@example.com`,
    password: DEMO_PASSWORD,
    displayName: 'Noor',
  });
  const parent = new Caller(SERVER_URL, body);
  await parent.post('/family');
  await parent.write('settings', { hasReadNotice: true }, { id: 'settings' });
  await parent.write('child', child, { id: 'child' });
  return parent;
}

export async function writePhotos(parent, scenes, fields = {}) {
  const { outputDir } = test.info();
  await mkdir(outputDir, { recursive: true });
  const photos = [];
  for (const scene of scenes) {
    const { uri, width, height } = await drawPicture([scene], outputDir);
    photos.push({ id: (await parent.upload(await readFile(uri))).id, width, height });
  }
  const mediaIds = photos.map(({ id }) => id);
  return parent.write('memory', aMemory({ type: 'photo', photos, mediaIds, ...fields }));
}

export async function openBook(page, person) {
  await signIn(page, person);
  await tap(page, 'Memories', 'tab');
  await tap(page, /^Your keepsake book/);
  await page.getByText(/private memor/).waitFor();
}

export async function turnPages(page, spreads) {
  for (let turned = 0; turned < spreads; turned++) await tap(page, 'Next pages');
}

export async function payInShop(page) {
  const shop = page.frameLocator('iframe[title="Checkout"]');
  await shop.getByLabel('Copies').selectOption('2');
  await shop.getByLabel('Name').fill('Noor');
  await shop.getByLabel('Address').fill('1 Orchard Lane');
  await shop.getByRole('button', { name: 'Pretend to pay' }).click();
}
