import { StyleSheet, useColorScheme, type TextStyle } from 'react-native';

const lightColors = {
  background: '#F3F6F7',
  surface: '#FFFFFF',
  text: '#10242B',
  textMuted: '#55676E',
  border: '#DFE6E8',
  primary: '#0B6B73',
  onPrimary: '#FFFFFF',
  primarySurface: '#E1F1F2',
  warning: '#8A4B00',
  warningSurface: '#FDF1DC',
  danger: '#B42318',
  dangerSurface: '#FDE8E6',
  success: '#1A6B3A',
  successSurface: '#E2F4E8',
  info: '#1F4FA3',
  infoSurface: '#E5EDFB',
  glass: '#DDF0F7',
  frame: '#C9D2D6',
  outline: '#33474F',
  backdrop: 'rgba(8, 20, 24, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#0D171B',
  surface: '#16242A',
  text: '#EAF1F3',
  textMuted: '#9DB0B7',
  border: '#273940',
  primary: '#5CC8D1',
  onPrimary: '#06282C',
  primarySurface: '#14383D',
  warning: '#F5C273',
  warningSurface: '#3A2A10',
  danger: '#FF9C92',
  dangerSurface: '#3F1A17',
  success: '#7FD69E',
  successSurface: '#143321',
  info: '#9DBEF7',
  infoSurface: '#172A4A',
  glass: '#1B3E4C',
  frame: '#3E535B',
  outline: '#A9BCC3',
  backdrop: 'rgba(0, 0, 0, 0.64)',
};

interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Fills that tell doors apart on a bar. `colors.text` is legible on each. */
  doorColors: readonly string[];
  costColors: Record<'profiles' | 'glass' | 'accessories' | 'labour' | 'margin', string>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  doorColors: [
    '#BFE3E6',
    '#FBDFB1',
    '#D8D2F2',
    '#C9E7C5',
    '#F6CFDF',
    '#C6DBF7',
    '#ECE7A9',
    '#E3D3C3',
  ],
  costColors: {
    profiles: '#0B6B73',
    glass: '#6DB7D6',
    accessories: '#8B7FD0',
    labour: '#DFA13C',
    margin: '#3E9C5F',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  doorColors: [
    '#1D5A61',
    '#6B4A17',
    '#4A4183',
    '#2C5B33',
    '#70344E',
    '#284C7D',
    '#59561A',
    '#5A4636',
  ],
  costColors: {
    profiles: '#5CC8D1',
    glass: '#4C8FD0',
    accessories: '#A99FE6',
    labour: '#E9B35A',
    margin: '#63C184',
  },
};

export type Tone = 'neutral' | 'primary' | 'info' | 'success' | 'warning' | 'danger';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'border' },
  primary: { foreground: 'primary', background: 'primarySurface' },
  info: { foreground: 'info', background: 'infoSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};

export const spacing = { xs: 4, sm: 8, md: 12, card: 14, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { input: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 48;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;
export type FontWeight = keyof typeof fontFamilies;

// Line heights leave room for stacked Vietnamese diacritics.
export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.4 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Returns a hook that gives the style sheet for the current color scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
