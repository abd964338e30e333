import { LANGUAGES } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { ListRow } from '../../components/controls/ListRow';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useSheet } from '../../components/sheets/useSheet';
import { useLanguage } from '../../i18n/useLanguage';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged } from '../../store/settings.slice';
import { SPACING, useTheme } from '../../theme';

const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;
const APPEARANCE_OPTIONS = [
  { value: 'system', icon: 'appearance' },
  { value: 'light', icon: 'sun' },
  { value: 'dark', icon: 'moon' },
] as const;

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const setting = useAppSelector(state => state.settings.language);
  const currentLanguage = useLanguage();
  const sheet = useSheet();

  return (
    <>
      <ListRow
        icon="language"
        label={t('more.language.title')}
        value={t(`more.language.${currentLanguage}`)}
        onPress={sheet.open}
      />
      <OptionSheet
        controller={sheet}
        title={t('more.language.title')}
        options={LANGUAGE_SETTINGS.map(value => ({ value, label: t(`more.language.${value}`) }))}
        selectedValue={setting}
        onSelect={language => dispatch(settingsChanged({ language }))}
      />
    </>
  );
}

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const setting = useAppSelector(state => state.settings.appearance);
  const sheet = useSheet();

  return (
    <>
      <ListRow
        icon="appearance"
        label={t('more.appearance.title')}
        value={t(`more.appearance.${setting}`)}
        onPress={sheet.open}
      />
      <OptionSheet
        controller={sheet}
        title={t('more.appearance.title')}
        options={APPEARANCE_OPTIONS.map(option => ({
          ...option,
          label: t(`more.appearance.${option.value}`),
        }))}
        selectedValue={setting}
        onSelect={appearance => dispatch(settingsChanged({ appearance }))}
      />
    </>
  );
}

export function ShakeRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const isEnabled = useAppSelector(state => state.settings.isShakeEnabled);

  return (
    <ListRow
      icon="phone"
      label={t('more.shake')}
      accessory={
        <Switch
          aria-label={t('more.shake')}
          value={isEnabled}
          trackColor={{ false: colors.inactive, true: colors.accentFill }}
          thumbColor={colors.white}
          hitSlop={SPACING.sm}
          onValueChange={isShakeEnabled => void dispatch(settingsChanged({ isShakeEnabled }))}
        />
      }
    />
  );
}
