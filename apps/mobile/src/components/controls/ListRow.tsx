import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type IconName } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconTile } from '../layout/IconTile';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  description?: string;
  value?: string;
  isDestructive?: boolean;
  /** Replaces the chevron. Pass null for none. */
  accessory?: ReactNode;
}

/** A row of a RowGroup or a sheet. Without `onPress` it is not a control, so its accessory can be one. */
export function ListRow({
  label,
  icon,
  description,
  value,
  isDestructive = false,
  accessory = <Icon name="chevronRight" size={12} color="textMuted" />,
  ...props
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} isDestructive={isDestructive} />}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <AppText variant="bodyLarge" color={isDestructive ? 'danger' : 'text'}>
            {label}
          </AppText>
          {!!description && (
            <AppText variant="caption" color="textMuted">
              {description}
            </AppText>
          )}
        </View>
        {!!value && <AppText color="textMuted">{value}</AppText>}
      </View>
      {accessory}
    </>
  );

  if (!props.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  labels: { flexShrink: 1 },
});
