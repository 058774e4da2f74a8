import { randomUUID } from 'node:crypto';

import { aMemory } from '@plumlet/core/test/builders';

import { handOffWith } from '../../dev/shop/handOff';
import { LEDGER_ROOT, ledgerKey } from '../files/keys';
import { restorableServer } from '../restore/test/restorableServer';
import { anEdit } from '../test/Caller';
import { PASSWORD } from '../test/testServer';
import { clearBookFiles } from './clearBookFiles';
import { tokenFor } from './listening/test/links';
import { orderSoftcover } from './orders/test/softcover';
import { anOrder, askForBuild, PRINT_SHOP, writeVoiceNote } from './test/books';
import { aBookHolding } from './test/heldMemories';

const server = restorableServer({
  PRINT_CHECKOUT_URL: PRINT_SHOP.checkoutUrl,
  PRINT_SHOP_SECRET: PRINT_SHOP.secret,
  PRINT_FORMATS: 'hardcover,softcover',
});

const tokens = {};
const orders = {};
let shop, owner, partner, oldNotes, newNote, newRecording, heldMemory;

const statusAt = async (token) => (await fetch(`${server.url}/listen/${token}/audio`)).status;

async function printCodes(notes) {
  for (const [name, note] of Object.entries(notes))
    tokens[name] = await tokenFor(server, owner, note);
  await askForBuild(owner);

  const { links } = (await owner.get('/book/links')).body;
  const { id } = links.find(({ title }) => title === 'Hiccups');
  await partner.call('PUT', `/book/links/${id}`, { isOn: false });
  await partner.push(anEdit(notes.private, { private: true }));
}

async function placeOrders() {
  const withdrawn = await partner.write('memory', aMemory());
  orders.unpaid = (await aBookHolding(server, owner, heldMemory)).order;
  orders.printing = (await aBookHolding(server, owner, withdrawn)).order;
  orders.lapsed = (await aBookHolding(server, owner, withdrawn)).order;
  orders.softcover = await orderSoftcover(server, owner, { journalId: randomUUID() });
  orders.discarded = await anOrder(server, owner);
  await owner.delete(`/book/orders/${orders.discarded.id}`);
  await shop.report(orders.printing.id, 'printing');
  await partner.push(anEdit(withdrawn, { private: true }));
}

// One restore serves every test, since it takes a second or two.
beforeAll(async () => {
  shop = handOffWith(server.url, PRINT_SHOP.secret);
  ({ owner, partner } = await server.aFamily());
  heldMemory = await partner.write('memory', aMemory());
  oldNotes = {
    on: await writeVoiceNote(partner),
    off: await writeVoiceNote(partner, { title: 'Hiccups' }),
    private: await writeVoiceNote(partner),
  };

  await server.backUp();
  newNote = await writeVoiceNote(owner);
  newRecording = (await owner.get(`/media/${newNote.data.recording.id}`)).body;
  await printCodes({ ...oldNotes, new: newNote });
  await placeOrders();
  await server.restore();

  await clearBookFiles.run(undefined, server.dependencies);
  const signedIn = await owner.post('/auth/login', { email: owner.email, password: PASSWORD });
  owner.token = signedIn.body.token;
});

describe('a code that was printed after the backup', () => {
  it('plays', async () => {
    expect(await statusAt(tokens.on)).toBe(200);
  });

  it('plays a newer voice note once a phone has sent it again', async () => {
    await owner.upload(newRecording, { id: newNote.data.recording.id, kind: 'audio' });
    await owner.push(newNote);

    expect(await statusAt(tokens.new)).toBe(200);
  });

  it.each(['off', 'private'])('stays silent if it was turned %s', async (name) => {
    expect(await statusAt(tokens[name])).toBe(404);
  });

  it('stays off in the next book', async () => {
    expect(await statusAt(await tokenFor(server, owner, oldNotes.off))).toBe(404);
  });
});

describe('an order that was placed after the backup', () => {
  const asListed = async (order) =>
    (await owner.get('/book/orders')).body.orders.find(({ id }) => id === order.id);

  it('can still be paid for', async () => {
    expect(await asListed(orders.unpaid)).toEqual({ ...orders.unpaid, title: 'Keepsake book' });
  });

  it('keeps the status that the shop reported', async () => {
    expect((await asListed(orders.printing)).status).toBe('printing');
  });

  it('keeps its files for the shop', async () => {
    const { files } = await shop.order(orders.printing.id);

    expect(String(await shop.file(files.cover))).toBe('%PDF-cover');
  });

  it('keeps its format, volume and child', async () => {
    expect(await asListed(orders.softcover)).toEqual({
      ...orders.softcover,
      title: 'Keepsake book',
    });
  });

  it('stays discarded', async () => {
    expect((await shop.order(orders.discarded.id)).status).toBe('cancelled');
  });

  it('stays lapsed', async () => {
    expect((await asListed(orders.lapsed)).lapse).toBe('memory_gone');
  });
});

it('keeps tokens and titles out of the ledger', async () => {
  const { files } = server.dependencies;
  const names = await files.list(LEDGER_ROOT);

  const ledger = String(await Promise.all(names.map((name) => files.readBytes(ledgerKey(name)))));

  expect(ledger).toContain('madeLinks');
  for (const secret of [tokens.on, 'Juno', 'Hiccups']) expect(ledger).not.toContain(secret);
});
