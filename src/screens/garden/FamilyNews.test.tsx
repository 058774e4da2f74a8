import { FIRST_CHILD_ID } from '@plumlet/core/records/ids';
import { aBirthStory } from '@plumlet/core/test/builders';
import { screen } from '@testing-library/react-native';

import { AppPhone, tap } from '../../../e2e/support/AppPhone';
import { endPartnership } from '../../services/family/changeFamily';
import { addChildren } from '../../services/family/children';

it('tells the owner that the partner has left', async () => {
  const owner = await new AppPhone().startGarden();
  await endPartnership((await owner.addPartner('Robin')).account);

  await owner.open();

  expect(await screen.findByText(/^Robin has left the garden/)).toBeOnTheScreen();
});

it('leads someone who has joined to sharing what came along', async () => {
  const joiner = await new AppPhone().startGarden();
  await joiner.save('growthEntry', { date: '2026-04-14', weightG: 4400 });
  await joiner.join(await new AppPhone().startGarden());
  await joiner.open();

  await tap('See what came along');
  await tap('Share all with Sam');

  await screen.findByText('Shared with the garden');
  expect(await joiner.all('growthEntry')).toMatchObject([{ private: false }]);
});

it('gives what came along to the child that the parent chooses', async () => {
  const owner = await new AppPhone().startGarden();
  const childId = await addChildren(owner.account, {
    stage: 'baby',
    date: '2024-01-05',
    names: ['Ada'],
  });
  await owner.sync();
  const joiner = await new AppPhone().startGarden();
  await joiner.save('growthEntry', { date: '2026-04-14', weightG: 4400 });
  await joiner.join(owner);
  await joiner.open();

  await tap('See what came along');
  await tap('Ada', 'checkbox');
  await tap('Keep all private');

  await screen.findByText('Kept private');
  expect(await joiner.all('growthEntry')).toMatchObject([{ childId }]);
});

it('asks whose a birth story is that came along alone', async () => {
  const joiner = await new AppPhone().startGarden();
  await joiner.save('birthStory', aBirthStory(), 'birthStory');
  await joiner.join(await new AppPhone().startGarden());
  await joiner.open();

  await tap('See what came along');
  await tap('Save');

  await screen.findByText('Kept private');
  expect(await joiner.all('memory')).toMatchObject([{ childIds: [FIRST_CHILD_ID], private: true }]);
});
