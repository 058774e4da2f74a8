import { readFileSync } from 'node:fs';

import { aMemory } from '@plumlet/core/test/builders';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { tap } from '../../../../e2e/support/AppPhone';
import { offline, online, onlyFor } from '../../../services/test/TestPhone';
import { aPhoneWith, openBook, savePhotoMemory } from '../test/openBook';

// The press gives way to other work, so it is slow on a busy machine.
const AFTER_BUILD = { timeout: 120_000 };
jest.setTimeout(180_000);

const listingOrders = (data) =>
  onlyFor('/book/orders', async (_request, send) => ({ ...(await send()), data }));

const UNPAID_ORDER = {
  id: 'unpaid',
  status: 'unpaid',
  title: 'Juno',
  volume: 1,
  pageCount: 24,
  createdAt: '2026-12-01T10:00:00Z',
  checkoutUrl: 'http://127.0.0.1/checkout',
};

async function makePdf(phone) {
  await openBook(phone);
  await tap('Save the PDF, free');
  await screen.findByText('Save the pages', {}, AFTER_BUILD);
}

async function saveFile(phone, label) {
  await screen.findByText(label, {}, AFTER_BUILD);
  await tap(label);
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  const [{ name, uri }] = phone.shared;
  return { name, start: readFileSync(uri, 'latin1').slice(0, 5) };
}

it('offers the free PDF to the share sheet', async () => {
  const phone = await aPhoneWith({});
  await openBook(phone);

  await tap('Save the PDF, free');
  const file = await saveFile(phone, 'Save the pages');

  expect(file).toEqual({ name: 'The story of you - pages.pdf', start: '%PDF-' });
});

it('offers the press files when there is no shop', async () => {
  const phone = await aPhoneWith({});
  phone.network = listingOrders({ hasShop: false, orders: [] });
  await openBook(phone);

  await tap('Order print');
  await tap('Make the press files');
  const file = await saveFile(phone, 'Save the cover');

  expect(file).toEqual({ name: 'The story of you - cover.pdf', start: '%PDF-' });
});

it('offers a retry when the checkout fails to load', async () => {
  const phone = await aPhoneWith({});
  phone.network = listingOrders({ hasShop: true, orders: [UNPAID_ORDER] });
  await openBook(phone);
  await tap('More');
  await tap('Your orders');
  await tap('Continue to checkout');

  fireEvent(await screen.findByLabelText('The shop’s page'), 'failure');
  await tap('Try again');

  const shop = await screen.findByLabelText('The shop’s page');
  expect(shop).toHaveProp('url', UNPAID_ORDER.checkoutUrl);
});

it('says why an order has lapsed, in place of its checkout', async () => {
  const phone = await aPhoneWith();
  const lapsed = { ...UNPAID_ORDER, status: 'cancelled', checkoutUrl: null, lapse: 'memory_gone' };
  phone.network = listingOrders({ hasShop: true, orders: [lapsed] });

  await phone.openScreen('Checkout', { orderId: lapsed.id, url: UNPAID_ORDER.checkoutUrl });

  expect(await screen.findByText(/has since been made private/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('The shop’s page')).toBeNull();
});

it('says why a PDF has lapsed, when the parent goes to save it', async () => {
  const phone = await aPhoneWith();
  const partner = await phone.addPartner();
  const memoryId = await partner.save('memory', aMemory());
  await partner.sync();
  await phone.sync();
  await makePdf(phone);
  await partner.account.records.update('memory', memoryId, { private: true });
  await partner.sync();

  await tap('Save the pages');

  expect(await screen.findByText(/has since been made private/)).toBeOnTheScreen();
  expect(screen.queryByText(/Your book is ready/)).toBeNull();
});

it('asks for a PDF again if it expired while on offer', async () => {
  const phone = await aPhoneWith({});
  await makePdf(phone);
  const requestBuild = jest.fn(online);
  phone.network = (request, send) => {
    request.url = request.url.replace(/builds\/.+/, 'builds/expired');
    return onlyFor('/book/builds', requestBuild)(request, send);
  };

  await tap('Save the pages');

  await waitFor(() => expect(requestBuild).toHaveBeenCalledTimes(1));
});

it('has the parent look again before ordering pages that changed while in view', async () => {
  const phone = await aPhoneWith({});
  const partner = await phone.addPartner();
  await openBook(phone);
  await savePhotoMemory(partner, { width: 120, height: 90 });
  await partner.sync();
  await phone.reconnect();
  await screen.findByText('One photo may print soft');

  await tap('Order print');
  await tap('Continue to checkout');
  await tap('Look again');
  await tap('Order print');
  await tap('Continue to checkout');

  expect(await screen.findByLabelText('The shop’s page', {}, AFTER_BUILD)).toBeOnTheScreen();
});

it('makes no PDF with a character that can’t be printed, and says where it is', async () => {
  await openBook(await aPhoneWith({ title: 'A rune ᚠ' }));

  await tap('Save the PDF, free');

  expect(await screen.findByText(/We can’t print ᚠ on page 5/)).toBeOnTheScreen();
});

it('says that saving the PDF needs a connection', async () => {
  const phone = await aPhoneWith({});
  phone.network = offline;
  await openBook(phone);

  await tap('Save the PDF, free');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});
