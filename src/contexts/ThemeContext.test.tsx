import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { darkColors } from '../styles/darkColors';
import { useIsNight } from '../styles/theme';
import { ServicesContext } from './ServicesContext';
import { ThemeProvider, useThemeSetting } from './ThemeContext';

function aPhoneSetTo(scheme) {
  useColorScheme.mockReturnValue(scheme);
  const stored = new Map();
  return {
    appearance: { setTheme: jest.fn(), setBackground: jest.fn(async () => {}) },
    secrets: {
      get: async (name) => stored.get(name) ?? null,
      set: async (name, value) => stored.set(name, value),
    },
  };
}

/** `frames` says of each render whether it was dark. */
async function launch(phone) {
  const frames = [];
  function useWatchedSetting() {
    frames.push(useIsNight());
    return useThemeSetting();
  }
  const { result } = renderHook(useWatchedSetting, {
    wrapper: ({ children }) => (
      <ServicesContext value={phone}>
        <ThemeProvider>{children}</ThemeProvider>
      </ServicesContext>
    ),
  });
  await waitFor(() => expect(result.current).toBeTruthy());
  return { frames, choose: (choice) => act(() => result.current.choose(choice)) };
}

it('follows a phone that is set to dark', async () => {
  const { frames } = await launch(aPhoneSetTo('dark'));

  expect(frames).toEqual([true]);
});

it('turns light on a dark phone when that is chosen', async () => {
  const { frames, choose } = await launch(aPhoneSetTo('dark'));

  await choose('light');

  expect(frames.at(-1)).toBe(false);
});

it('draws no light frame at the next launch once dark is chosen', async () => {
  const phone = aPhoneSetTo('light');
  await (await launch(phone)).choose('dark');

  const { frames } = await launch(phone);

  expect(frames).toEqual([true]);
});

it('passes the choice on to the system’s pickers and window', async () => {
  const phone = aPhoneSetTo('light');

  await (await launch(phone)).choose('dark');

  expect(phone.appearance.setTheme).toHaveBeenLastCalledWith('dark');
  expect(phone.appearance.setBackground).toHaveBeenLastCalledWith(darkColors.background);
});

it('follows the phone when the choice can’t be read', async () => {
  const phone = aPhoneSetTo('dark');
  phone.secrets.get = () => Promise.reject(new Error('The keychain is locked'));

  expect((await launch(phone)).frames).toEqual([true]);
});
