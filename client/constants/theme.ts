export const BRAND_COLORS = { green: '#1B3A27', deepGreen: '#0A1612', gold: '#D4AF37' } as const;

export interface ThemeColors {
  background: string;
  surface: string;
  surfaceRaised: string;
  /** The background of a sheet or a dialog. */
  sheet: string;
  input: string;
  border: string;
  text: string;
  textMuted: string;
  accent: string;
  onAccent: string;
  success: string;
  danger: string;
  /** Dims the content behind a sheet, a dialog or a badge on a photo. */
  scrim: string;
  onScrim: string;
}

export type ColorName = keyof ThemeColors;

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  /** Rest, then Z1 to Z5. For graphics only: they reach 3:1, not the 4.5:1 that text needs. */
  zoneColors: readonly [string, string, string, string, string, string];
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    background: '#FFFFFF',
    surface: '#F3F5F2',
    surfaceRaised: '#E4EAE3',
    sheet: '#FFFFFF',
    input: '#F3F5F2',
    border: '#D5DDD5',
    text: '#14201A',
    textMuted: '#56635B',
    accent: BRAND_COLORS.green,
    onAccent: '#FFFFFF',
    success: '#0A7049',
    danger: '#B92525',
    scrim: '#0A161280',
    onScrim: '#FFFFFF',
  },
  zoneColors: ['#77847C', '#2F78C4', '#13865C', '#9A7B00', '#C4600F', '#C9342F'],
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    background: BRAND_COLORS.deepGreen,
    surface: '#13271C',
    surfaceRaised: '#1E382A',
    sheet: '#13271C',
    input: '#1E382A',
    border: '#2D4D38',
    text: '#ECEDEE',
    textMuted: '#A3B0A8',
    accent: BRAND_COLORS.gold,
    onAccent: BRAND_COLORS.deepGreen,
    success: '#3DDC9B',
    danger: '#FF8A80',
    scrim: '#000000A6',
    onScrim: '#FFFFFF',
  },
  zoneColors: ['#8A9990', '#7FB8F0', '#4FD1A1', '#E6C84F', '#F59E4B', '#F4706B'],
};

/** Gold on forest green, for highlight cards and the recap in both light and dark mode. */
export const HIGHLIGHT_THEME: Theme = {
  ...DARK_THEME,
  colors: {
    ...DARK_THEME.colors,
    surface: BRAND_COLORS.green,
    surfaceRaised: '#2F4C3A',
    border: '#486352',
    text: '#FFFFFF',
    textMuted: '#BFD0C4',
    danger: '#FFA199',
  },
};

export const FONT_FAMILIES = {
  regular: 'Montserrat_400Regular',
  semibold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
} as const;

export const TYPOGRAPHY = {
  hero: { fontFamily: FONT_FAMILIES.bold, fontSize: 48, lineHeight: 56, letterSpacing: -1 },
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.5 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 20, lineHeight: 28, letterSpacing: 0 },
  figure: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 28, letterSpacing: -0.3 },
  bodyStrong: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 16,
    lineHeight: 24,
    letterSpacing: 0,
  },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 24, letterSpacing: 0 },
  smallStrong: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: 0,
  },
  small: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  captionStrong: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0,
  },
  overline: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 16, letterSpacing: 1 },
  chart: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11, lineHeight: 14, letterSpacing: 0 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** The largest text scale that a dense layout, such as a table or a toolbar, has room for. */
export const MAX_DENSE_FONT_SCALE = 1.3;

export const SPACING = { gutter: 16, cardPadding: 20, cardGap: 12 } as const;

export const RADIUS = { card: 24, row: 20, input: 14, full: 999 } as const;

export const SIZE = { header: 64, button: 52, input: 48, touchTarget: 44 } as const;
