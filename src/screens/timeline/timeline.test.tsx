import { defaultTimeOn } from '@plumlet/core/photos/photoDate';
import { aCareEntry, aMemory } from '@plumlet/core/test/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { AppPhone, tap } from '../../../e2e/support/AppPhone';

let phone;
beforeEach(async () => {
  phone = await new AppPhone().startGarden({ date: '2026-03-14' });
  await phone.save('careEntry', aCareEntry({ start: '2026-03-23T02:10:00+01:00' }));
  await phone.save(
    'memory',
    aMemory({ title: 'A smile', private: true, occurredAt: '2026-04-20T09:00:00+02:00' }),
  );
  await phone.openTab('Timeline');
  await screen.findByText('A smile');
});

it('shows a lock on what is private', async () => {
  expect(screen.getAllByLabelText('Private')).toHaveLength(1);
});

it('calls an untitled memory by its time, beneath its day’s heading', async () => {
  await phone.save('memory', aMemory({ title: '', occurredAt: '2026-04-21T16:00:00+02:00' }));

  expect(await screen.findByText('16:00')).toBeOnTheScreen();
  expect(screen.getAllByText(/^21 April/)).toHaveLength(1);
});

it('makes up no time for a memory that was given only a day', async () => {
  await phone.save(
    'memory',
    aMemory({ title: 'Tickles', occurredAt: defaultTimeOn('2026-04-21') }),
  );

  await screen.findByText('Tickles');
  expect(screen.queryByText(/12:00/)).toBeNull();
});

it('narrows to one type', async () => {
  await tap('Feeds', 'checkbox');

  expect(await screen.findByText(/Bottle/)).toBeOnTheScreen();
  expect(screen.queryByText('A smile')).toBeNull();
});

it('keeps later days within reach after a jump back to a chapter', async () => {
  await tap('Jump to a chapter');
  await tap(/Getting to know you/);

  await screen.findByText('Back to today');
  expect(await screen.findByText(/Bottle/)).toBeOnTheScreen();
  expect(await screen.findByText('A smile')).toBeOnTheScreen();
});

it('says that a chapter has none of the chosen type, in place of another chapter’s', async () => {
  await tap('Jump to a chapter');
  await tap(/Month 2 /);

  await tap('Feeds', 'checkbox');

  expect(await screen.findByText(/no feeds from the days of “Month 2”/)).toBeOnTheScreen();
  expect(screen.queryByText(/Bottle/)).toBeNull();
});

it('shows a change on coming back to it', async () => {
  await tap(/A smile/);

  await tap(/^Delete/);

  expect(await screen.findByText(/Bottle/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('A smile')).toBeNull());
});
