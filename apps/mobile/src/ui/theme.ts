import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@ride/core/design/colors';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export type ColorScheme = 'light' | 'dark';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** The rider's Dynamic Type factor. Each entry point supplies it, as it does the safe-area insets. */
export const FontScaleContext = createContext(1);

const LARGE_TEXT_SCALE = 1.3;

export function useColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** True when text is so large that side-by-side content should stack. */
export function useIsLargeText(): boolean {
  return useContext(FontScaleContext) > LARGE_TEXT_SCALE;
}

/** Builds a style sheet once for each color scheme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(buildStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return styleSheets[useColorScheme()];
  };
}
