import type { Language } from '@kerasma/shared';
import { use } from 'react';
import { I18nContext } from 'react-i18next';
import { createFormatters, type Formatters } from './formatters';
import { useLanguage } from './useLanguage';

// Constructing an Intl.NumberFormat is a slow native call on Hermes, so every component shares one set.
const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

export function useFormatters(): Formatters {
  const { i18n } = use(I18nContext);
  const language = useLanguage();
  return (formattersByLanguage[language] ??= createFormatters(language, i18n.getFixedT(language)));
}
