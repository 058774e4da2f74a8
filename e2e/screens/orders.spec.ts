import { expect, test } from '@playwright/test';
import { aMemory } from '@plumlet/core/test/builders';
import { Client } from 'pg';

import { DEV_DATABASE_URL } from '../../dev/server/databases';
import { writeClip } from '../../server/book/listening/test/links';
import { writeVoiceNote } from '../../server/book/test/books';
import { anEdit } from '../../server/test/Caller';
import { aNewParent, openBook, payInShop, writePhotos } from '../support/bookJournal';
import { SERVER_URL, shoot, shootWith, tap } from '../support/preview';

const onDay = (day) => ({ occurredAt: `2026-${day}T10:00:00+02:00` });

async function goToCheckout(page) {
  await tap(page, 'Continue to checkout');
  await page.frameLocator('iframe[title="Checkout"]').getByLabel('Copies').waitFor();
}

async function openFromMenu(page, name) {
  await tap(page, 'More');
  await tap(page, name);
}

/** No route gives a token out. It is only ever printed. */
async function linkTo({ id }) {
  const database = new Client({ connectionString: DEV_DATABASE_URL });
  await database.connect();
  const { rows } = await database.query('SELECT token FROM listening_links WHERE memory_id = $1', [
    id,
  ]);
  await database.end();
  return `${SERVER_URL}/listen/${rows[0].token}`;
}

test('one softcover volume of two, for one child of two', async ({ page }) => {
  const parent = await aNewParent({ name: 'Wilhelmina-Josephine', birthDate: '2026-03-14' });
  await parent.write('child', { name: 'Pip', birthDate: '2026-12-30' });
  await parent.write('bookDraft', { format: 'softcover' }, { id: 'bookDraft' });
  const letter = { type: 'letter', text: 'Dear you,\n\n'.repeat(3000) };
  const first = await parent.write('memory', aMemory({ ...letter, ...onDay('04-20') }));
  await parent.write('memory', aMemory({ ...letter, ...onDay('05-20') }));

  await openBook(page, parent);
  await tap(page, 'Order print');
  await shootWith(page, 'Continue to checkout', 'orders-sheet');
  await goToCheckout(page);
  await shoot(page, 'orders-shop');
  await page.evaluate(() => globalThis.askForPopup());
  await shoot(page, 'orders-shop-popup');
  await parent.push(anEdit(first, { private: true }));
  await shootWith(page, 'See your orders', 'orders-checkout-lapsed');
  await tap(page, 'Back');
  await tap(page, 'Order print');
  await goToCheckout(page);
  await tap(page, 'Back');
  await openFromMenu(page, 'Your orders');
  await shootWith(page, 'See its pages', 'orders-list');
  await tap(page, 'See its pages');
  await shoot(page, 'orders-pages');
  await tap(page, 'Close');
  await tap(page, 'Discard');
  await shoot(page, 'orders-discard');
  await tap(page, 'Discard the order');
  await goToCheckout(page);
  await payInShop(page);
  await tap(page, 'See your orders');
  await shoot(page, 'orders-paid');
});

test('a softcover at a shop that prints only the hardcover', async ({ page }) => {
  const parent = await aNewParent();
  await writePhotos(parent, ['smile']);
  await parent.write('bookDraft', { format: 'softcover' }, { id: 'bookDraft' });
  await page.route(/\/book\/(shop|orders)$/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), formats: ['hardcover'] } });
  });

  await openBook(page, parent);
  await tap(page, 'Order print');
  await shootWith(page, 'Make the press files', 'orders-not-on-sale');
});

test('codes for voices and clips', async ({ page }) => {
  const parent = await aNewParent();
  const note = await writeVoiceNote(parent, { title: 'The hiccups', ...onDay('04-12') });
  await writeVoiceNote(parent, { title: '', ...onDay('05-02') });
  const title = 'First steps, all the way from the sofa to Grandma';
  const clip = await writeClip(parent, 'memory', (files) =>
    aMemory({ ...files, type: 'photo', title, ...onDay('12-24') }),
  );
  await parent.write('bookDraft', { voicesInPrint: true }, { id: 'bookDraft' });

  await openBook(page, parent);
  await tap(page, 'Save the PDF, free');
  await page.getByText('Save the pages').waitFor();
  await tap(page, 'Close');
  await openFromMenu(page, 'Printed codes');
  await tap(page, '2 May 2026', 'switch');
  await shoot(page, 'codes-list');
  await tap(page, 'Back');
  await tap(page, 'Order print');
  await shootWith(page, /is silent until/, 'codes-in-order');
  await tap(page, 'Close');

  const visitor = await page.context().newPage();
  await visitor.goto(await linkTo(note));
  await shoot(visitor, 'codes-voice-page');
  await visitor.goto(await linkTo(clip));
  await shoot(visitor, 'codes-clip-page');
  await visitor.locator('video').evaluate((video) => video.play());
  await expect(visitor.locator('video')).toHaveJSProperty('ended', true);

  await page.bringToFront();
  await tap(page, 'Chapters', 'radio');
  await tap(page, 'Voices and clips in print', 'switch');
  await shootWith(page, 'Silence them all', 'codes-still-play');
  await tap(page, 'Silence them all');
  await shootWith(page, /are silent/, 'codes-silenced');
  await visitor.reload();
  await shoot(visitor, 'codes-silent-page');
});
