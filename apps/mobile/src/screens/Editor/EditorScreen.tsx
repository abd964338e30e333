import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { PageTitle } from '../../components/layout/PageTitle';
import { Screen } from '../../components/layout/Screen';
import { useAppNavigation } from '../../navigation/routes';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { FlaggedReviewQueue } from './queues/FlaggedReviewQueue';
import { SuggestionQueue } from './queues/SuggestionQueue';
import { RestaurantSection } from './restaurants/RestaurantSection';
import { useQueueCounts } from './useQueueCounts';

type Section = 'restaurants' | 'suggestions' | 'flagged';

export function EditorScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [section, setSection] = useState<Section>('restaurants');
  const { suggestionCount, flaggedCount } = useQueueCounts();

  function buildSegment(value: Section, count = 0): { value: Section; label: string } {
    const label = t(`editor.sections.${value}`);
    return { value, label: count > 0 ? t('editor.labelWithCount', { label, count }) : label };
  }

  return (
    <Screen>
      <PageTitle title={t('editor.title')}>
        <IconButton
          icon="fileImport"
          label={t('editor.spreadsheet.title')}
          variant="neutral"
          onPress={() => navigation.navigate('Spreadsheet')}
        />
        <IconButton
          icon="add"
          label={t('editor.addRestaurant')}
          variant="primary"
          onPress={() => navigation.navigate('RestaurantForm')}
        />
      </PageTitle>
      <SegmentedControl
        segments={[
          buildSegment('restaurants'),
          buildSegment('suggestions', suggestionCount),
          buildSegment('flagged', flaggedCount),
        ]}
        value={section}
        onChange={setSection}
        style={styles.segments}
      />
      {section === 'restaurants' && <RestaurantSection />}
      {section === 'suggestions' && <SuggestionQueue />}
      {section === 'flagged' && <FlaggedReviewQueue />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginTop: SPACING.xs, marginBottom: 10, marginHorizontal: SCREEN_MARGIN },
});
