import { aMemory } from '@plumlet/core/test/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { AppPhone, tap, type } from '../../../e2e/support/AppPhone';
import { endPregnancyOn, expectBean } from '../../../e2e/support/loss';

let phone;
beforeEach(async () => {
  phone = await new AppPhone().startGarden({ date: '2026-03-14' });
});

async function openChapter(title) {
  await phone.openTab('Memories');
  await tap(new RegExp(title));
}

it('shows a memory on the day where it happened, whatever the reader’s time zone', async () => {
  await phone.save('memory', aMemory({ occurredAt: '2026-03-23T00:10:00+14:00' }));

  await openChapter('Getting to know you');

  expect(await screen.findByText('23 March · 9 days old · by you')).toBeOnTheScreen();
});

it('gives an empty chapter no count of nothing', async () => {
  await phone.openTab('Memories');

  expect(await screen.findByText('Getting to know you')).toBeOnTheScreen();
  expect(screen.queryByText(/\b0 memories/)).toBeNull();
});

it('reads on into the next chapter', async () => {
  await phone.save('memory', aMemory({ title: 'A smile', occurredAt: '2026-04-20T09:00:00Z' }));
  await openChapter('Getting to know you');

  await tap(/Next · Month 2/);

  expect(await screen.findByText('A smile')).toBeOnTheScreen();
});

it('saves a chapter’s title, opening and cover', async () => {
  const photo = await phone.addPhoto();
  await phone.save('memory', aMemory({ type: 'photo', photos: [photo], mediaIds: [photo.id] }));
  await openChapter('Getting to know you');

  await tap('Edit this chapter');
  await type('Title', ' The blur ');
  await type('Opening words', 'Cold tea, mostly.');
  await tap('Photo 1, from First bath', 'checkbox');
  await tap('Save');

  expect(await screen.findByRole('heading', { name: 'The blur' })).toBeOnTheScreen();
  expect(await phone.all('chapterDetails')).toEqual([
    { title: 'The blur', opening: 'Cold tea, mostly.', coverPhotoId: photo.id },
  ]);
});

it('brings a chapter’s opening words back after the app is killed', async () => {
  await openChapter('Getting to know you');
  await tap('Edit this chapter');
  await type('Opening words', 'Cold tea, mostly.');

  await openChapter('Getting to know you');
  await tap('Edit this chapter');

  expect(await screen.findByLabelText('Opening words')).toHaveDisplayValue('Cold tea, mostly.');
});

it('keeps an opening that arrived while the title was being changed', async () => {
  await openChapter('Getting to know you');
  await tap('Edit this chapter');
  await type('Title', 'The blur');

  await phone.save('chapterDetails', { opening: 'Cold tea, mostly.' }, 'chapter:month-1');
  await tap('Save');

  expect(await screen.findByRole('heading', { name: 'The blur' })).toBeOnTheScreen();
  expect(screen.getByText('Cold tea, mostly.')).toBeOnTheScreen();
});

it('explains a chapter that went away while it was open', async () => {
  await openChapter('Getting to know you');

  await phone.saveInApp('child', { birthDate: null }, 'child');

  expect(await screen.findByText(/Your dates have changed/)).toBeOnTheScreen();
});

it('finds a memory as its words are typed, and shows where', async () => {
  await phone.save('memory', aMemory({ title: 'Visitors', text: 'Then Zoë came by.' }));
  await phone.openTab('Memories');
  await tap('Search your memories');

  await type('Search your memories', 'zoe');

  expect(await screen.findByText('Zoë')).toBeOnTheScreen();
  expect(screen.getByText('Then Zoë came by.')).toBeOnTheScreen();
});

it('gives the year in a chapter whose dates don’t', async () => {
  await phone.save('memory', aMemory({ occurredAt: '2024-05-02T10:00:00Z' }));

  await openChapter('Hoping for you');

  expect(await screen.findByText('2 May 2024 · by you')).toBeOnTheScreen();
});

it('leads from a photo in the grid to its memory', async () => {
  const photo = await phone.addPhoto();
  await phone.save(
    'memory',
    aMemory({ text: 'So much splashing.', photos: [photo], mediaIds: [photo.id] }),
  );
  await phone.openTab('Memories');

  await tap('Photos', 'radio');
  await tap('Photo: First bath');
  await tap(/See memory/);

  expect(await screen.findByText('So much splashing.')).toBeOnTheScreen();
});

it('keeps a first under the parent’s own title', async () => {
  await phone.openTab('Memories');
  await tap('Firsts', 'radio');

  await tap('Keep a first');
  await type('Title', 'The sea');
  await tap('Save');

  expect(await screen.findByRole('button', { name: /^The sea/ })).toBeOnTheScreen();
});

it('unmarks a memory that was a first by its title', async () => {
  const id = await phone.save('memory', aMemory({ title: 'First bath' }));
  await phone.openTab('Memories');
  await tap('Firsts', 'radio');
  await tap(/^First bath/);
  await tap('Edit');

  await tap(/^A first/, 'switch');
  await tap('Save');

  await screen.findByText(/^Kept in/);
  expect((await phone.account.records.get('memory', id)).data.first).toBe(false);
});

it('removes the words of a chapter that is gone', async () => {
  await phone.save('chapterDetails', { opening: 'Cold tea, mostly.' }, 'chapter:between');
  await openChapter('Hoping for you');
  await screen.findByText('Cold tea, mostly.');

  await tap('Remove these words');
  await tap('Remove');

  await waitFor(() => expect(screen.queryByText('Cold tea, mostly.')).toBeNull());
});

it('shows an ended pregnancy’s photos only when asked', async () => {
  phone = await expectBean(new AppPhone());
  await endPregnancyOn(phone);
  await phone.openTab('Memories');
  await tap('Photos', 'radio');
  await screen.findByText('Show earlier entries');
  expect(screen.queryByLabelText('Photo: The scan')).toBeNull();

  await tap('Show earlier entries');

  expect(await screen.findByLabelText('Photo: The scan')).toBeOnTheScreen();
});
