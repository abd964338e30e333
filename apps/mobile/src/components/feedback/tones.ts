import type { ColorName } from '../../theme';

export const TONES = {
  neutral: { fill: 'control', content: 'textMuted' },
  accent: { fill: 'accentTint', content: 'accent' },
  success: { fill: 'successTint', content: 'success' },
  warning: { fill: 'warningTint', content: 'warning' },
  danger: { fill: 'dangerTint', content: 'danger' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONES;
