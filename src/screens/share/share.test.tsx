import { aMemory } from '@plumlet/core/test/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { AppPhone, tap } from '../../../e2e/support/AppPhone';
import { offline } from '../../services/test/TestPhone';

const aPhone = () => new AppPhone().startGarden({ babyName: 'Juno' });

it('shares a private memory only after asking', async () => {
  const phone = await aPhone();
  const id = await phone.save('memory', aMemory({ private: true }));
  const { share } = phone.hardware.snapshots;
  await phone.openScreen('ShareMemory', { id });

  await tap('Share the picture');
  await screen.findByText('Share a private memory?');
  expect(share).not.toHaveBeenCalled();
  await tap('Share it');

  await waitFor(() => expect(share).toHaveBeenCalledTimes(1));
});

it('shares a chapter as a PDF under the baby’s name, offline', async () => {
  const phone = await aPhone();
  await phone.save('memory', aMemory());
  phone.network = offline;
  await phone.openScreen('ShareChapter', { id: 'month-1' });

  await tap('Share the PDF');

  await waitFor(() =>
    expect(phone.hardware.printer.share).toHaveBeenCalledWith(
      expect.stringContaining('First bath'),
      'Juno - Month 1.pdf',
      expect.anything(),
    ),
  );
});
