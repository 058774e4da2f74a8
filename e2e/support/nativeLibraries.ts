import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

import { setRegion } from './region';

// Jest has no native views. These are the stand-ins that the libraries themselves provide for it.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useLocales: jest.fn(),
  useCalendars: jest.fn(),
}));
beforeAll(() => setRegion());
afterEach(() => setRegion());

// Nothing is laid out either, so a list is told how large it and its rows are.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(60),
  };
});

// With a cold cache, the first wait for a screen includes compiling it.
configure({ asyncUtilTimeout: 30_000 });

// The query cache's timers would keep a worker alive after its last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (work, delay) => setTimeout(work, delay).unref(),
  setInterval: (work, delay) => setInterval(work, delay).unref(),
  clearTimeout,
  clearInterval,
});

// The app talks to a real database and server, so its updates arrive outside any `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

const LIBRARY_NOISE = /InteractionManager has been deprecated|scrollable node handle id/;
const { warn } = console;
console.warn = (...details) => LIBRARY_NOISE.test(details[0]) || warn(...details);
