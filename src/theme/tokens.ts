import type {TextStyle} from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  chip: 8,
  tile: 12,
  input: 12,
  button: 14,
  card: 16,
  row: 18,
  searchBar: 20,
  sheet: 24,
  full: 999,
} as const;

export const sizes = {
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  avatar: 40,
  touchTarget: 44,
  input: 48,
  button: 52,
  header: 60,
  maxContentWidth: 640,
} as const;

export const opacities = {pressed: 0.65, disabled: 0.45} as const;

export const durationsMs = {short: 150, medium: 250} as const;

export const typography = {
  wordmark: {
    fontSize: 40,
    lineHeight: 48,
    fontWeight: '700',
    letterSpacing: -1,
  },
  display: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '700',
    letterSpacing: -0.5,
  },
  title: {fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.4},
  heading: {
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '700',
    letterSpacing: -0.3,
  },
  subheading: {
    fontSize: 18,
    lineHeight: 24,
    fontWeight: '700',
    letterSpacing: -0.2,
  },
  bodyStrong: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  body: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  small: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  captionStrong: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 1px 3px rgba(0, 0, 0, 0.05)',
  floating: '0 6px 20px rgba(0, 0, 0, 0.18)',
} as const;
