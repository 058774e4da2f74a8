import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { ServicesContext } from '../../../contexts/ServicesContext';
import { ShopPage, SLOW_AFTER_MS } from './ShopPage';

jest.useFakeTimers();
jest.mock('../../../components/Sheet', () => ({ Sheet: 'Sheet' }));

const BANK = 'bank://pay?id=1';
const CheckoutView = (props) => <View testID="shop" {...props} />;

let onRetry, openUrl;
beforeEach(async () => {
  [onRetry, openUrl] = [jest.fn(), jest.fn(async () => {})];
  await renderAsync(
    <QueryClientProvider client={new QueryClient()}>
      <ServicesContext value={{ CheckoutView, openUrl }}>
        <ShopPage url="http://127.0.0.1/checkout" onRetry={onRetry} />
      </ServicesContext>
    </QueryClientProvider>,
  );
});

const fromShop = (...event) => act(async () => fireEvent(screen.getByTestId('shop'), ...event));
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const waitLong = () => act(async () => jest.advanceTimersByTime(SLOW_AFTER_MS));

it('offers a retry when the shop hangs', async () => {
  await waitLong();

  await press('Try again');

  expect(onRetry).toHaveBeenCalled();
});

it('takes that offer back when the page arrives after all', async () => {
  await waitLong();

  await fromShop('load');

  expect(screen.queryByText('Try again')).toBeNull();
});

it('opens no other app unasked', async () => {
  await fromShop('appLink', BANK);

  expect(openUrl).not.toHaveBeenCalled();
});

it('opens a bank’s app once the parent agrees', async () => {
  await fromShop('appLink', BANK);

  await press('Open it');

  expect(openUrl).toHaveBeenCalledWith(BANK);
});

it('says when that app isn’t installed', async () => {
  openUrl.mockRejectedValue(new Error('No activity'));
  await fromShop('appLink', BANK);

  await press('Open it');

  expect(await screen.findByText(/isn’t on this phone/)).toBeOnTheScreen();
});
