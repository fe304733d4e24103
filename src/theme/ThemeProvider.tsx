import { createContext, use, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useColorScheme } from "react-native";

import { DARK_THEME, LIGHT_THEME, type Theme, type ThemeMode } from "./themes";

const ThemeContext = createContext(DARK_THEME);

interface ThemeProviderProps {
  mode: ThemeMode;
  children: ReactNode;
}

export function ThemeProvider({ mode, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isLight = (mode === "system" ? systemScheme : mode) === "light";
  return <ThemeContext value={isLight ? LIGHT_THEME : DARK_THEME}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const darkStyles = StyleSheet.create(createStyles(DARK_THEME));
  const lightStyles = StyleSheet.create(createStyles(LIGHT_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
