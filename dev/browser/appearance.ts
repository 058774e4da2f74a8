import type { Appearance } from '../../src/services/device/appearance';

const { style } = document.documentElement;

export const appearance: Appearance = {
  setTheme: (choice) => {
    style.colorScheme = choice === 'system' ? 'light dark' : choice;
  },
  setBackground: async (color) => {
    style.backgroundColor = color;
  },
};
