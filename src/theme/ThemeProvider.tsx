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
  // Created on first use, so that launch pays only for the first screen in one theme.
  const stylesByTheme = new Map<Theme, Styles>();
  function getStyles(theme: Theme): Styles {
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(createStyles(theme)));
    return stylesByTheme.get(theme)!;
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}
