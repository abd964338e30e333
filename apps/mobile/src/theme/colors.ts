import type { ColorScheme } from '../device/DeviceComponents';

const lightColors = {
  background: '#FFFFFF',
  surface: '#F5F5F5',
  card: '#FFFFFF',
  /** A control on a card or a sheet, where `surface` would not show in the dark theme. */
  control: '#F5F5F5',
  selectedSegment: '#FFFFFF',
  border: '#E0E0E0',
  inactive: '#C8C8C8',
  text: '#000000',
  textMuted: '#666666',
  accent: '#0064DC',
  accentFill: '#0064DC',
  accentTint: '#E8F1FE',
  success: '#17753A',
  successTint: '#E6F2EA',
  warning: '#B24C00',
  warningTint: '#FAF0E8',
  danger: '#D01F16',
  dangerFill: '#D01F16',
  dangerTint: '#FDEFEE',
  rating: '#E58E00',
  /** Text and icons on a fill, a scrim or a photograph. */
  white: '#FFFFFF',
  black: '#000000',
  scrim: 'rgba(0, 0, 0, 0.6)',
  photoButton: 'rgba(255, 255, 255, 0.92)',
  closedPin: '#76767A',
  toast: '#1C1C1E',
  toastAction: '#7DBBFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  background: '#000000',
  surface: '#1C1C1E',
  card: '#1C1C1E',
  control: '#2C2C2E',
  selectedSegment: '#3A3A3C',
  border: '#38383A',
  inactive: '#48484A',
  text: '#FFFFFF',
  textMuted: '#ABABAB',
  accent: '#409CFF',
  accentTint: '#0C2340',
  success: '#32D74B',
  successTint: '#0F2A16',
  warning: '#FFB340',
  warningTint: '#2E2009',
  danger: '#FF6961',
  dangerTint: '#341211',
  photoButton: 'rgba(28, 28, 30, 0.88)',
  toast: '#333336',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };
