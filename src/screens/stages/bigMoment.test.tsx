import { setTimeout } from 'node:timers/promises';

import { plusDays, today } from '@plumlet/core/calendar/days';
import { screen } from '@testing-library/react-native';

import { AppPhone, pick, tap, type } from '../../../e2e/support/AppPhone';
import { openFromLog, pregnantPhone, tryingPhone } from '../../../e2e/support/expecting';
import { addTwin } from '../../services/family/children';
import { endPregnancy } from '../../services/pregnancy/stages';
import { openJournalId } from '../../services/store/journals';

afterEach(() => jest.restoreAllMocks());

describe('saving a pregnancy', () => {
  let phone;

  beforeEach(async () => {
    phone = await tryingPhone();
    await openFromLog(phone, /Add a due date/);
    await pick('Due date', plusDays(today(), 240));
    await tap('Save');
    await screen.findByText('Someone is on the way');
  });

  it('shows the shoots in place of the Log tab’s menu', () => {
    expect(screen.getByRole('img', { name: 'Green shoots coming up' })).toBeOnTheScreen();
    expect(screen.queryByText('This pregnancy has ended')).toBeNull();
  });

  it('ends on Home', async () => {
    await tap('Go to your garden');

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  it('gives way to the resting garden if the other parent ends it', async () => {
    await phone.sync();
    const partner = await phone.addPartner();
    await endPregnancy(partner.account, (await partner.journal()).dates, today());
    await partner.sync();

    await phone.reconnect();

    expect(await screen.findByRole('button', { name: /Resting for now/ })).toBeOnTheScreen();
  });
});

it.each(['Save', 'Cancel'])(
  'greets twins together, after %s on the last one’s story',
  async (label) => {
    const phone = await pregnantPhone(2);
    await addTwin(phone.account, await phone.journal(), 'Ben');
    await openFromLog(phone, /Baby is here/);
    await type('Name', 'Ada');
    await tap('Save');
    await screen.findByText('Baby 2 of 2');

    await tap(label);

    expect(await screen.findByText('Hello, Ada and Ben')).toBeOnTheScreen();
  },
);

it('keeps a new sibling’s first memory in their own journal, however slowly the family is read', async () => {
  const phone = await new AppPhone().startGarden();
  await phone.open();
  await tap(/switch or add a child/);
  await tap(/Add a child/);
  await pick('Due date', plusDays(today(), 240));
  jest.spyOn(openJournalId, 'read').mockImplementation(() => setTimeout(1000, null));
  await tap('Save');

  await tap('Moment');
  await type('Title', 'Two lines');
  await tap('Save');

  expect(await screen.findByText('Kept in “First shoots”')).toBeOnTheScreen();
});
