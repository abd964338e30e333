import type { IslandTime } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../../theme';
import { Banner } from '../../feedback/Banner';
import { OfflineBanner } from '../../feedback/OfflineBanner';
import { useSearchLabels } from '../useSearchLabels';

export function ResultsNotices({ statusTime }: { statusTime?: IslandTime }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useSearchLabels();

  return (
    <>
      <OfflineBanner style={styles.banner} />
      {statusTime && (
        <Banner
          icon="clock"
          tone="accent"
          title={t('results.pickedTime.title', { day: formatDay(statusTime.date), time: statusTime.time })}
          message={t('results.pickedTime.message')}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginVertical: SPACING.xs },
});
