import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { CheckoutView } from './CheckoutView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('../../components/Button', () => ({ Button: 'Button' }));

const SHOP = 'http://127.0.0.1/checkout?order=1';

let onFailure, onAppLink, onPopup, controls;
beforeEach(() => {
  [onFailure, onAppLink, onPopup] = [jest.fn(), jest.fn(), jest.fn()];
  controls = { injectJavaScript: jest.fn(), goBack: jest.fn() };
  render(<CheckoutView url={SHOP} {...{ onFailure, onAppLink, onPopup }} />, {
    createNodeMock: () => controls,
  });
});

const page = () => screen.UNSAFE_getByType('WebView');
const loads = (url) => page().props.onShouldStartLoadWithRequest({ url });
const openWindow = (targetUrl) => fireEvent(page(), 'openWindow', { nativeEvent: { targetUrl } });

it('gives the page its address, with no headers and no line to the app', () => {
  expect(page().props.source).toEqual({ uri: SHOP });
  expect(page().props.onMessage).toBeUndefined();
});

it('keeps the page from the camera and the microphone', () => {
  const [prop, value] = Platform.select({
    ios: ['mediaCapturePermissionGrantType', 'deny'],
    android: ['nativeConfig.component.displayName', 'CheckoutWebView'],
  });

  expect(page().props).toHaveProperty(prop, value);
});

it.each([
  ['error', {}, 1],
  ['httpError', { statusCode: 503 }, 1],
  ['httpError', { statusCode: 422 }, 0],
  ['renderProcessGone', {}, 1],
  ['contentProcessDidTerminate', {}, 1],
])('counts %s %j as %i failures', (event, nativeEvent, count) => {
  fireEvent(page(), event, { nativeEvent });

  expect(onFailure).toHaveBeenCalledTimes(count);
});

it.each(['https://bank.example/confirm', 'about:srcdoc'])('loads %s itself', (url) => {
  expect(loads(url)).toBe(true);
  expect(onAppLink).not.toHaveBeenCalled();
});

it.each([
  ['bankid:///?token=1', 'bankid:///?token=1'],
  ['intent://pay?id=1#Intent;scheme=bank;component=a/.B;S.extra=1;end', 'bank://pay?id=1'],
  ['intent://bank.example/pay#Intent;scheme=https;end', 'https://bank.example/pay'],
])('offers %s to another app', (url, link) => {
  expect(loads(url)).toBe(false);
  expect(onAppLink).toHaveBeenCalledWith(link);
});

it.each([
  'FILE:///data/journal.db',
  'content://photos/1',
  'plumlet://log?action=wet',
  'intent://bank.example/pay#Intent;scheme=http;end',
  'intent://log?action=wet#Intent;scheme=plumlet;end',
  'intent:#Intent;component=app.plumlet.journal/.MainActivity;end',
])('refuses %s', (url) => {
  expect(loads(url)).toBe(false);
  expect(onAppLink).not.toHaveBeenCalled();
});

it('opens a popup in place, with its address as text', () => {
  openWindow('https://bank.example/?q="1"');

  expect(controls.injectJavaScript).toHaveBeenCalledWith(
    'location.assign("https://bank.example/?q=\\"1\\""); true;',
  );
});

it.each(['https://bank.example/confirm', 'about:blank'])('tells of a popup at %s', (url) => {
  openWindow(url);

  expect(onPopup).toHaveBeenCalled();
});

it('runs no script that a popup has for an address', () => {
  openWindow('javascript:alert(1)');

  expect(controls.injectJavaScript).not.toHaveBeenCalled();
});

it('offers the way back from a popup', () => {
  openWindow('https://shop.example/terms');
  fireEvent(page(), 'navigationStateChange', { canGoBack: true });

  fireEvent.press(screen.UNSAFE_getByType('Button'));

  expect(controls.goBack).toHaveBeenCalled();
});
