import type { GlossaryCategory } from '@kerasma/shared';
import type { IconName } from '../../theme';

export const CATEGORY_ICONS: Record<GlossaryCategory, IconName> = {
  starters: 'bowl',
  greens: 'leaf',
  cheeses: 'cheese',
  pies: 'bread',
  mains: 'meat',
  sweets: 'cookie',
  drinks: 'wine',
};
