import { plusDays, today } from '@plumlet/core/calendar/days';
import { screen } from '@testing-library/react-native';

import { AppPhone, tap, type } from '../../e2e/support/AppPhone';
import { doubleTap, touch } from '../../e2e/support/touches';
import { addTwin } from '../services/family/children';

const expecting = () =>
  new AppPhone().startGarden({ stage: 'pregnant', date: plusDays(today(), 10), babyName: 'Ada' });

/** Reads after a relaunch, by when anything that a second tap saved would be there. */
async function stored(phone, kind) {
  await phone.open();
  await screen.findByRole('tab', { name: 'Home' });
  return phone.all(kind);
}

describe.each([
  ['ContractionTimer', 'contraction', 'Start contraction', 'Stop contraction'],
  ['KickCounter', 'kickSession', 'Start counting', 'Stop and save'],
])('on %s', (route, kind, start, stop) => {
  let phone;
  beforeEach(async () => {
    phone = await (await expecting()).openScreen(route);
  });

  it('a double tap on Start leaves the timer running', async () => {
    await doubleTap(start, stop);

    expect(await stored(phone, kind)).toMatchObject([{ end: null }]);
  });

  it('a double tap on Stop starts no other', async () => {
    await tap(start);

    await doubleTap(stop, start);

    expect(await stored(phone, kind)).toHaveLength(1);
  });
});

it('counts both halves of a double tap on the kick pad', async () => {
  await (await expecting()).openScreen('KickCounter');
  await tap('Start counting');

  await doubleTap('Count a kick');

  expect(await screen.findByText('2')).toBeOnTheScreen();
});

it.each([
  ['Wet', 'Wet'],
  ['Left', 'Stop the feed'],
  ['Nap', 'Stop the nap'],
])('takes a double tap on %s for one', async (first, second) => {
  const phone = await (await new AppPhone().startGarden()).open();

  await doubleTap(first, second);

  expect(await stored(phone, 'careEntry')).toMatchObject([{ end: null }]);
});

it('goes on catching up after a double tap on Add', async () => {
  const phone = await new AppPhone().startGarden();
  phone.library = [{ taken: '2026:03:20 10:00:00' }, { taken: '2026:03:21 10:00:00' }];
  const photo = await phone.preparePhoto();
  let finishPhoto;
  const slowPhoto = new Promise((resolve) => (finishPhoto = () => resolve(photo)));
  jest.spyOn(phone, 'preparePhoto').mockReturnValueOnce(slowPhoto);
  await phone.openScreen('CatchUp');
  await tap('Choose photos');

  await doubleTap('Add 2 memories', 'Stop here');
  finishPhoto();

  expect(await screen.findByText('2 memories added')).toBeOnTheScreen();
});

it('leaves the second twin’s birth story open after a double tap on the first one’s Save', async () => {
  const phone = await expecting();
  await addTwin(phone.account, await phone.journal(), 'Ben');
  await phone.openScreen('BirthStoryEditor', { id: 'birthStory', isNewBirth: true });
  await type('The story', 'First out');

  await touch('Save');
  await screen.findByText('Baby 2 of 2');
  await touch('Save', { afterMs: 200 });

  expect(await stored(phone, 'birthStory')).toHaveLength(1);
});
