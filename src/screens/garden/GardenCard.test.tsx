import { plusDays, plusMonths, today } from '@plumlet/core/calendar/days';
import { screen } from '@testing-library/react-native';

import { AppPhone, tap } from '../../../e2e/support/AppPhone';
import { mountDrawings } from '../../../e2e/support/drawings';
import { addChildren } from '../../services/family/children';

mountDrawings();

it('opens a sibling’s journal from their plant', async () => {
  const phone = await new AppPhone().startGarden({ date: plusMonths(today(), -20) });
  const dueDate = plusDays(today(), 200);
  await addChildren(phone.account, { stage: 'pregnant', date: dueDate, names: ['Bean'] });
  await phone.open();

  await tap('Bean: open this journal');

  expect(await screen.findByRole('img', { name: 'Green shoots coming up' })).toBeOnTheScreen();
});
