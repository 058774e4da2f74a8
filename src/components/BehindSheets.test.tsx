import { renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { NavigationFrame } from '../navigation/NavigationFrame';
import { Sheet } from './Sheet';

const withSheets = (...titles) => (
  <SafeAreaProvider>
    <NavigationFrame>
      <Text>Home</Text>
      {titles.map((title) => (
        <Sheet key={title} title={title} onClose={() => {}} />
      ))}
    </NavigationFrame>
  </SafeAreaProvider>
);

beforeEach(async () => {
  await renderAsync(withSheets('Bottle'));
  await screen.findByText('Bottle');
});

it('keeps a screen reader off the screen behind a sheet', () => {
  expect(screen.queryByText('Home')).toBeNull();
});

it('keeps a screen reader off a sheet behind another', async () => {
  await screen.rerenderAsync(withSheets('Bottle', 'Time'));
  await screen.findByText('Time');

  expect(screen.queryByText('Bottle')).toBeNull();
});

it('gives the screen back when the sheet closes', async () => {
  await screen.rerenderAsync(withSheets());

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});
