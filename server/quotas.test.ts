import { aMemory } from '@plumlet/core/test/builders';

import { UPLOADS_BY_USER } from './media/routes';
import { PUSHES_BY_USER } from './sync/limitPushBodies';
import { RECORD_QUOTA_BYTES } from './sync/recordQuota';
import { aChange, anEdit, at } from './test/Caller';
import { fillFiles, fillRecords, leaveTries } from './test/limits';
import { aJpeg } from './test/pictures';
import { testServer } from './test/testServer';

const server = testServer({}, { log: { level: 'silent' } });
const query = (sql, values) => server.dependencies.pool.query(sql, values);

const LONGER_TEXT = 'She laughed at the rain all day.';
const APPLIED = { status: 'applied' };
const STORAGE_FULL = { status: 'rejected', code: 'storage_full' };

let owner, memory;
beforeEach(async () => {
  owner = await server.anOwner();
  memory = await owner.write('memory', aMemory({ text: 'She laughed at the rain.' }));
});

describe('an account whose records fill its quota', () => {
  const fillTo = (bytes) => fillRecords(server, owner.id, bytes);
  beforeEach(() => fillTo(RECORD_QUOTA_BYTES));

  it.each([
    ['a new memory', () => aChange('memory', aMemory())],
    ['a new private memory', () => aChange('memory', aMemory({ private: true }))],
    ['a longer text', () => anEdit(memory, { text: LONGER_TEXT })],
  ])('rejects %s', async (_, change) => {
    expect(await owner.push(change())).toMatchObject([STORAGE_FULL]);
  });

  it.each([
    ['a shorter text', { text: 'She laughed.' }],
    ['turning private', { private: true }],
    ['turning private with a longer text', { private: true, text: LONGER_TEXT }],
    ['a move to Recently deleted', { deletedAt: at(1) }],
    ['a deletion for good', null],
  ])('applies %s', async (_, fields) => {
    expect(await owner.push(anEdit(memory, fields))).toMatchObject([APPLIED]);
  });

  it('stores only the changes of a push that it doesn’t reject', async () => {
    await owner.push(aChange('memory', aMemory()), anEdit(memory, { text: 'Rain.' }));

    expect(await owner.sees('memory')).toMatchObject([{ data: { text: 'Rain.' } }]);
  });

  it('rejects a crossed edit that would keep a copy', async () => {
    await owner.push(anEdit(memory, { text: 'She laughed.' }));

    const results = await owner.push(anEdit(memory, { text: 'She slept.' }, at(2)));

    expect(results).toMatchObject([STORAGE_FULL]);
  });

  it('has room again after a deletion', async () => {
    await fillTo(0);
    const long = await owner.write('memory', aMemory({ text: 'Rain. '.repeat(500) }));
    await fillTo(RECORD_QUOTA_BYTES);

    await owner.push(anEdit(long, null));

    expect(await owner.push(aChange('memory', aMemory()))).toMatchObject([APPLIED]);
  });

  it('tells an app of format 1 how to send a change again', async () => {
    owner.format = null;

    const [{ message }] = await owner.push(aChange('memory', aMemory()));

    expect(message).toContain('edit this to send it again');
  });

  describe('twice over', () => {
    beforeEach(() => fillTo(2 * RECORD_QUOTA_BYTES));

    it.each([
      ['a tombstone of what it never had', () => aChange('memory', null)],
      ['new words that turn private', () => anEdit(memory, { private: true, text: LONGER_TEXT })],
    ])('rejects %s', async (_, change) => {
      expect(await owner.push(change())).toMatchObject([STORAGE_FULL]);
    });

    it.each([
      ['turning private', { private: true }],
      ['a deletion for good', null],
    ])('applies %s', async (_, fields) => {
      expect(await owner.push(anEdit(memory, fields))).toMatchObject([APPLIED]);
    });
  });
});

it('keeps each space’s total through edits, moves and a parting', async () => {
  const { partner } = await server.aFamily();
  const [edited, deleted] = [
    await partner.write('memory', aMemory()),
    await partner.write('memory', aMemory()),
  ];
  await partner.push(anEdit(edited, { text: 'A longer story.' }), anEdit(deleted, null));
  await partner.delete('/family/partner');
  await query('DELETE FROM records WHERE id = $1', [memory.id]);

  const miscounted = await query(
    `SELECT id FROM spaces
     WHERE stored_bytes <> (SELECT coalesce(sum(stored_bytes), 0) FROM records WHERE space_id = spaces.id)
       AND id = ANY($1)`,
    [[partner.id, partner.familyId, owner.familyId]],
  );

  expect(miscounted.rows).toEqual([]);
});

it('takes along every memory of a partner who has more than one page of them', async () => {
  const { owner, partner } = await server.aFamily();
  const text = 'Rain. '.repeat(16_000);
  await partner.push(...Array.from({ length: 50 }, () => aChange('memory', aMemory({ text }))));

  await partner.delete('/family/partner');

  expect(await owner.sees('memory')).toHaveLength(0);
});

describe('an account whose files fill its quota', () => {
  let storedId;
  beforeEach(async () => {
    storedId = await owner.uploadPhoto();
    await fillFiles(server, owner.id);
  });

  it('refuses another', async () => {
    const reply = await owner.upload(await aJpeg());

    expect(reply).toMatchObject({ status: 507, body: { code: 'storage_full' } });
  });

  it('still answers a repeated upload', async () => {
    expect((await owner.upload(await aJpeg(), { id: storedId })).status).toBe(200);
  });
});

describe('with one try left of a rate', () => {
  const leaveOneTry = (rate) => leaveTries(server, rate, 1);

  it('a small push is taken', async () => {
    await leaveOneTry(PUSHES_BY_USER);

    expect(await owner.push(aChange('memory', aMemory()))).toMatchObject([APPLIED]);
  });

  it('a large push is told when to come back', async () => {
    await leaveOneTry(PUSHES_BY_USER);
    const changes = [aChange('memory', aMemory({ text: 'Rain. '.repeat(1000) }))];

    const { body, headers } = await owner.post('/sync/push', { changes });

    expect(body.code).toBe('too_many_tries');
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  });

  it('a second upload is refused', async () => {
    await owner.uploadPhoto();
    await leaveOneTry(UPLOADS_BY_USER);
    await owner.uploadPhoto();

    expect((await owner.upload(await aJpeg())).body.code).toBe('too_many_tries');
  });
});

describe('before loading records', () => {
  /** Each file that a record lists counts as 500 bytes, which makes a large one quickly. */
  const inflateMemoryTo = (megabytes) =>
    query(
      `UPDATE records SET data = jsonb_set(data, '{mediaIds}', to_jsonb(array_fill(0, ARRAY[$2::int])))
       WHERE id = $1`,
      [memory.id, megabytes * 2_100],
    );

  it('a push of small changes to large ones is refused', async () => {
    await inflateMemoryTo(1);
    const changes = Array.from({ length: 20 }, () => anEdit(memory, { text: '' }));

    const reply = await owner.post('/sync/push', { changes });

    expect(reply).toMatchObject({ status: 413, body: { code: 'too_large' } });
  });

  it('a push of very many tiny objects is refused', async () => {
    const changes = [anEdit(memory, { extra: Array(300_000).fill({}) })];

    const reply = await owner.post('/sync/push', { changes });

    expect(reply).toMatchObject({ status: 413, body: { code: 'too_large' } });
  });
});
