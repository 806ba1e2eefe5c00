export const palette = {
  brand: '#FF7B00',
  brandLight: '#FF9533',
  accent: '#534AB7',
  page: '#F0F2F6',
  surface: '#FFFFFF',
  surfaceTint: '#F5F5F7',
  pressed: '#E4E6EC',
  hairline: '#E5E7EB',
  outline: '#767680',
  ink: '#1A1A2E',
  inkMuted: '#4F4F4F',
  onDark: '#FFFFFF',
  charcoal: '#2D2D2D',
  tabBar: '#111111',
  success: '#0F6E56',
  danger: '#D31010',
  scrim: 'rgba(17, 17, 17, 0.55)',
} as const;

/** Text on its fill; every pair meets WCAG AA. */
export const tones = {
  amber: {ink: '#92400E', fill: '#FEF3C7'},
  indigo: {ink: palette.accent, fill: '#F1F0F9'},
  blue: {ink: '#185FA5', fill: '#E3ECFF'},
  green: {ink: palette.success, fill: '#E4F3EE'},
  orange: {ink: '#9A3412', fill: '#FFE9D4'},
  red: {ink: '#991B1B', fill: '#FEE2E2'},
  grey: {ink: palette.inkMuted, fill: '#E8E8E8'},
} as const;

export type Tone = keyof typeof tones;

export const typefaces = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;

export const typeScale = {
  caption: 12,
  small: 14,
  body: 16,
  lead: 18,
  title: 20,
  headline: 25,
  display: 30,
} as const;

export const radii = {
  chip: 6,
  control: 10,
  card: 12,
  field: 20,
  hero: 30,
  header: 40,
  pill: 999,
} as const;

export const gutter = 16;

/** The least height of anything that can be tapped, and of a main action. */
export const touch = {min: 44, main: 56} as const;
