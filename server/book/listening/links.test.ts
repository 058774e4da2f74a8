import { aBirthStory } from '@plumlet/core/test/builders';
import jsQR from 'jsqr';

import { replay } from '../../restore/replay';
import { anEdit, at } from '../../test/Caller';
import { sharedServer } from '../../test/testServer';
import { renderPage, textOfPage } from '../press/test/readPdf';
import { aBuild, askForBuild, writeVoiceNote } from '../test/books';
import { codesOf, tokenFor, writeClip } from './test/links';

const server = sharedServer();

const PLAYS = [200, 200];
const SILENT = [404, 404];

const chooseVoices = (parent, draft = {}) =>
  parent.write('bookDraft', { voicesInPrint: true, ...draft }, { id: 'bookDraft' });

const linkTo = async (record, maker) => `/listen/${await tokenFor(server, maker, record)}`;

/** A link in the owner's book, to the partner's voice note. */
async function aLink(fields) {
  const { owner, partner } = await server.aFamily();
  const note = await writeVoiceNote(partner, fields);
  return { owner, partner, note, link: await linkTo(note, owner) };
}

async function switchLinks(parent, isOn) {
  for (const { id } of await codesOf(parent))
    await parent.call('PUT', `/book/links/${id}`, { isOn });
}

const visit = (route, headers) => server.signedOut().get(route, headers);

const answersAt = async (link, file = 'audio') => [
  (await visit(link)).status,
  (await visit(`${link}/${file}`)).status,
];

async function scanCodeIn(pdf) {
  let page = 1;
  while (!(await textOfPage(pdf, page)).includes('First bath')) page++;
  const { data, width, height } = await renderPage(pdf, page);
  return jsQR(new Uint8ClampedArray(data), width, height).data;
}

it('prints a code that plays the voice note to someone with no account', async () => {
  const owner = await server.anOwner();
  await writeVoiceNote(owner);
  await chooseVoices(owner);
  const { id } = await aBuild(owner);
  const { body: pdf } = await owner.get(`/book/builds/${id}/interior.pdf`);

  const scanned = await scanCodeIn(pdf);

  expect(scanned).toMatch(/^http:\/\/127\.0\.0\.1\/listen\/[\w-]{24}$/);
  expect(await answersAt(new URL(scanned).pathname)).toEqual(PLAYS);
});

it('makes no link unless voices in print are chosen', async () => {
  const owner = await server.anOwner();
  await writeVoiceNote(owner);

  const { status } = await askForBuild(owner);

  expect(status).toBe(200);
  expect(await codesOf(owner)).toEqual([]);
});

it('shows the title as typed', async () => {
  const { link } = await aLink({ title: '<b>&"' });

  const { body } = await visit(link);

  expect(String(body)).toContain('&lt;b&gt;&amp;&quot;');
});

it('lets its page load nothing from elsewhere', async () => {
  const { link } = await aLink();

  const { headers } = await visit(link);

  expect(headers.get('content-security-policy')).toContain("default-src 'none'");
});

it('serves the audio in ranges, as an iPhone needs', async () => {
  const { link } = await aLink();

  const reply = await visit(`${link}/audio`, { range: 'bytes=4-7' });

  expect(reply).toMatchObject({ status: 206, body: Buffer.from('ftyp') });
});

it.each(['owner', 'partner'])('stops when the %s switches it off', async (who) => {
  const family = await aLink();

  await switchLinks(family[who], false);

  expect(await answersAt(family.link)).toEqual(SILENT);
});

it('plays again when it is switched back on', async () => {
  const { owner, link } = await aLink();
  await switchLinks(owner, false);

  await switchLinks(owner, true);

  expect(await answersAt(link)).toEqual(PLAYS);
});

it('cannot be switched by another family', async () => {
  const [{ id }] = await codesOf((await aLink()).owner);
  const stranger = await server.anOwner();

  expect((await stranger.call('PUT', `/book/links/${id}`, { isOn: false })).status).toBe(404);
});

it('is the same link in the next book', async () => {
  const { owner, note, link } = await aLink();

  expect(await linkTo(note, owner)).toBe(link);
});

it('lists a note once, however many books print it', async () => {
  const { owner, partner, note } = await aLink({ title: 'Hiccups' });

  await linkTo(note, partner);

  expect(await codesOf(owner)).toMatchObject([
    { kind: 'audio', title: 'Hiccups', occurredAt: note.data.occurredAt, isOn: true },
  ]);
});

it.each(['owner', 'partner'])('stays off in the %s’s next book', async (who) => {
  const family = await aLink();
  await switchLinks(family.owner, false);

  const next = await linkTo(family.note, family[who]);

  expect(await answersAt(next)).toEqual(SILENT);
});

it('stays off once the parent who first printed it has left', async () => {
  const { owner, partner } = await server.aFamily();
  const note = await writeVoiceNote(owner);
  await linkTo(note, partner);
  await switchLinks(owner, false);
  await owner.delete('/family/partner');

  expect(await answersAt(await linkTo(note, owner))).toEqual(SILENT);
});

