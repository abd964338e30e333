import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { FactRow } from '../../components/prose/FactRow';
import { Introduction } from '../../components/prose/Introduction';
import { SPACING } from '../../theme';
import { DeleteDataSection } from './DeleteDataSection';

const PHONE_DATA = [
  { key: 'position', icon: 'locate' },
  { key: 'saved', icon: 'heart' },
] as const;

const SERVER_DATA = [
  { key: 'device', icon: 'phone' },
  { key: 'reviews', icon: 'review' },
  { key: 'votes', icon: 'like' },
  { key: 'suggestions', icon: 'listCheck' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();

  function renderFact({ key, icon }: (typeof PHONE_DATA | typeof SERVER_DATA)[number]): ReactElement {
    return (
      <FactRow
        key={key}
        icon={icon}
        title={t(`more.privacy.${key}.title`)}
        text={t(`more.privacy.${key}.text`)}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('more.privacy.title')} />
      <ScreenScrollView>
        <Introduction headline={t('more.privacy.headline')} text={t('more.privacy.intro')} />
        <RowGroup title={t('more.privacy.onPhone')}>{PHONE_DATA.map(renderFact)}</RowGroup>
        <RowGroup title={t('more.privacy.onServer')}>{SERVER_DATA.map(renderFact)}</RowGroup>
        <AppText variant="caption" color="textMuted" style={styles.note}>
          {t('more.privacy.connections')}
        </AppText>
        <DeleteDataSection />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: -SPACING.sm, paddingHorizontal: SPACING.xs },
});
