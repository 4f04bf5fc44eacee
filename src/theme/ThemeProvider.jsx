import {createContext, useContext} from 'react';
import {useColorScheme} from 'react-native';

const IsDarkThemeContext = createContext(false);

export function useIsDarkTheme() {
  return useContext(IsDarkThemeContext);
}

/** Follows the system's theme with one subscription for the whole app. */
export function ThemeProvider({children}) {
  return (
    <IsDarkThemeContext value={useColorScheme() === 'dark'}>
      {children}
    </IsDarkThemeContext>
  );
}
