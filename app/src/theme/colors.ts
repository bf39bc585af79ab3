const light = {
  ground: '#F3F5FA',
  card: '#FFFFFF',
  line: '#E1E7F0',
  text: '#0E1B2E',
  softText: '#55657D',
  brand: '#12305C',
  brandTint: '#E7EDF8',
  good: '#146C3E',
  goodTint: '#DCF4E6',
  warning: '#8A5200',
  warningTint: '#FFF0D4',
  danger: '#B3261E',
  dangerTint: '#FDE9E7',
  info: '#1B5C96',
  infoTint: '#DFEDFA',
  progress: '#1F4E92',
  tabBar: '#FFFFFF',
  toast: '#0E1B2E',
  backdrop: 'rgba(9, 17, 31, 0.6)',

  // Identical in both themes: fills that carry white or navy text, and content on a gradient.
  amber: '#FFB938',
  paleAmber: '#FFDF9E',
  navy: '#0B1C38',
  white: '#FFFFFF',
  softWhite: '#E3E9F4',
  glass: 'rgba(255, 255, 255, 0.12)',
  glassLine: 'rgba(255, 255, 255, 0.2)',
  glow: 'rgba(255, 255, 255, 0.06)',
  goodFill: '#146C3E',
  dangerFill: '#B3261E',
};

export type ColorName = keyof typeof light;
export type Colors = Record<ColorName, string>;

const dark: Colors = {
  ...light,
  ground: '#09111F',
  card: '#121E33',
  line: '#22344F',
  text: '#EEF2F9',
  softText: '#A2B1C8',
  brand: '#9CC3F7',
  brandTint: '#1B2D4B',
  good: '#6FDDA3',
  goodTint: '#113524',
  warning: '#FFC966',
  warningTint: '#3A2B0B',
  danger: '#FF9E96',
  dangerTint: '#431714',
  info: '#8EC5F5',
  infoTint: '#12304C',
  progress: '#9CC3F7',
  tabBar: '#182640',
  toast: '#2B4062',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export const COLORS = { light, dark };

/** A text colour that has a matching background, `<tone>Tint`. */
export type Tone = 'brand' | 'good' | 'warning' | 'danger' | 'info';

export const GRADIENTS = {
  navy: ['#0B1C38', '#12305C', '#1F4E92'],
  emergency: ['#6E0B0B', '#B3261E'],
  lockdown: ['#0C0A18', '#2B2150'],
  medical: ['#08322F', '#0E6B61'],
  button: ['#1F4E92', '#12305C'],
  darkButton: ['#2F6BC4', '#1F4E92'],
} as const;

export type GradientName = keyof typeof GRADIENTS;

export const AVATAR_COLORS = ['#BBDCF8', '#DECBF7', '#FFC8C0', '#CFE9B2', '#B4EBDC', '#FFDF9E'] as const;
