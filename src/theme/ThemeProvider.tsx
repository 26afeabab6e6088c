import {createContext, useContext, type ReactNode} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {THEMES, type Scheme, type Theme} from './themes';

const ThemeContext = createContext(THEMES.light);

type Props = {
  /** Overrides the system's scheme for `children`. */
  scheme?: Scheme;
  children: ReactNode;
};

export function ThemeProvider({scheme, children}: Props) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={THEMES[scheme ?? systemScheme]}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme. Each sheet is built once. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByScheme: Partial<Record<Scheme, Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (stylesByScheme[theme.scheme] ??= StyleSheet.create(
      buildStyles(theme),
    ));
  };
}
