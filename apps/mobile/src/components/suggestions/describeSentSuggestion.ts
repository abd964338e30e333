import type { Suggestion } from '@kerasma/shared';
import type { TFunction } from 'i18next';

export function describeSentSuggestion({ restaurantId }: Suggestion, t: TFunction): string {
  return restaurantId ? t('suggestions.mistake.sent') : t('suggestions.form.sent');
}
