import { readFileSync } from 'node:fs';

import { THEMES } from '@plumlet/core/book/themes';
import { aMemory } from '@plumlet/core/test/builders';
import { screen, waitFor } from '@testing-library/react-native';
import { Client } from 'pg';

import { PRICE_LIST } from '../../../../dev/shop/prices';
import { tap } from '../../../../e2e/support/AppPhone';
import { answering, offline, onlyFor } from '../../../services/test/TestPhone';
import { aPhoneWith, openBook } from '../test/openBook';

// The press gives way to other work, so it is slow on a busy machine.
const AFTER_BUILD = { timeout: 120_000 };

async function makePdf(phone) {
  await openBook(phone);
  await tap('Save the PDF, free');
  await screen.findByText('Save the pages', {}, AFTER_BUILD);
}

async function openCheckout(phone) {
  await openBook(phone);
  await tap('Order print');
  await tap('Continue to checkout');
  await screen.findByLabelText('The shop’s page', {}, AFTER_BUILD);
}

async function saveFile(phone, label) {
  await screen.findByText(label, {}, AFTER_BUILD);
  await tap(label);
  await waitFor(() => expect(phone.shared).toHaveLength(1), AFTER_BUILD);
  const [{ name, uri }] = phone.shared;
  return { name, start: readFileSync(uri, 'latin1').slice(0, 5) };
}

async function withPartnersMemory() {
  const phone = await aPhoneWith();
  const partner = await phone.addPartner();
  const memoryId = await partner.save('memory', aMemory());
  await partner.sync();
  await phone.sync();
  async function makePrivate() {
    await partner.account.records.update('memory', memoryId, { private: true });
    await partner.sync();
  }
  return { phone, makePrivate };
}

async function letAnHourPass({ account }) {
  const database = new Client({ connectionString: process.env.TEST_DATABASE_URL });
  await database.connect();
  await database.query(
    `UPDATE book_builds SET wanted_at = wanted_at - interval '61 minutes' WHERE user_id = $1`,
    [account.userId],
  );
  await database.end();
}

describe('the free PDF', () => {
  it('is made again and saved with one tap, after it was left open for an hour', async () => {
    const phone = await aPhoneWith({});
    await makePdf(phone);
    await letAnHourPass(phone);

    const file = await saveFile(phone, 'Save the pages');

    expect(file).toEqual({ name: 'The story of you - pages.pdf', start: '%PDF-' });
  });

  it('has the colours that were chosen just before', async () => {
    const phone = await aPhoneWith({});
    const send = jest.fn(offline);
    phone.network = onlyFor('/book/builds', send);
    await openBook(phone);
    await tap('Cover', 'radio');

    await tap('Plum', 'radio');
    await tap('Preview', 'radio');
    await tap('Save the PDF, free');

    await waitFor(() => expect(send).toHaveBeenCalled());
    expect(send.mock.lastCall[0].data).toContain(THEMES.plum.sky);
  });

  it('says why it has lapsed, when the parent goes to save it', async () => {
    const { phone, makePrivate } = await withPartnersMemory();
    await makePdf(phone);
    await makePrivate();

    await tap('Save the pages');

    expect(await screen.findByText(/has since been made private/)).toBeOnTheScreen();
    expect(screen.queryByText(/Your book is ready/)).toBeNull();
  });

  it('isn’t made with a character that can’t be printed, and says where that is', async () => {
    await openBook(await aPhoneWith({ title: 'A rune ᚠ' }));

    await tap('Save the PDF, free');

    expect(await screen.findByText(/We can’t print ᚠ on page \d/)).toBeOnTheScreen();
  });

  it('says that it needs a connection', async () => {
    const phone = await aPhoneWith({});
    phone.network = offline;
    await openBook(phone);

    await tap('Save the PDF, free');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  });
});

describe('the order sheet', () => {
  async function openSheet(phone) {
    await openBook(phone);
    await tap('Order print');
  }

  it('shows the price, the paper and the delivery time', async () => {
    const phone = await aPhoneWith({});
    const shop = { formats: ['hardcover'], prices: PRICE_LIST };
    phone.network = onlyFor('/book/shop', answering(200, shop));

    await openSheet(phone);

    expect(await screen.findAllByText(/15\.59 plus postage/)).not.toEqual([]);
    expect(screen.getAllByText(/coated paper\sArrives in 10 to 14 days/)).not.toEqual([]);
  });

  it('leads on to the checkout while the prices don’t come', async () => {
    const phone = await aPhoneWith({});
    phone.network = onlyFor('/book/shop', () => new Promise(() => {}));

    await openSheet(phone);

    expect(await screen.findByText('Continue to checkout')).toBeOnTheScreen();
  });

  it('says when it is for one volume of two', async () => {
    const letter = { type: 'letter', text: 'Dear you,\n\n'.repeat(4000) };
    const months = ['04', '05'].map((month) => `2026-${month}-20T10:00:00+02:00`);

    await openSheet(await aPhoneWith(...months.map((occurredAt) => ({ ...letter, occurredAt }))));

    expect(await screen.findByText('Each volume is ordered by itself')).toBeOnTheScreen();
    expect(screen.getAllByText('Volume 1 of 2')).not.toEqual([]);
  });

  it('offers the press files of a softcover that the shop doesn’t print', async () => {
    const phone = await aPhoneWith({});
    await phone.save('bookDraft', { format: 'softcover' }, 'bookDraft');
    await openSheet(phone);

    await tap('Make the press files');
    const file = await saveFile(phone, 'Save the cover');

    expect(file).toEqual({ name: 'The story of you - cover.pdf', start: '%PDF-' });
  });

  it('offers the press files when there is no shop', async () => {
    const phone = await aPhoneWith({});
    const noShop = { hasShop: false, formats: [], orders: [] };
    phone.network = onlyFor('/book/orders', answering(200, noShop));

    await openSheet(phone);

    expect(await screen.findByText(/There is no print shop/)).toBeOnTheScreen();
  });
});

describe('an unpaid order', () => {
  it('lapses at the checkout when the other parent makes a memory private', async () => {
    const { phone, makePrivate } = await withPartnersMemory();
    await openCheckout(phone);

    await makePrivate();

    expect(
      await screen.findByText(/has since been made private/, {}, AFTER_BUILD),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('The shop’s page')).toBeNull();
  });

  it('shows its pages after the free PDF has expired', async () => {
    const phone = await aPhoneWith({});
    await openCheckout(phone);
    await letAnHourPass(phone);
    await phone.openScreen('BookOrders');

    await tap('See its pages');
    const file = await saveFile(phone, 'Open the pages');

    expect(file).toEqual({ name: 'The story of you - pages.pdf', start: '%PDF-' });
  });
});
