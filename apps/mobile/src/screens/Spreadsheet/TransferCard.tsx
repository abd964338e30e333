import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/layout/Card';
import { IconTile } from '../../components/layout/IconTile';
import { SPACING, type IconName } from '../../theme';

interface TransferCardProps {
  icon: IconName;
  title: string;
  message: string;
  children: ReactNode;
}

export function TransferCard({ icon, title, message, children }: TransferCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} />
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="textMuted">{message}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
