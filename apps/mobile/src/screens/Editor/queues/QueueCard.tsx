import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/feedback/Badge';
import type { Tone } from '../../../components/feedback/tones';
import { Card } from '../../../components/layout/Card';
import { describeAge } from '../../../i18n/describeAge';
import { selectIslandTime } from '../../../store/deviceStatus.slice';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../theme';

interface QueueCardProps {
  badge?: { label: string; tone: Tone };
  title: string;
  subtitle: ReactNode;
  createdAt: string;
  children: ReactNode;
}

export function QueueCard({ badge, title, subtitle, createdAt, children }: QueueCardProps): ReactElement {
  const { t } = useTranslation();
  const today = useAppSelector(state => selectIslandTime(state).date);

  return (
    <Card style={styles.card}>
      {badge && (
        <View style={styles.badge}>
          <Badge {...badge} />
        </View>
      )}
      <View style={styles.heading}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="rowTitle" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {describeAge(createdAt, today, t)}
          </AppText>
        </View>
        {subtitle}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  badge: { alignItems: 'flex-start' },
  heading: { gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
