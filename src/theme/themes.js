import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { create } from 'twrnc';
import { palettes } from './tokens';

function createTheme(scheme, navigationBase) {
  const colors = palettes[scheme];
  const { primary, background, card, text, border } = colors;
  return {
    scheme,
    colors,
    tw: create({
      theme: { colors: { ...colors, transparent: 'transparent' } },
    }),
    navigationTheme: {
      ...navigationBase,
      colors: {
        ...navigationBase.colors,
        primary,
        background,
        card,
        text,
        border,
      },
    },
  };
}

export const themes = {
  light: createTheme('light', DefaultTheme),
  dark: createTheme('dark', DarkTheme),
};
