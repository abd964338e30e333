import { LANGUAGES, type Language } from '@kerasma/shared';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { useDeviceServices } from './device/DeviceServicesContext';
import { createI18n } from './i18n/createI18n';
import { useAppSelector } from './store/hooks';
import { ColorSchemeContext } from './theme';

/** Applies the appearance and language settings, which default to the phone's own. */
export function SettingsProvider({ children }: { children: ReactNode }): ReactElement {
  const { system } = useDeviceServices();
  const settings = useAppSelector(state => state.settings);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = settings.appearance === 'system' ? systemColorScheme : settings.appearance;
  const language =
    settings.language === 'system' ? findLanguage(system.getPreferredLanguages()) : settings.language;
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => system.setAppearance(settings.appearance), [system, settings.appearance]);
  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </ColorSchemeContext>
  );
}

function findLanguage(preferredLanguages: string[]): Language {
  return preferredLanguages.find((code): code is Language => LANGUAGES.includes(code as Language)) ?? 'en';
}
