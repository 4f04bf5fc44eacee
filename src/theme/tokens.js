const FIXED_COLORS = {
  brandHighlight: '#00AEBD',
  action: '#FACA0C',
  actionText: '#1A1A1A',
  ribbon: '#00726C',
  badge: '#A90A42',
  // Text and icons over a photo, a ribbon or a badge.
  onMedia: '#FFFFFF',
  mediaBackground: '#000000',
  scrim: 'rgba(0, 0, 0, 0.55)',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#FFFFFF',
  surface: '#F3F3F3',
  divider: '#ECECEC',
  border: '#D1D1D1',
  text: '#1A1A1A',
  textMuted: '#5F5F5F',
  brand: '#00726C',
  brandSurface: '#E6F7F9',
  accent: '#B8431F',
  accentSurface: '#FEF0EB',
  warning: '#7A5A00',
  warningSurface: '#FFF6D6',
  danger: '#A90A42',
  dangerSurface: '#FCEBF0',
};

export const DARK_COLORS = {
  ...FIXED_COLORS,
  background: '#101414',
  surface: '#1D2424',
  divider: '#252D2D',
  border: '#3C4747',
  text: '#F3F3F3',
  textMuted: '#A9B3B3',
  brand: '#66CED7',
  brandSurface: '#0F3033',
  accent: '#FFA98F',
  accentSurface: '#3A1F16',
  warning: '#FADB6A',
  warningSurface: '#352B05',
  danger: '#FF8FB0',
  dangerSurface: '#3A1220',
};

/** Pairs of colour names for tags, notices and calendar items. */
export const TONES = {
  brand: {foreground: 'brand', background: 'brandSurface'},
  accent: {foreground: 'accent', background: 'accentSurface'},
  warning: {foreground: 'warning', background: 'warningSurface'},
  danger: {foreground: 'danger', background: 'dangerSurface'},
  neutral: {foreground: 'textMuted', background: 'surface'},
};

// Each weight is its own family: Android ignores fontWeight for bundled fonts.
export const FONTS = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TYPOGRAPHY = {
  display: {
    fontFamily: FONTS.bold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: FONTS.bold,
    fontSize: 19,
    lineHeight: 24,
    letterSpacing: -0.3,
  },
  heading: {fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22},
  small: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16},
};

// No lineHeight: iOS misaligns a single-line TextInput that has one.
export const INPUT_TYPOGRAPHY = {
  fontFamily: FONTS.regular,
  fontSize: TYPOGRAPHY.body.fontSize,
};

export const MAX_FONT_SCALE = 2;
/** For text in a container that cannot grow, such as a badge or a tab. */
export const COMPACT_FONT_SCALE = 1.2;

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const GUTTER = SPACING.lg;
export const RADIUS = {tag: 4, control: 8, sheet: 16, full: 999};
export const CONTROL_HEIGHT = 48;
export const TOUCH_TARGET = 44;
export const FLOATING_SHADOW = '0 4px 12px rgba(0, 0, 0, 0.2)';
