import { test } from '@playwright/test';
import { plusDays, today } from '@plumlet/core/calendar/days';

import { DEMO_PEOPLE } from '../../dev/seed/demoPeople';
import { pick, shoot, shootWith, signIn, startGarden, tap, type } from '../support/preview';

const LONG_NAMES = ['Wilhelmina-Josephine Aurelia', 'Bartholomew Maximilian'];

const openJournals = (page) => tap(page, /switch or add a child$/);

async function openAddChild(page) {
  await openJournals(page);
  await tap(page, /^Add a child/);
}

async function shootAboutChips(page, name) {
  await page.getByRole('switch', { name: 'Special moment' }).scrollIntoViewIfNeeded();
  await shoot(page, name);
}

async function openSearch(page) {
  await tap(page, 'Memories', 'tab');
  await tap(page, 'Search your memories');
}

async function openNameAndDates(page) {
  await tap(page, 'Settings', 'tab');
  await tap(page, /Name and dates/);
}

test('adding a child, and removing them', async ({ page }) => {
  await startGarden(page, 'Baby born', plusDays(today(), -600));
  await openJournals(page);
  await shoot(page, 'add-1-only-child');
  await tap(page, /^Add a child/);
  await shoot(page, 'add-2-pregnant');
  await tap(page, 'Baby born', 'radio');
  await tap(page, 'Triplets', 'radio');
  await type(page, 'Name or nickname, baby 3', 'Cleo');
  await tap(page, 'Save');
  await shoot(page, 'add-3-born-without-a-date');
  await tap(page, /^A twin/, 'switch');
  await shoot(page, 'add-4-twin');
  await tap(page, /^A twin/, 'switch');
  await tap(page, 'Trying', 'radio');
  await shoot(page, 'add-5-trying');
  await tap(page, 'Save');
  await tap(page, 'Go to your garden');
  await openNameAndDates(page);
  await tap(page, 'Remove this child');
  await shoot(page, 'add-6-remove');
});

test('two journals', async ({ page }) => {
  await signIn(page, DEMO_PEOPLE.maya);
  await openJournals(page);
  await shoot(page, 'siblings-1-journals');
  await tap(page, 'Close');
  await tap(page, 'Photo');
  await shootAboutChips(page, 'siblings-2-about');
  await tap(page, 'Cancel');
  await openSearch(page);
  await shoot(page, 'siblings-3-search');
  await tap(page, 'Bean', 'checkbox');
  await page.getByRole('searchbox').fill('bean');
  await shoot(page, 'siblings-4-search-one');
  await tap(page, /^Telling Otto/);
  await shoot(page, 'siblings-5-memory');
});

test('the shelf and the book of twins', async ({ page }) => {
  await signIn(page, DEMO_PEOPLE.jo);
  await tap(page, 'Memories', 'tab');
  await shootWith(page, /ready to leaf through/, 'twins-6-shelf');
  await tap(page, /ready to leaf through/);
  await page.getByRole('button', { name: 'Zoom in' }).waitFor();
  await shoot(page, 'twins-7-book');
});

test('twins with long names, through to their birth', async ({ page }) => {
  await startGarden(page, 'Baby born', plusDays(today(), -900));
  await openAddChild(page);
  await pick(page, 'Due date', plusDays(today(), 20));
  await tap(page, 'Twins', 'radio');
  await type(page, 'Name or nickname, baby 1', LONG_NAMES[0]);
  await type(page, 'Name or nickname, baby 2', LONG_NAMES[1]);
  await shoot(page, 'long-1-add');
  await tap(page, 'Save');
  await shootWith(page, 'Go to your garden', 'long-2-on-the-way');
  await tap(page, 'Moment');
  await type(page, 'Title', 'Three under three');
  await tap(page, 'Little one', 'checkbox');
  await shootAboutChips(page, 'long-3-about');
  await tap(page, 'Save');
  await tap(page, 'Little one: open this journal');
  await shoot(page, 'long-4-sibling-news');
  await openJournals(page);
  await shoot(page, 'long-5-journals');
  await tap(page, /^Wilhelmina/, 'radio');
  await openSearch(page);
  await shoot(page, 'long-6-search');
  await tap(page, 'Back');

  await tap(page, 'Log', 'tab');
  await shoot(page, 'twins-1-log');
  await tap(page, /Baby is here/);
  await shoot(page, 'twins-2-first-birth');
  await tap(page, 'Save');
  await page.getByText('Baby 2 of 2').waitFor();
  await pick(page, 'Born time', '00:01');
  await shoot(page, 'twins-3-second-birth');
  await tap(page, 'Save');
  await shootWith(page, 'Go to your garden', 'twins-4-hello');
  await tap(page, 'Go to your garden');
  await shoot(page, 'twins-5-home');

  await openNameAndDates(page);
  await page.getByText(`Remove ${LONG_NAMES[1]}`).scrollIntoViewIfNeeded();
  await shoot(page, 'undo-1-name-and-dates');
  await tap(page, `Remove ${LONG_NAMES[1]}`);
  await shoot(page, 'undo-2-remove');
  await tap(page, 'Close');
  await tap(page, 'Cancel');
  await tap(page, 'Home', 'tab');
  await tap(page, /^Your garden/);
  await shoot(page, 'undo-3-birth-chapter');
  await tap(page, /Aurelia ·/);
  await shoot(page, 'undo-4-story');
  await tap(page, 'Delete the birth story');
  await shoot(page, 'undo-5-take-back');
  await tap(page, /here yet$/);
  await shootWith(page, 'Week 38, in bloom', 'undo-6-taken-back');
});
