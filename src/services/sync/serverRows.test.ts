import { aCareEntry } from '@plumlet/core/test/builders';

import { TestPhone } from '../test/TestPhone';
import { storeServerRows } from './serverRows';

it.each([
  ['changed', (data) => ({ ...data, note: 'Another' })],
  ['added', (data) => ({ ...data, childId: 'child' })],
  ['removed', ({ note: _note, ...data }) => data],
])('takes a row in which a field was %s under the same stamp', async (_, change) => {
  const phone = await new TestPhone(process.env.TEST_API_URL).startGarden();
  const { database, records } = phone.account;
  const id = await phone.save('careEntry', aCareEntry({ note: 'One' }));
  await phone.sync();
  const row = await records.get('careEntry', id);
  const data = change(row.data);

  await database.write((transaction) => storeServerRows(transaction, [{ ...row, data }]));

  expect(await phone.all('careEntry')).toEqual([data]);
});
