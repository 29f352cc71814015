import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

export const DEFAULT_ACCENT_COLOUR = '#FF6B35';
export const MAX_LOGO_MEGABYTES = 1;
export const MAX_LOGO_SIDE_PIXELS = 2048;

const MIN_TEXT_CONTRAST = 4.5;
const LIGHTNESS_STEP = 0.01;
const MAX_GREY_CHANNEL_SPREAD = 16;
const DARK_TEXT = '#1A1A1A';
const LIGHT_TEXT = '#FFFFFF';
const DARKEST_LIGHT_SURFACE = '#F6F7F9';
const LIGHTEST_DARK_SURFACE = '#2D2D2D';

function adjustUntilReadable(colour, background, lightnessStep) {
  let adjusted = colord(colour);
  // Contrast is measured after rounding to hex, which can lower it.
  while (colord(adjusted.toHex()).contrast(background) < MIN_TEXT_CONTRAST) {
    adjusted = adjusted.lighten(lightnessStep);
  }
  return adjusted.toHex().toUpperCase();
}

// Black would lighten to a mid grey that looks disabled, so a grey brand becomes white instead.
function deriveAccentOnDark(brandColour) {
  const { r, g, b } = colord(brandColour).toRgb();
  const isGrey = Math.max(r, g, b) - Math.min(r, g, b) <= MAX_GREY_CHANNEL_SPREAD;
  return isGrey
    ? LIGHT_TEXT
    : adjustUntilReadable(brandColour, LIGHTEST_DARK_SURFACE, LIGHTNESS_STEP);
}

/**
 * Derives readable companions for any brand colour.
 * - `accent` fills controls on light surfaces, with `onAccent` as its text.
 * - `accentText` is the accent as text on light surfaces.
 * - `accentOnDark` is the accent as fill or text on dark surfaces; dark text is readable on it.
 */
export function deriveAccentColours(brandColour) {
  const carriesDarkText = colord(brandColour).contrast(DARK_TEXT) >= MIN_TEXT_CONTRAST;
  return {
    accent: carriesDarkText
      ? brandColour
      : adjustUntilReadable(brandColour, LIGHT_TEXT, -LIGHTNESS_STEP),
    onAccent: carriesDarkText ? DARK_TEXT : LIGHT_TEXT,
    accentText: adjustUntilReadable(brandColour, DARKEST_LIGHT_SURFACE, -LIGHTNESS_STEP),
    accentOnDark: deriveAccentOnDark(brandColour),
  };
}
