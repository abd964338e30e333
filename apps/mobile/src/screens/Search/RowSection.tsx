import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/layout/Divider';
import { SPACING } from '../../theme';

interface RowSectionProps {
  title: string;
  action?: ReactNode;
  children: ReactElement[];
}

/** Hairline rows under a title. Renders nothing without rows. */
export function RowSection({ title, action, children }: RowSectionProps): ReactElement | null {
  if (children.length === 0) return null;

  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="captionStrong" color="textMuted" style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {Children.map(children, (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { flexShrink: 1, marginBottom: SPACING.xs },
});
