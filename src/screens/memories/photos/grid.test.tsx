import { randomUUID } from 'node:crypto';

import { aMemory } from '@plumlet/core/test/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { AppPhone, tap } from '../../../../e2e/support/AppPhone';
import { AppList } from '../../../components/AppList';

const tenPhotos = (title, occurredAt) =>
  aMemory({ title, occurredAt, mediaIds: Array.from({ length: 10 }, () => randomUUID()) });

const list = () => screen.UNSAFE_getByType(AppList).props;
const loadedPhotos = () => list().data.flatMap(({ photos = [] }) => photos);

it('keeps what was scrolled through when another chapter gets its first photos', async () => {
  const phone = await new AppPhone().startGarden({ date: '2026-03-14' });
  for (let day = 10; day < 30; day++) {
    await phone.save('memory', tenPhotos('May', `2026-05-${day}T12:00:00Z`));
  }
  await phone.openTab('Memories');
  await tap('Photos', 'radio');
  await waitFor(() => {
    list().onEndReached();
    expect(loadedPhotos()).toHaveLength(200);
  });

  await phone.saveInApp('memory', tenPhotos('August', '2026-08-01T12:00:00Z'));

  await screen.findAllByLabelText('Photo: August');
  expect(loadedPhotos().length).toBeGreaterThanOrEqual(200);
});
