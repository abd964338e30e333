import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { FactRow } from '../../components/prose/FactRow';
import { Introduction } from '../../components/prose/Introduction';

const RULES = [
  { key: 'firstHand', icon: 'restaurant' },
  { key: 'respectful', icon: 'review' },
  { key: 'impartial', icon: 'link' },
  { key: 'private', icon: 'lock' },
] as const;

const MEASURES = [
  { key: 'screening', icon: 'hourglass' },
  { key: 'flagging', icon: 'flag' },
  { key: 'removal', icon: 'shield' },
] as const;

export function ReviewGuidelinesScreen(): ReactElement {
  const { t } = useTranslation();

  function renderFact({ key, icon }: (typeof RULES | typeof MEASURES)[number]): ReactElement {
    return (
      <FactRow
        key={key}
        icon={icon}
        title={t(`reviews.guidelines.${key}.title`)}
        text={t(`reviews.guidelines.${key}.text`)}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('reviews.guidelines.title')} />
      <ScreenScrollView>
        <Introduction headline={t('reviews.guidelines.headline')} text={t('reviews.guidelines.intro')} />
        <RowGroup>{RULES.map(renderFact)}</RowGroup>
        <RowGroup title={t('reviews.guidelines.enforcement')}>{MEASURES.map(renderFact)}</RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
