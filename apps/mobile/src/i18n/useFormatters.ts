import type { Language } from '@kerasma/shared';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from './formatters';
import { useLanguage } from './useLanguage';

// Constructing an Intl.NumberFormat is a slow native call on Hermes, so every component shares one set.
const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  const language = useLanguage();
  return (formattersByLanguage[language] ??= createFormatters(language, i18n.getFixedT(language)));
}
