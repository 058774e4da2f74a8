import { fireEvent, render, screen } from '@testing-library/react-native';

import { CheckoutView } from './CheckoutView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const SHOP = 'http://127.0.0.1/checkout?order=1';

it('gives the page its address, with no headers and no line to the app', () => {
  render(<CheckoutView url={SHOP} onFailure={() => {}} />);

  expect(screen.root.props.source).toEqual({ uri: SHOP });
  expect(screen.root.props.onMessage).toBeUndefined();
});

it.each([
  ['error', {}, 1],
  ['httpError', { statusCode: 503 }, 1],
  ['httpError', { statusCode: 422 }, 0],
  ['renderProcessGone', {}, 1],
  ['contentProcessDidTerminate', {}, 1],
])('counts %s %j as %i failures', (event, nativeEvent, count) => {
  const onFailure = jest.fn();
  render(<CheckoutView url={SHOP} onFailure={onFailure} />);

  fireEvent(screen.root, event, { nativeEvent });

  expect(onFailure).toHaveBeenCalledTimes(count);
});
