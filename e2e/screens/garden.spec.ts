import { test } from '@playwright/test';
import { plusDays, plusMonths, today } from '@plumlet/core/calendar/days';

import { DEMO_PEOPLE } from '../../dev/seed/demoPeople';
import { pick, shoot, shootWith, signIn, startGarden, tap, type } from '../support/preview';

async function beginAddingChild(page, stage) {
  await tap(page, /switch or add a child$/);
  await tap(page, /^Add a child/);
  await tap(page, stage, 'radio');
}

async function addBornChild(page, name, months) {
  await beginAddingChild(page, 'Baby born');
  await pick(page, 'Birth date', plusMonths(today(), -months));
  await type(page, 'Name or nickname', name);
  await tap(page, 'Save');
  await tap(page, 'Go to your garden');
}

test('a toddler, with a sibling on the way', async ({ page }) => {
  await signIn(page, DEMO_PEOPLE.maya);
  await shoot(page, 'garden-1-toddler');
  await tap(page, 'Bean: open this journal');
  await shoot(page, 'garden-2-sibling');
});

test('twins', async ({ page }) => {
  await signIn(page, DEMO_PEOPLE.jo);
  await shoot(page, 'garden-3-twins');
});

test('the big moments, and a garden that fills up', async ({ page }) => {
  await startGarden(page, 'Trying', plusDays(today(), -40));
  await tap(page, 'Log', 'tab');
  await tap(page, /Add a due date/);
  await pick(page, 'Due date', plusDays(today(), 240));
  await tap(page, 'Save');
  await shootWith(page, 'Go to your garden', 'moment-1-pregnant');
  await tap(page, 'Moment');
  await type(page, 'Title', 'Two lines');
  await tap(page, 'Special moment', 'switch');
  await tap(page, 'Save');
  await shoot(page, 'moment-2-home');

  await addBornChild(page, 'Otto', 34);
  await beginAddingChild(page, 'Baby born');
  await pick(page, 'Birth date', plusMonths(today(), -13));
  await tap(page, 'Twins', 'radio');
  await type(page, 'Name or nickname, baby 1', 'Wilhelmina');
  await type(page, 'Name or nickname, baby 2', 'Bartholomew');
  await tap(page, 'Save');
  await shootWith(page, 'Go to your garden', 'moment-3-twins');
  await tap(page, 'Go to your garden');
  await shoot(page, 'garden-4-three');

  await addBornChild(page, 'Cleo', 60);
  await shoot(page, 'garden-5-four');
  await beginAddingChild(page, 'Trying');
  await tap(page, 'Save');
  await shootWith(page, 'Go to your garden', 'moment-4-trying');
  await tap(page, 'Go to your garden');
  await tap(page, 'Otto: open this journal');
  await shoot(page, 'garden-6-five');
  await tap(page, /switch or add a child$/);
  await shoot(page, 'garden-7-journals');

  await tap(page, 'Little one', 'radio');
  await tap(page, 'Log', 'tab');
  await tap(page, /This pregnancy has ended/);
  await tap(page, 'Let the garden rest');
  await tap(page, 'Home', 'tab');
  await shoot(page, 'garden-8-resting');
  await tap(page, 'Otto: open this journal');
  await tap(page, /switch or add a child$/);
  await shoot(page, 'garden-9-resting-in-list');
});
