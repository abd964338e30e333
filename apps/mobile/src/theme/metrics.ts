export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const SCREEN_MARGIN = 16;

export const RADII = {
  input: 12,
  button: 14,
  thumbnail: 14,
  tile: 16,
  card: 20,
  sheet: 28,
  pill: 999,
} as const;

export const BUTTON_HEIGHT = 50;
export const HEADER_HEIGHT = 48;
export const MIN_TOUCH_SIZE = 44;

export const SHADOWS = {
  card: '0 4px 16px rgba(0, 0, 0, 0.06)',
  control: '0 1px 4px rgba(0, 0, 0, 0.14)',
  floating: '0 2px 8px rgba(0, 0, 0, 0.25)',
} as const;
