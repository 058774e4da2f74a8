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

// The garden's drawings are most of a screen's views, and every query would walk them all. So they
// are parsed and not mounted, except in files that call `jest.unmock('react-native-svg')`.
jest.mock('react-native-svg', () => {
  const svg = jest.requireActual('react-native-svg');
  const SvgXml = ({ xml, ...props }) => <svg.Svg {...svg.parse(xml).props} {...props} />;
  return { __esModule: true, ...svg, SvgXml };
});

// React records a stack for every element that it makes, and Jest has them 100 frames deep.
Error.stackTraceLimit = 10;
