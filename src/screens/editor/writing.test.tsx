import { aMemory } from '@plumlet/core/test/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { AppPhone, tap, type } from '../../../e2e/support/AppPhone';
import { inEditor, launchEditor, save } from './test/editor';

it('says what an empty memory needs', async () => {
  await inEditor();

  await tap('Save');

  expect(await screen.findByText('Add a photo or a few words, then save.')).toBeOnTheScreen();
});

it('brings 500 words back after the app is killed', async () => {
  const words = 'small hours '.repeat(250);
  const phone = await inEditor('Letter');
  await type('Your letter', words);
  await screen.findByText(/Draft kept/);

  await launchEditor(phone);
  await tap(/Carry on with your letter/);

  expect(await screen.findByLabelText('Your letter')).toHaveProp('defaultValue', words);
});

it('starts blank again after a save', async () => {
  const phone = await inEditor();
  await type('Title', 'First bath');
  await save(phone);

  await launchEditor(phone);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

it('keeps a draft that was set aside for another memory', async () => {
  const phone = await inEditor();
  await type('Title', 'Unfinished');
  await tap('Cancel');
  await tap('Keep draft');
  await launchEditor(phone);
  await tap('Keep it, and start another');
  await screen.findByText('A draft is kept as you write');
  await type('Title', 'Quick one');
  await save(phone);

  await launchEditor(phone);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Unfinished');
});

it('reaches an older draft while a newer one is unfinished', async () => {
  const phone = await inEditor();
  await type('Title', 'The older one');
  await screen.findByText('Draft kept on this phone');
  await launchEditor(phone);
  await tap('Keep it, and start another');
  await screen.findByText('A draft is kept as you write');
  await type('Title', 'The newer one');

  await tap('1 other draft');
  await tap(/The older one/);

  expect(await screen.findByDisplayValue('The older one')).toBeOnTheScreen();
});

it('turns a moment into a letter with a greeting and a sign-off', async () => {
  const phone = await inEditor('Moment');
  await type('What happened?', 'You took hold of my finger.');

  await tap('Letter', 'radio');

  expect(await save(phone)).toMatchObject({
    type: 'letter',
    greeting: 'Dear Juno,',
    text: 'You took hold of my finger.',
    signOff: 'With love, Sam',
  });
});

it('stores a chapter chosen by hand', async () => {
  const phone = await inEditor('Moment');
  await tap('First bath', 'checkbox');

  await tap(/Suggested by the date/);
  await tap('Birth', 'radio');

  expect(await save(phone)).toMatchObject({ title: 'First bath', chapterId: 'birth' });
});

it('keeps both texts when another phone edits the memory meanwhile', async () => {
  const phone = await new AppPhone().startGarden();
  const id = await phone.save('memory', aMemory());
  await phone.sync();
  const tablet = await phone.anotherPhone();
  await phone.open();
  await tap(/First bath/);
  await tap(/^Edit/);
  await type('What happened?', 'From the phone');
  await tablet.account.records.update('memory', id, { text: 'From the tablet' });
  await tablet.sync();
  await phone.reconnect();
  await waitFor(async () =>
    expect(await phone.all('memory')).toMatchObject([{ text: 'From the tablet' }]),
  );

  await save(phone);

  const texts = async () => (await phone.all('memory')).map(({ text }) => text).sort();
  await waitFor(async () => expect(await texts()).toEqual(['From the phone', 'From the tablet']));
});

it('doesn’t suggest a first that is kept already', async () => {
  const phone = await new AppPhone().startGarden();
  await phone.save('memory', aMemory({ title: 'first  Steps!' }));

  await phone.openScreen('MemoryEditor', { type: 'moment' });

  expect(await screen.findByText('First bath')).toBeOnTheScreen();
  expect(screen.queryByText('First steps')).toBeNull();
});
