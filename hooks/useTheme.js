import { createContext, useContext, useEffect } from 'react';
import { Appearance, Platform, StyleSheet, useColorScheme } from 'react-native';
import PALETTES from '../constants/palettes.json';

const COLOR_SCHEME_BY_THEME = { light: 'light', night: 'dark', system: 'unspecified' };

const PaletteContext = createContext(PALETTES.light);

export function ThemeProvider({ themeName, children }) {
  const systemThemeName = useColorScheme() === 'dark' ? 'night' : 'light';
  const palette = PALETTES[themeName === 'system' ? systemThemeName : themeName];

  // The system's own views (navigation bar, share sheet, file picker) follow the app's colour scheme.
  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(COLOR_SCHEME_BY_THEME[themeName]);
  }, [themeName]);

  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export function usePalette() {
  return useContext(PaletteContext);
}

/** Returns a hook that gives the StyleSheet of `defineStyles(palette)`, created once per palette. */
export function createThemedStyles(defineStyles) {
  const stylesByPalette = new Map();
  return function useStyles() {
    const palette = usePalette();
    if (!stylesByPalette.has(palette)) stylesByPalette.set(palette, StyleSheet.create(defineStyles(palette)));
    return stylesByPalette.get(palette);
  };
}
