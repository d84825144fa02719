import type { TextStyle } from 'react-native';

export const colors = {
  background: '#070912',
  panel: '#0F1322',
  raised: '#181E33',
  highlight: '#262E4A',
  line: '#262E4A',
  grid: '#151A2E',
  axis: '#4A5580',
  text: '#EEF2FF',
  muted: '#9AA5C7',
  cyan: '#2DE2FF',
  magenta: '#FF4FD8',
  lime: '#B6FF5C',
  amber: '#FFC857',
  red: '#FF6B7A',
  scrim: '#03040AB8',
} as const;

/** Surface colours from lowest to highest. */
export const heightRamp = ['#2B1C9E', '#8A2BE8', '#FF4FD8', '#8FB0FF', '#2DE2FF', '#E4FFFB'];

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { sm: 8, md: 12, lg: 16, pill: 999 } as const;

export const TOUCH_TARGET = 44;

export const TICK_FONT_SIZE = 11.5;

export const MOTION_MS = 200;

/** How far text follows the system's size setting, so that the plot keeps its room. */
export const MAX_FONT_SCALE = 1.5;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  math: 'STIXTwoMath_400Regular',
  mathItalic: 'STIXTwoText_400Regular_Italic',
} as const;

export const textStyles = {
  display: { fontFamily: fonts.semibold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  title: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 17 },
  tiny: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

/** A `#RRGGBB` colour at the given opacity. */
export function withOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
