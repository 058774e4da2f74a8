// Lets `AppPhone.openScreen` start the app's own navigator on one screen.
jest.mock('@react-navigation/native', () => {
  const { use } = jest.requireActual('react');
  const { InitialRoute } = jest.requireActual('./InitialRoute');
  const navigation = jest.requireActual('@react-navigation/native');

  function NavigationContainer(props) {
    const route = use(InitialRoute);
    return (
      <navigation.NavigationContainer initialState={route && { routes: [route] }} {...props} />
    );
  }
  return { ...navigation, NavigationContainer };
});

jest.mock('react-native-svg', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-svg'),
  SvgXml: jest.requireActual('./drawings').SvgXml,
}));

// React records a stack for every element that it makes, only to say who made it in a warning.
jest.mock('react', () => {
  const { withoutStack } = jest.requireActual('./withoutStack');
  const react = jest.requireActual('react');
  return { ...react, createElement: withoutStack(react.createElement) };
});
jest.mock('react/jsx-runtime', () => {
  const { withoutStack } = jest.requireActual('./withoutStack');
  const runtime = jest.requireActual('react/jsx-runtime');
  return { ...runtime, jsx: withoutStack(runtime.jsx), jsxs: withoutStack(runtime.jsxs) };
});

// Jest has stacks 100 frames deep, and each look for a missing control throws. With fewer than 10,
// jest-expo can't tell which package asks it for a native module.
Error.stackTraceLimit = 10;

// The preset's clock is a mock, which would keep each of React's million calls to it.
performance.now = Date.now;

// React Native's index calls `require` at each use of an export, and Jest's is slow.
const reactNative = jest.requireActual('react-native');
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  let value;
  if (get) Object.defineProperty(reactNative, name, { get: () => (value ??= get()) });
}
