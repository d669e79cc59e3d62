import { Platform, StyleSheet, useColorScheme, type TextStyle } from 'react-native';

const light = {
  page: '#F4F3F2',
  card: '#FFFFFF',
  recessed: '#E9E8E6',
  raised: '#FFFFFF',
  text: '#000000',
  secondary: '#626262',
  /** Decoration only: too faint for text. */
  faint: '#BBBBBB',
  hairline: 'rgba(0,0,0,0.08)',
  fill: '#306E6F',
  onFill: '#FFFFFF',
  accent: '#2B6667',
  accentWash: 'rgba(48,110,111,0.09)',
  warning: '#8F4C00',
  warningWash: 'rgba(217,119,6,0.12)',
  danger: '#B82318',
  dangerWash: 'rgba(255,59,48,0.09)',
  dangerFill: '#C4281C',
  gapBand: 'rgba(217,119,6,0.4)',
  live: '#22A06B',
  toast: '#232323',
  scrim: 'rgba(0,0,0,0.45)',
};

type Palette = typeof light;

const dark: Palette = {
  ...light,
  page: '#161618',
  card: '#242426',
  recessed: '#333336',
  raised: '#525256',
  text: '#FFFFFF',
  secondary: '#9E9EA4',
  faint: '#5A5A5E',
  hairline: 'rgba(255,255,255,0.10)',
  accent: '#5FB0B1',
  accentWash: 'rgba(95,176,177,0.12)',
  warning: '#FFB95C',
  warningWash: 'rgba(255,185,92,0.10)',
  danger: '#FF7A70',
  dangerWash: 'rgba(255,69,58,0.12)',
  toast: '#38383C',
  scrim: 'rgba(0,0,0,0.65)',
};

export const palettes = { light, dark };

/** Fills that are the same in both schemes. */
export const hues = {
  row: '#306E6F',
  ski: '#2E6F8E',
  bike: '#A8642B',
  slate: '#6B6B70',
  medals: ['#FFD700', '#C0C0C0', '#CD7F32'],
  onMedal: '#000000',
} as const;

export type Tone = 'text' | 'secondary' | 'accent' | 'warning' | 'danger' | 'onFill';

// A browser would draw the scripts that these faces lack in its serif.
const face = (name: string) => (Platform.OS === 'web' ? `${name}, sans-serif` : name);

export const fonts = {
  regular: face('DMSans_400Regular'),
  medium: face('DMSans_500Medium'),
  bold: face('DMSans_700Bold'),
  black: face('DMSans_900Black'),
  mono: face('DMMono_500Medium'),
};

export const typeScale = {
  hero: { fontFamily: fonts.black, fontSize: 33, letterSpacing: -1.5 },
  title: { fontFamily: fonts.bold, fontSize: 23, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 18, letterSpacing: -0.5 },
  strong: { fontFamily: fonts.bold, fontSize: 15, letterSpacing: -0.2 },
  row: { fontFamily: fonts.medium, fontSize: 15, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 13 },
  note: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fonts.medium,
    fontSize: 11,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  figureSmall: { fontFamily: fonts.mono, fontSize: 16 },
  figure: { fontFamily: fonts.mono, fontSize: 20, letterSpacing: -0.5 },
  figureLarge: { fontFamily: fonts.mono, fontSize: 26, letterSpacing: -0.5 },
  figureHuge: { fontFamily: fonts.mono, fontSize: 44, letterSpacing: -1.5 },
  timer: { fontFamily: fonts.black, fontSize: 64, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export const space = { tight: 4, small: 8, medium: 12, gutter: 16, section: 20, wide: 40 };
export const radius = { tag: 6, small: 12, card: 16, capsule: 999 };
export const MIN_TARGET = 44;

/** Keeps a line readable on a tablet or in a desktop browser. */
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

export const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');
export const usePalette = () => palettes[useScheme()];

/** Builds a style sheet once for each scheme, and returns the hook that picks one. */
export function themedSheet<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (palette: Palette) => Sheet,
) {
  const sheets = { light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark)) };
  return function useSheet() {
    return sheets[useScheme()];
  };
}
