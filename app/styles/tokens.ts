export const colors = {
  accent: '#FF7F50',
  accentText: '#B8431A',
  accentTint: '#FFF1EB',
  title: '#222222',
  body: '#333333',
  secondary: '#666666',
  link: '#0062CC',
  surface: '#FFFFFF',
  ground: '#F6F6F6',
  field: '#F3F3F3',
  rule: '#EEEEEE',
  outline: '#CCCCCC',
  scrim: 'rgba(0, 0, 0, 0.4)',
} as const;

/** `fill` is for marks in a chart; `text` is readable on `tint` and on white. */
export const tones = {
  neutral: {fill: '#A8A8A8', tint: colors.field, text: '#555555'},
  accent: {
    fill: colors.accent,
    tint: colors.accentTint,
    text: colors.accentText,
  },
  good: {fill: '#3A9B62', tint: '#E7F5EC', text: '#1B6B3C'},
  caution: {fill: '#F2B63C', tint: '#FFF5DB', text: '#7A5200'},
  danger: {fill: '#B3261E', tint: '#FCEBEA', text: '#B3261E'},
  gradeA: {fill: '#1F57A8', tint: '#E6EEFA', text: '#1F57A8'},
  gradeB: {fill: '#3A9B48', tint: '#E7F5E9', text: '#1E6B2A'},
  gradeC: {fill: '#F08A24', tint: '#FFEFDD', text: '#9A4A00'},
} as const;
export type Tone = keyof typeof tones;

export const radius = {small: 8, field: 12, card: 16, sheet: 20} as const;

export const space = {xs: 4, s: 8, m: 12, gutter: 16, l: 24, xl: 32} as const;

export const TOUCH_TARGET = 44;

/** The widest that the app gets, in a browser or on a tablet. */
export const COLUMN_WIDTH = 480;

export const shadow = {boxShadow: '0 2px 8px rgba(0, 0, 0, 0.06)'} as const;

export const fonts = {
  regular: 'PublicSans-Regular',
  semiBold: 'PublicSans-SemiBold',
  bold: 'PublicSans-Bold',
} as const;

export const typeScale = {
  figure: {
    fontFamily: fonts.bold,
    fontSize: 28,
    lineHeight: 34,
    color: colors.title,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 20,
    lineHeight: 26,
    color: colors.title,
  },
  heading: {
    fontFamily: fonts.bold,
    fontSize: 16,
    lineHeight: 22,
    color: colors.title,
  },
  lead: {
    fontFamily: fonts.semiBold,
    fontSize: 16,
    lineHeight: 22,
    color: colors.title,
  },
  strong: {
    fontFamily: fonts.semiBold,
    fontSize: 14,
    lineHeight: 20,
    color: colors.title,
  },
  body: {
    fontFamily: fonts.regular,
    fontSize: 14,
    lineHeight: 20,
    color: colors.body,
  },
  label: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    color: colors.secondary,
  },
  caption: {
    fontFamily: fonts.regular,
    fontSize: 12,
    lineHeight: 17,
    color: colors.secondary,
  },
} as const;

/** The browser's base map, and a color for each layer that white is readable on. */
export const mapColors = {
  water: '#D5E5EF',
  land: '#FAF9F6',
  shore: '#A9BFCC',
  border: '#D9D5CC',
  incidents: '#B3261E',
  complaints311: '#6B4BB8',
  restaurants: '#666666',
  construction: '#8A6100',
  closures: '#B8431A',
  violations: '#A82A72',
  rodents: '#5F4636',
  schools: '#0B7078',
  parking: '#33475B',
} as const;

/** For what floats over the map, where a card's shadow would be lost. */
export const floating = {
  backgroundColor: colors.surface,
  boxShadow: '0 1px 6px rgba(0, 0, 0, 0.2)',
} as const;