it('stays off when a restore repeats a format 1 server’s switching off of one link', async () => {
  const { partner, note, link } = await aLink();
  await linkTo(note, partner);
  const { pool } = server.dependencies;
  const { rows } = await pool.query('SELECT id FROM listening_links WHERE user_id = $1', [
    partner.id,
  ]);

  await replay({ transaction: pool }, { type: 'switchedLink', linkId: rows[0].id, isOn: false });

  expect(await answersAt(link)).toEqual(SILENT);
});

describe('silencing every code', () => {
  const silenceAll = (parent) => parent.post('/book/links/silence');

  it('covers a memory that is private just then', async () => {
    const { owner, partner, note, link } = await aLink();
    const hidden = anEdit(note, { private: true });
    await partner.push(hidden);

    await silenceAll(owner);
    await partner.push(anEdit(hidden, { private: false }, at(2)));

    expect(await codesOf(owner)).toMatchObject([{ isOn: false }]);
    expect(await answersAt(link)).toEqual(SILENT);
  });

  it('leaves another family’s alone', async () => {
    const { link } = await aLink();

    await silenceAll((await aLink()).owner);

    expect(await answersAt(link)).toEqual(PLAYS);
  });
});

it.each([
  ['turns private', { private: true }],
  ['is deleted', { deletedAt: '2026-03-24T10:00:00+01:00' }],
  ['is deleted for good', null],
  ['loses its recording', { type: 'moment', mediaIds: [], recording: null }],
])('stops when the memory %s', async (_, change) => {
  const { partner, note, link } = await aLink();

  await partner.push(anEdit(note, change));

  expect(await answersAt(link)).toEqual(SILENT);
});

it('stops when the memory leaves with its author', async () => {
  const { partner, link } = await aLink();

  await partner.delete('/family/partner');

  expect(await answersAt(link)).toEqual(SILENT);
});

it('stops when its maker is removed from the family', async () => {
  const { owner, partner } = await server.aFamily();
  const link = await linkTo(await writeVoiceNote(owner), partner);

  await owner.delete('/family/partner');

  expect(await answersAt(link)).toEqual(SILENT);
});

it.each(['mistyped', '%00'])('plays nothing at /listen/%s', async (token) => {
  expect(await answersAt(`/listen/${token}`)).toEqual(SILENT);
});

it('writes the date as the book’s maker chose, whoever recorded the note', async () => {
  const { owner, partner, link } = await aLink({ occurredAt: '2026-08-14T23:30:00-07:00' });
  await chooseVoices(owner, { dateOrder: 'monthFirst' });
  await chooseVoices(partner, { dateOrder: 'dayFirst' });

  expect(String((await visit(link)).body)).toContain('August 14, 2026');
});

describe('a clip’s code', () => {
  async function aClipLink(...kind) {
    const owner = await server.anOwner();
    const record = await writeClip(owner, ...kind);
    return { owner, record, link: await linkTo(record, owner) };
  }

  it('is made by a book with codes in print', async () => {
    const owner = await server.anOwner();
    await writeClip(owner);
    await chooseVoices(owner);

    await askForBuild(owner);

    expect(await codesOf(owner)).toMatchObject([{ kind: 'video', isOn: true }]);
  });

  it('opens a player that waits to be started', async () => {
    const page = String((await visit((await aClipLink()).link)).body);

    expect(page).toMatch(/<video controls/);
    expect(page).not.toContain('autoplay');
  });

  it('serves the clip in ranges', async () => {
    const reply = await visit(`${(await aClipLink()).link}/video`, { range: 'bytes=4-7' });

    expect(reply).toMatchObject({ status: 206, body: Buffer.from('ftyp') });
  });

  it.each(['video', 'still'])('lets nothing keep its %s', async (file) => {
    const { status, headers } = await visit(`${(await aClipLink()).link}/${file}`);

    expect([status, headers.get('cache-control')]).toEqual([200, 'no-store']);
  });

  it('plays from the birth story', async () => {
    const { link } = await aClipLink('birthStory', aBirthStory);

    expect(await answersAt(link, 'video')).toEqual(PLAYS);
  });

  it('is listed with its still', async () => {
    const { owner, record } = await aClipLink();

    expect(await codesOf(owner)).toMatchObject([
      { kind: 'video', stillId: record.data.mediaIds[0] },
    ]);
  });

  it('stops when it is switched off', async () => {
    const { owner, link } = await aClipLink();

    await switchLinks(owner, false);

    expect(await answersAt(link, 'still')).toEqual(SILENT);
  });

  it.each([
    ['turns private', { private: true }],
    ['is deleted', { deletedAt: '2026-03-24T10:00:00+01:00' }],
    ['loses the clip', { mediaIds: [], photos: [] }],
  ])('stops when the memory %s', async (_, change) => {
    const { owner, record, link } = await aClipLink();

    await owner.push(anEdit(record, change));

    expect(await answersAt(link, 'video')).toEqual(SILENT);
  });
});
