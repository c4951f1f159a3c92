/** Design tokens. tailwind.config.js and the Paper theme both read this file, so it has no imports. */

export const colors = {
  background: '#0A0A0F',
  sheet: '#1E1E2E',
  controlBar: '#18182A',
  popover: '#232345',
  card: 'rgba(255, 255, 255, 0.06)',
  line: 'rgba(255, 255, 255, 0.07)',
  control: 'rgba(255, 255, 255, 0.1)',
  well: 'rgba(0, 0, 0, 0.3)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  primary: '#7C3AED',
  primaryDeep: '#4C1D95',
  accent: '#B9A2FF',
  indicator: '#8A5CFF',
  white: '#FFFFFF',
  black: '#000000',
  secondary: '#B3B3C6',
  disabled: '#9CA3AF',
  live: '#DC2626',
  error: '#FF8A8A',
  success: '#34D399',
  warning: '#FACC15',
  info: '#43E6FF',
  board: '#FAFAF7',
} as const;

export type ColorName = keyof typeof colors;

export const boardColors = {
  paper: colors.board,
  grid: '#D4D4CE',
  control: '#E8E8E4',
  black: '#1E293B',
  blue: '#2563EB',
  red: '#DC2626',
  green: '#047857',
  purple: '#7C3AED',
  orange: '#C2410C',
} as const;

export const gradients = {
  background: ['#0A0A0F', '#1A1A2E', '#16213E'],
  hero: ['#4C1D95', '#232345'],
  logo: ['#A855F7', '#6C47FF'],
} as const;

export const backgroundCircleColors = ['#7C3AED', '#2563EB', '#A259FF'] as const;

/** Each colour has a contrast of at least 4.5:1 with white initials. */
export const avatarColors = [
  '#BE185D',
  '#0F766E',
  '#B45309',
  '#1D4ED8',
  '#6D28D9',
  '#0E7490',
  '#15803D',
  '#4F46E5',
] as const;

/** One family per weight: Android ignores `fontWeight` for fonts loaded at run time. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typeScale = {
  display: { fontSize: 28, lineHeight: 34 },
  title: { fontSize: 20, lineHeight: 26 },
  heading: { fontSize: 16, lineHeight: 22 },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  chip: { fontSize: 12, lineHeight: 16 },
} as const;

export const radii = { chip: 8, control: 14, card: 18, sheet: 26, bar: 32 } as const;

export const sizes = { gutter: 16, touch: 44, control: 52 } as const;

/** Returns the `#RRGGBB` colour `hexColor` with an `opacity` from 0 to 1. */
export function withOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
