import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type IconName } from '../../theme';
import { AppText } from '../AppText';
import { IconTile } from '../layout/IconTile';

/** A row of a RowGroup that explains something in a sentence or two. */
export function FactRow({
  icon,
  title,
  text,
}: {
  icon: IconName;
  title: string;
  text: string;
}): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
