import { addDaysToDate, getIslandTime } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/controls/IconButton';
import { Icon } from '../../components/Icon';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { useCatalogRefresh } from '../../hooks/usePullToRefresh';
import { useFormatters } from '../../i18n/useFormatters';
import { selectIslandTime } from '../../store/deviceStatus.slice';
import { useAppSelector } from '../../store/hooks';
import { MIN_TOUCH_SIZE, SPACING, useTheme } from '../../theme';

export function CatalogStatusCard({ restaurantCount }: { restaurantCount: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const { refreshing, onRefresh } = useCatalogRefresh();
  const syncedAtMs = useAppSelector(state => state.catalog.summary?.syncedAtMs);
  const today = useAppSelector(state => selectIslandTime(state).date);

  function describeLastSync(): string {
    if (syncedAtMs === undefined) return t('offlineGuide.text.incomplete');
    const { date, time } = getIslandTime(new Date(syncedAtMs));
    if (date === today) return t('offlineGuide.text.updatedToday', { time });
    if (date === addDaysToDate(today, -1)) return t('offlineGuide.text.updatedYesterday', { time });
    return t('offlineGuide.text.updatedOn', { date: formatDate(date) });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Icon name="checkCircle" size={24} color="success" />
        <View style={styles.text}>
          <AppText variant="rowTitle">{t('offlineGuide.text.title')}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('offlineGuide.text.message', { count: restaurantCount })}
          </AppText>
        </View>
      </View>
      <Divider />
      <View style={styles.lastSync}>
        <AppText variant="caption" color="textMuted" style={styles.lastSyncText}>
          {describeLastSync()}
        </AppText>
        {refreshing ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} style={styles.spinner} />
        ) : (
          <IconButton
            icon="refresh"
            iconSize={16}
            label={t('offlineGuide.text.update')}
            onPress={onRefresh}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: 14 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 14 },
  text: { flex: 1, gap: 2 },
  lastSync: { flexDirection: 'row', alignItems: 'center' },
  lastSyncText: { flex: 1, paddingVertical: SPACING.sm },
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
