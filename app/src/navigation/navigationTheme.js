import { DarkTheme } from '@react-navigation/native';
import { COLOURS } from '../constants/theme';

export const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLOURS.charcoal },
};
