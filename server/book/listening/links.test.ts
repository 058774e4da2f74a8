import jsQR from 'jsqr';

import { asUser } from '../../database/transactions';
import { anEdit } from '../../test/Caller';
import { testServer } from '../../test/testServer';
import { renderPage, textOfPage } from '../press/test/readPdf';
import { aBuild, askForBuild, writeVoiceNote } from '../test/books';
import { linksTo } from './links';

const server = testServer();

const PLAYS = [200, 200];
const SILENT = [404, 404];

const linksOf = async (parent) => (await parent.get('/book/links')).body.links;

const chooseVoices = (parent, draft = {}) =>
  parent.write('bookDraft', { voicesInPrint: true, ...draft }, { id: 'bookDraft' });

async function linkTo(note, maker) {
  const recordings = [{ memoryId: note.id, fileId: note.data.recording.id }];
  const tokens = await asUser(server.dependencies.pool, maker.id, (transaction) =>
    linksTo(transaction, maker.familyId, recordings),
  );
  return `/listen/${tokens.get(note.id)}`;
}

/** A link in the owner's book, to the partner's voice note. */
async function aLink(fields) {
  const { owner, partner } = await server.aFamily();
  const note = await writeVoiceNote(partner, fields);
  return { owner, partner, note, link: await linkTo(note, owner) };
}

async function switchLinks(parent, isOn) {
  for (const { id } of await linksOf(parent))
    await parent.call('PUT', `/book/links/${id}`, { isOn });
}

const visit = (route, headers) => server.signedOut().get(route, headers);

const answersAt = async (link) => [
  (await visit(link)).status,
  (await visit(`${link}/audio`)).status,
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
  expect(await linksOf(owner)).toEqual([]);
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
  const [{ id }] = await linksOf((await aLink()).owner);
  const stranger = await server.anOwner();

  expect((await stranger.call('PUT', `/book/links/${id}`, { isOn: false })).status).toBe(404);
});

it('is the same link in the next book', async () => {
  const { owner, note, link } = await aLink();

  expect(await linkTo(note, owner)).toBe(link);
});

it('stays off when the next book is made', async () => {
  const { owner, note, link } = await aLink();
  await switchLinks(owner, false);

  await linkTo(note, owner);

  expect(await answersAt(link)).toEqual(SILENT);
});

it('gives the next book a link that plays, after one was switched off', async () => {
  const { owner, note } = await aLink();
  await switchLinks(owner, false);

  const next = await linkTo(note, owner);

  expect(await answersAt(next)).toEqual(PLAYS);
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
