export const COLOURS = {
  charcoal: '#1A1A1A',
  white: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.55)',
  transparent: 'transparent',
};

/** Read these through useColours, which picks the surface and adds the brand's accent. */
export const SURFACE_COLOURS = {
  light: {
    background: '#F6F7F9',
    card: '#FFFFFF',
    control: '#ECEEF1',
    divider: '#ECEEF1',
    border: '#C5C9D0',
    text: '#1A1A1A',
    secondary: '#5F6673',
    info: '#1D4ED8',
    success: '#166534',
    warning: '#92400E',
    danger: '#B42318',
  },
  dark: {
    background: '#1A1A1A',
    card: '#2D2D2D',
    control: 'rgba(255, 255, 255, 0.1)',
    divider: '#3F3F3F',
    border: '#6B7280',
    text: '#FFFFFF',
    secondary: '#A7ADB8',
    info: '#9DBBFF',
    success: '#6EE7A0',
    warning: '#FCD48A',
    danger: '#FFA39A',
  },
};

/** Text on fill, for badges, avatars, icon tiles and notices. */
export const TONES = {
  info: { text: '#1D4ED8', fill: '#E4EDFF' },
  teal: { text: '#115E59', fill: '#D9F3F1' },
  violet: { text: '#6D28D9', fill: '#EFE9FE' },
  warning: { text: '#92400E', fill: '#FEF1D6' },
  success: { text: '#166534', fill: '#DDF5E4' },
  danger: { text: '#B42318', fill: '#FDE6E4' },
  neutral: { text: '#4B5563', fill: '#ECEEF1' },
};

export const GRADIENTS = {
  violet: ['#6D4FD0', '#5563E0'],
  blue: ['#2350E6', '#2F6FE0'],
  rose: ['#8B46C8', '#CE3A6E'],
  studio: ['#FFFFFF', '#E3E6EB'],
};

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TYPE = {
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  figure: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  section: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  row: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  chip: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const RADIUS = { small: 8, card: 12, sheet: 20, tabBar: 24, full: 999 };

export const ICON_SIZES = { small: 14, medium: 18, large: 22 };

export const SHADOWS = {
  card: '0 1px 4px rgba(16, 24, 40, 0.07)',
  tabBar: '0 -2px 10px rgba(16, 24, 40, 0.08)',
};

export const MOTION_DURATION_MS = 200;
export const DISABLED_OPACITY = 0.45;
