import { createContext, useContext } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { selectAppearance } from '../store/preferences';
import { themes } from '../theme/themes';

const AppThemeContext = createContext(themes.light);

export function AppThemeProvider({ children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useSelector(selectAppearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <AppThemeContext value={themes[scheme]}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </AppThemeContext>
  );
}

/** Returns `{ tw, colors, scheme }` for the active color scheme. */
export function useAppTheme() {
  return useContext(AppThemeContext);
}
