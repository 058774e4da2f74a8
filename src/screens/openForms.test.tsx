import { instantAt } from '@plumlet/core/calendar/days';
import { aBirthStory, aCareEntry } from '@plumlet/core/test/builders';
import { waitFor } from '@testing-library/react-native';

import { AppPhone, pick, tap, type } from '../../e2e/support/AppPhone';

const at = (time) => instantAt('2026-03-23', time);
const aNap = () => aCareEntry({ kind: 'nap', feedType: null, ml: null, start: at('12:00') });

// Each form is mounted alone, so the navigator complains when it closes.
beforeAll(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));

let phone;
beforeEach(async () => {
  phone = await new AppPhone().startGarden();
});

async function editOnAnotherPhone(kind, id, fields) {
  await phone.sync();
  const other = await phone.anotherPhone();
  await other.account.records.update(kind, id, fields);
  await other.sync();
  await phone.sync();
}

const expectStored = (kind, fields) =>
  waitFor(async () => expect(await phone.all(kind)).toMatchObject([fields]));

describe('a form that was open during another phone’s edit', () => {
  it('keeps a corrected birth time and weight beside its story', async () => {
    const id = await phone.save('birthStory', aBirthStory(), 'birthStory');
    const corrections = { bornAt: '2026-03-14T23:50:00+01:00', weightG: 3540 };
    await phone.openScreen('BirthStoryEditor', { id });
    await type('The story', 'At last');
    await editOnAnotherPhone('birthStory', id, corrections);

    await tap('Save');

    await expectStored('birthStory', { ...corrections, text: 'At last' });
  });

  it('keeps a nap’s end beside its note', async () => {
    const id = await phone.save('careEntry', aNap());
    await phone.openScreen('CareEditor', { id });
    await type('Note', 'In the pram');
    await editOnAnotherPhone('careEntry', id, { end: at('13:00') });

    await tap('Save');

    await expectStored('careEntry', { end: at('13:00'), note: 'In the pram' });
  });

  it('keeps the earlier end of a nap that it stops again', async () => {
    const id = await phone.save('careEntry', aNap());
    await phone.openScreen('CareEditor', { id });
    await tap(/Still going/, 'switch');
    await pick('End date', '2026-03-23');
    await pick('End time', '16:00');
    await type('Note', 'Forgot to stop it');
    await editOnAnotherPhone('careEntry', id, { end: at('13:00') });

    await tap('Save');

    await expectStored('careEntry', { end: at('13:00'), note: 'Forgot to stop it' });
  });

  it('keeps the book’s colour beside its dedication', async () => {
    await phone.openScreen('BookWords');
    await type('Dedication', 'For Nan');
    await editOnAnotherPhone('bookDraft', 'bookDraft', { theme: 'plum' });

    await tap('Save');

    await expectStored('bookDraft', { theme: 'plum', dedication: 'For Nan' });
  });
});
