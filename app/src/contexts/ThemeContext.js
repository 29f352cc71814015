import { DEFAULT_ACCENT_COLOUR, deriveAccentColours } from '@showlane/domain/accounts/branding';
import { createContext, useContext, useMemo } from 'react';
import { configureFonts, DefaultTheme, PaperProvider, useTheme } from 'react-native-paper';
import { COLOURS, FONTS, SURFACE_COLOURS } from '../constants/theme';

/** "light" or "dark": the surface that descendants are drawn on. */
export const SurfaceContext = createContext('light');

function buildTheme(brandColour) {
  const { accent, onAccent, accentText, accentOnDark } = deriveAccentColours(brandColour);
  const light = { ...SURFACE_COLOURS.light, accent, onAccent, accentText };
  const dark = {
    ...SURFACE_COLOURS.dark,
    accent: accentOnDark,
    onAccent: COLOURS.charcoal,
    accentText: accentOnDark,
  };

  return {
    ...DefaultTheme,
    surfaces: { light, dark },
    fonts: configureFonts({ config: { fontFamily: FONTS.medium, fontWeight: 'normal' } }),
    colors: {
      ...DefaultTheme.colors,
      primary: accent,
      onPrimary: onAccent,
      background: light.background,
      surface: light.card,
      onSurface: light.text,
      onSurfaceVariant: light.secondary,
      outline: light.border,
      error: light.danger,
      inverseSurface: dark.card,
      inverseOnSurface: dark.text,
      inversePrimary: dark.accent,
    },
  };
}

export const ThemeProvider = ({ brandColour = DEFAULT_ACCENT_COLOUR, children }) => {
  const theme = useMemo(() => buildTheme(brandColour), [brandColour]);
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
};

/** Returns SURFACE_COLOURS for the current surface, with `accent`, `onAccent` and `accentText`. */
export const useColours = () => useTheme().surfaces[useContext(SurfaceContext)];
