import { test } from '@playwright/test';

import { DEMO_PEOPLE } from '../../dev/seed/demoPeople';
import { shoot, signIn, tap, type } from '../support/preview';

const search = (page, words) => page.getByRole('searchbox').fill(words);

test('two voices', async ({ page }) => {
  await signIn(page, DEMO_PEOPLE.sam);
  await tap(page, 'Memories', 'tab');
  await tap(page, 'Search your memories');
  await search(page, 'ear');
  await shoot(page, 'voices-01-search-chapters');
  await search(page, 'knees');
  await shoot(page, 'voices-02-search-lines');
  await tap(page, /^The sea/);
  await shoot(page, 'voices-03-their-lines');
  await tap(page, 'Share as a picture');
  await shoot(page, 'voices-03-their-lines-shared');
  await tap(page, 'Back');
  await tap(page, 'Back');

  await search(page, 'all that water');
  await tap(page, /^All that water/);
  await shoot(page, 'voices-04-invitation');
  await tap(page, 'Add a few lines');
  await type(page, 'What do you remember?', 'You slept all the way home, with sand in your fist.');
  await shoot(page, 'voices-05-writing');
  await tap(page, 'Save');
  await shoot(page, 'voices-06-your-lines');
  await tap(page, 'Edit your lines');
  await tap(page, 'Delete');
  await shoot(page, 'voices-07-removed');
});
