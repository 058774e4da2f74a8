import { fireEvent, screen } from '@testing-library/react-native';

import { tap } from '../../../../e2e/support/AppPhone';
import { answering, offline, onlyFor } from '../../../services/test/TestPhone';
import { aPhoneWith, openBook } from '../test/openBook';

const ORDER = {
  id: 'unpaid',
  status: 'unpaid',
  title: 'The story of you',
  journalId: 'child',
  volume: 1,
  volumeCount: 2,
  format: 'softcover',
  pageCount: 280,
  createdAt: '2026-12-01T10:00:00Z',
  checkoutUrl: 'http://127.0.0.1/checkout',
};

const CODE = {
  id: 'hiccups',
  kind: 'audio',
  durationMs: 4000,
  title: 'Hiccups',
  occurredAt: '2026-04-12T10:00:00+02:00',
  isOn: true,
};

/** A server whose list at `route` is `before` until it is sent `change`, and then `after`. */
function listing(route, before, change, after) {
  let reply = before;
  return (request, send) => {
    if (`${request.method} ${request.url}` === change) reply = after;
    return request.url.startsWith(route) ? answering(200, reply)(request) : send();
  };
}

describe('your orders', () => {
  async function openOrders(phone) {
    const [before, after] = [{ orders: [ORDER] }, { orders: [] }];
    phone.network = listing('/book/orders', before, 'delete /book/orders/unpaid', after);
    await phone.openScreen('BookOrders');
  }

  it('says which volume and format each is', async () => {
    await openOrders(await aPhoneWith());

    expect(await screen.findByText(/^Softcover, 7\.5 in square\sVolume 1 of 2/)).toBeOnTheScreen();
  });

  it('names the child when there are several', async () => {
    const phone = await aPhoneWith();
    await phone.account.records.update('child', 'child', { name: 'Juno' });
    await phone.save('child', { name: 'Pip', birthDate: '2026-12-30' });

    await openOrders(phone);

    expect(await screen.findByText(/^Juno’s book/)).toBeOnTheScreen();
  });

  it('discards an unpaid one', async () => {
    await openOrders(await aPhoneWith());

    await tap('Discard');
    await tap('Discard the order');

    expect(await screen.findByText(/you can follow it here/)).toBeOnTheScreen();
  });

  it('offers a retry when the checkout fails to load', async () => {
    await openOrders(await aPhoneWith());
    await tap('Continue to checkout');

    fireEvent(await screen.findByLabelText('The shop’s page'), 'failure');
    await tap('Try again');

    expect(await screen.findByLabelText('The shop’s page')).toHaveProp('url', ORDER.checkoutUrl);
  });

  it('offers the same checkout in the browser once a bank wants a popup', async () => {
    const phone = await aPhoneWith();
    await openOrders(phone);
    await tap('Continue to checkout');

    fireEvent(await screen.findByLabelText('The shop’s page'), 'popup');
    await tap(/Pay in your browser/);

    expect(phone.hardware.openUrl).toHaveBeenCalledWith(ORDER.checkoutUrl);
  });
});

describe('printed codes', () => {
  const silencedBy = (change) =>
    listing('/book/links', { links: [CODE] }, change, { links: [{ ...CODE, isOn: false }] });

  async function turnOffInPrint(network) {
    const phone = await aPhoneWith({});
    await phone.save('bookDraft', { voicesInPrint: true }, 'bookDraft');
    phone.network = network;
    await openBook(phone);
    await tap('Chapters', 'radio');
    await tap('Voices and clips in print', 'switch');
  }

  it('are listed with their memory’s date', async () => {
    const phone = await aPhoneWith();
    phone.network = silencedBy();

    await phone.openScreen('ListeningCodes');

    expect(await screen.findByText(/12 April 2026\sVoice note, 4 s/)).toBeOnTheScreen();
  });

  it('can be switched off one by one', async () => {
    const phone = await aPhoneWith();
    phone.network = silencedBy('put /book/links/hiccups');
    await phone.openScreen('ListeningCodes');

    await tap('Hiccups', 'switch');

    expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
  });

  it('are offered for silencing when new books stop printing them', async () => {
    await turnOffInPrint(silencedBy('post /book/links/silence'));
    await screen.findByText(/^New books .* One code .* still plays/);

    await tap('Silence them all');

    expect(await screen.findByText(/are silent/)).toBeOnTheScreen();
  });

  it('are said to play on when it is Undo that turns the switch off', async () => {
    const phone = await aPhoneWith({});
    phone.network = silencedBy();
    await openBook(phone);
    await tap('Chapters', 'radio');
    await tap('Voices and clips in print', 'switch');
    await screen.findByRole('switch', { checked: true });

    await tap('Undo the last change');

    expect(await screen.findByText(/^One code .* still plays/)).toBeOnTheScreen();
  });

  it('are said to play on, even offline', async () => {
    await turnOffInPrint(onlyFor('/book/links', offline));

    expect(await screen.findByText(/^New books .* Any codes .* still play/)).toBeOnTheScreen();
  });
});
