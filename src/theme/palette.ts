export const LIGHT = {
  page: '#FFFFFF',
  sheet: '#FFFFFF',
  canvas: '#F2F2F7',
  band: '#F2F2F2',
  field: '#E5E5EA',
  raised: '#FFFFFF',
  hairline: '#C6C6C8',
  gridLine: 'rgba(0, 0, 0, 0.09)',
  scrim: 'rgba(0, 0, 0, 0.32)',
  shadow: 'rgba(0, 0, 0, 0.12)',

  text: '#000000',
  grey: '#636366',
  onFill: '#FFFFFF',

  accent: '#0066D6',
  accentLine: '#007AFF',
  accentFill: '#0066D6',
  accentWash: '#E5F1FF',
  destructiveFill: '#D70015',

  fail: '#D70015',
  warning: '#A85500',
  pass: '#1F7A36',

  transition: '#0C817B',
  hit: '#AF52DE',
  dialogue: '#5856D6',
  editorial: '#7F6545',
  other: '#6C6C70',
};

export type Palette = Readonly<typeof LIGHT>;
export type ColorName = keyof Palette;

export const DARK: Palette = {
  page: '#000000',
  sheet: '#1C1C1E',
  canvas: '#000000',
  band: '#1C1C1E',
  field: '#2C2C2E',
  raised: '#2C2C2E',
  hairline: '#38383A',
  gridLine: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.55)',
  shadow: 'rgba(0, 0, 0, 0.4)',

  text: '#FFFFFF',
  grey: '#98989F',
  onFill: '#FFFFFF',

  accent: '#409CFF',
  accentLine: '#0A84FF',
  accentFill: '#0066D6',
  accentWash: '#0B2440',
  destructiveFill: '#D70015',

  fail: '#FF6961',
  warning: '#FF9F0A',
  pass: '#30D158',

  transition: '#66D4CF',
  hit: '#BF5AF2',
  dialogue: '#7D7AFF',
  editorial: '#B59469',
  other: '#AEAEB2',
};
