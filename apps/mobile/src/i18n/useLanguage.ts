import type { Language } from '@kerasma/shared';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return i18n.language === 'el' ? 'el' : 'en';
}
