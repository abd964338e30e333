import type { Language } from '@kerasma/shared';
import { use, useCallback, useSyncExternalStore } from 'react';
import { I18nContext } from 'react-i18next';

/** Avoids `useTranslation`, which copies the i18next instance on each mount. Every list row calls this hook. */
export function useLanguage(): Language {
  const { i18n } = use(I18nContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      i18n.on('languageChanged', onChange);
      return () => i18n.off('languageChanged', onChange);
    },
    [i18n],
  );
  return useSyncExternalStore(subscribe, () => i18n.language as Language);
}
