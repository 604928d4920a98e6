import { createContext, useContext } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { selectAppearance } from '../store/preferences';
import { themes } from '../theme/themes';

const ThemeContext = createContext(themes.light);

export function ThemeProvider({ children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useSelector(selectAppearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ThemeContext value={themes[scheme]}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
}

/** Returns `{ tw, colors, scheme }` for the active color scheme. */
export function useTheme() {
  return useContext(ThemeContext);
}
