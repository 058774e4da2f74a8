import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { test } from '@playwright/test';
import { plusDays, today } from '@plumlet/core/calendar/days';
import { aBirthStory, aCareEntry, aMemory } from '@plumlet/core/test/builders';

import { unzip } from '../../server/export/test/unzip';
import { aNewParent, turnPages, writePhotos } from '../support/bookJournal';
import { daysAgo } from '../support/loss';
import { pick, shoot, signIn, tap } from '../support/preview';

const dayAgo = (days) => plusDays(today(), -days);

/** Numbers a tour's screenshots in the order that they are taken. */
function cameraFor(page, tour) {
  let count = 0;
  return (name) => shoot(page, `${tour}-${String(++count).padStart(2, '0')}-${name}`);
}

async function visitTabs(page, snap) {
  for (const tab of ['Home', 'Log', 'Timeline', 'Settings', 'Memories']) {
    await tap(page, tab, 'tab');
    await snap(tab.toLowerCase());
  }
  await tap(page, 'Search your memories');
  await snap('search');
  await tap(page, 'Back');
  await tap(page, /switch or add a child/);
  await snap('journals');
  await tap(page, 'Close');
  await tap(page, 'New memory');
  for (const type of ['Moment', 'Letter']) {
    await tap(page, type, 'radio');
    await snap(type.toLowerCase());
  }
  await tap(page, 'Cancel');
}

async function visitLogs(page, snap, titles) {
  await tap(page, 'Log', 'tab');
  for (const title of titles) {
    await tap(page, new RegExp(`^${title}`));
    await snap(title.split(' ')[0].toLowerCase());
    await tap(page, 'Back');
  }
}

async function visitChapter(page, snap, title) {
  await tap(page, new RegExp(title, 'i'));
  await snap('chapter');
  await tap(page, 'Back');
}

async function openBook(page, snap) {
  await tap(page, /^Your keepsake book/);
  await page.getByText('The cover · swipe to open').waitFor();
  await snap('book');
}

async function leafThrough(page, snap, spreads) {
  for (let turned = 0; turned < spreads; turned++) {
    await turnPages(page, 1);
    await snap('pages');
  }
  await tap(page, 'Back');
}

async function readExport(page, snap, parent) {
  const files = await unzip((await parent.get('/export')).body);
  const pathOf = (name) => test.info().outputPath(name);
  for (const [name, bytes] of Object.entries(files)) {
    await mkdir(path.dirname(pathOf(name)), { recursive: true });
    await writeFile(pathOf(name), bytes);
  }
  for (const name of Object.keys(files).filter((name) => name.endsWith('.html'))) {
    await page.goto(pathToFileURL(pathOf(name)).href);
    await snap('export');
  }
}

test('a pregnancy that ended, and the next one', async ({ page }) => {
  const snap = cameraFor(page, 'ended');
  const parent = await aNewParent({ name: 'Bean' });
  const span = { start: daysAgo(100), end: daysAgo(100, '12:01') };
  const scan = { title: 'There you are', text: 'You waved.', special: true };
  await parent.write('pregnancy', { dueDate: dayAgo(-20), endedOn: null });
  await writePhotos(parent, ['scan'], { ...scan, occurredAt: daysAgo(100) });
  await parent.write('kickSession', { ...span, kicks: 7 });
  await parent.write('contraction', span);
  await parent.write('weightEntry', { date: dayAgo(100), kg: 68 });

  await signIn(page, parent);
  await tap(page, 'Log', 'tab');
  await tap(page, /This pregnancy has ended/);
  await pick(page, 'The chapter’s last day', dayAgo(90));
  await snap('asking');
  await tap(page, 'Let the garden rest');
  await visitTabs(page, snap);
  await tap(page, 'Settings', 'tab');
  await tap(page, /^Name and dates/);
  await snap('name-and-dates');
  await tap(page, 'Cancel');
  await tap(page, 'Memories', 'tab');
  await tap(page, /^Bring in earlier photos/);
  await snap('catching-up');
  await tap(page, 'Back');
  await visitChapter(page, snap, 'Held close');
  await openBook(page, snap);
  await tap(page, 'Choose the chapters');
  await snap('book-chapters');
  await tap(page, 'Held close', 'checkbox');
  await tap(page, 'Preview', 'radio');
  await leafThrough(page, snap, 4);
  await visitLogs(page, snap, ['Cycle log']);
  await tap(page, 'Show earlier entries');
  await snap('log-asked');
  await visitLogs(page, snap, ['Kick counter']);

  await tap(page, /^Try again/);
  await snap('trying-again');
  await tap(page, /I’m pregnant/);
  await pick(page, 'Due date', dayAgo(-228));
  await tap(page, 'Save');
  await snap('expecting-again');
  await tap(page, 'Go to your garden');
  await visitTabs(page, snap);
  await visitLogs(page, snap, ['Kick counter', 'Contraction timer', 'Weight']);
  await readExport(page, snap, parent);
});

async function parentOfJuno() {
  const parent = await aNewParent({ name: 'Juno', birthDate: dayAgo(70) });
  await parent.write('birthStory', aBirthStory({ bornAt: daysAgo(70, '04:12') }));
  await writePhotos(parent, ['bathBliss'], { special: true, occurredAt: daysAgo(60) });
  await parent.write('careEntry', aCareEntry({ start: daysAgo(51) }));
  await parent.write('growthEntry', { date: dayAgo(55), weightG: 3900 });
  await parent.write(
    'memory',
    aMemory({ title: 'By the river', text: 'We walked.', occurredAt: daysAgo(3) }),
  );
  return parent;
}

async function openNameAndDates(page, snap, parent) {
  await signIn(page, parent);
  await tap(page, 'Settings', 'tab');
  await tap(page, /^Name and dates/);
  await snap('name-and-dates');
}

async function confirmRest(page, snap, button) {
  await pick(page, 'Resting since', dayAgo(50));
  await snap('asking');
  await tap(page, button);
  await page.getByText(/is resting/).scrollIntoViewIfNeeded();
  await snap('resting');
  await tap(page, 'Cancel');
}

test('a tree that rests', async ({ page }) => {
  const snap = cameraFor(page, 'tree');
  const parent = await parentOfJuno();

  await openNameAndDates(page, snap, parent);
  await tap(page, 'Let this tree rest');
  await confirmRest(page, snap, 'Let the tree rest');
  await visitTabs(page, snap);
  await visitChapter(page, snap, 'With love, always');
  await openBook(page, snap);
  await leafThrough(page, snap, 6);
  await visitLogs(page, snap, ['Baby log', 'Growth', 'Birth story']);
  await readExport(page, snap, parent);
});

test('a twin who rests', async ({ page }) => {
  const snap = cameraFor(page, 'twin');
  const parent = await parentOfJuno();
  await parent.write('child', {
    name: 'Pip',
    birthDate: dayAgo(70),
    journalId: 'child',
    position: 1,
  });

  await openNameAndDates(page, snap, parent);
  await tap(page, 'Let one child’s story rest');
  await tap(page, 'Juno', 'radio');
  await confirmRest(page, snap, 'Let their story rest');
  await visitTabs(page, snap);
  await openBook(page, snap);
  await tap(page, 'Back');
  await visitLogs(page, snap, ['Baby log', 'Growth']);
  await readExport(page, snap, parent);
});
