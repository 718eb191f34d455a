import { StyleSheet, useColorScheme } from 'react-native';

const lightColors = {
  background: '#F4F6FA',
  surface: '#FFFFFF',
  border: '#DDE2EC',
  inputBorder: '#8690A8',
  text: '#101A33',
  textSecondary: '#566079',
  primary: '#2447D6',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E8EDFF',
  neutralContainer: '#E9ECF4',
  accent: '#FFC53D',
  inverse: '#101A33',
  onInverse: '#FFFFFF',
  onInverseSecondary: '#C5CCDD',
  ok: '#067647',
  okContainer: '#DCFAE6',
  due: '#854A0E',
  dueContainer: '#FEF3C7',
  defect: '#6927DA',
  defectContainer: '#EFE8FF',
  alert: '#B42318',
  alertContainer: '#FEE4E2',
  backdrop: '#050914',
};

export type ColorName = keyof typeof lightColors;
type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: '#0B1222',
  surface: '#162038',
  border: '#2A3654',
  inputBorder: '#6B7898',
  text: '#F4F6FA',
  textSecondary: '#A3ADC4',
  primary: '#93ABFF',
  onPrimary: '#0B1222',
  primaryContainer: '#1F2D5C',
  neutralContainer: '#232E4A',
  accent: '#FFC53D',
  inverse: '#2A3654',
  onInverse: '#FFFFFF',
  onInverseSecondary: '#C5CCDD',
  ok: '#6CE9A6',
  okContainer: '#0C3323',
  due: '#FDD663',
  dueContainer: '#3A2C08',
  defect: '#C9B5FD',
  defectContainer: '#2C1F57',
  alert: '#FDA29B',
  alertContainer: '#4A1511',
  backdrop: '#000000',
};

export type Tone = 'neutral' | 'primary' | 'ok' | 'due' | 'defect' | 'alert';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, { color: string; backgroundColor: string }>;
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 10, button: 12, card: 14, sheet: 20, pill: 999 } as const;
export const TOUCH_TARGET = 48;
export const FLOATING_SHADOW = '0 4px 12px rgba(16, 26, 51, 0.25)';

// Each weight is its own family: with `fontWeight`, Android would synthesize a bold face.
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
} as const;

function createTheme(colors: Colors, isDark: boolean): Theme {
  const tones = {
    neutral: { color: colors.textSecondary, backgroundColor: colors.neutralContainer },
    primary: { color: colors.primary, backgroundColor: colors.primaryContainer },
    ok: { color: colors.ok, backgroundColor: colors.okContainer },
    due: { color: colors.due, backgroundColor: colors.dueContainer },
    defect: { color: colors.defect, backgroundColor: colors.defectContainer },
    alert: { color: colors.alert, backgroundColor: colors.alertContainer },
  };
  return { isDark, colors, tones };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);

/** Returns the theme of the system's color scheme. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet once per theme and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

/** Appends an alpha channel to a `#RRGGBB` color. `opacity` is between 0 and 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
