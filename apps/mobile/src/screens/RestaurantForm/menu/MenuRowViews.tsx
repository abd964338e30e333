import { parsePrice } from '@kerasma/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/controls/IconButton';
import { TextButton } from '../../../components/controls/TextButton';
import { Touchable } from '../../../components/controls/Touchable';
import { Icon } from '../../../components/Icon';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles, SCREEN_MARGIN, SPACING } from '../../../theme';
import type { DishPosition } from './menuEdits';
import type { AddDishRowData, DishRowData, SectionRowData } from './menuRows';

export interface MenuRowActions {
  editSection: (sectionIndex: number) => void;
  shiftSection: (sectionIndex: number, offset: -1 | 1) => void;
  addDish: (sectionIndex: number) => void;
  editDish: (position: DishPosition) => void;
  shiftDish: (position: DishPosition, offset: -1 | 1) => void;
}

interface RowProps {
  actions: MenuRowActions;
  isReordering: boolean;
}

interface MoveButtonsProps {
  name: string;
  canMoveUp: boolean;
  canMoveDown: boolean;
  onMove: (offset: -1 | 1) => void;
}

function MoveButtons({ name, canMoveUp, canMoveDown, onMove }: MoveButtonsProps): ReactElement {
  const { t } = useTranslation();
  const buttonProps = { variant: 'tinted', diameter: 32, iconSize: 13 } as const;

  return (
    <View style={useStyles().moveButtons}>
      <IconButton
        {...buttonProps}
        icon="arrowUp"
        label={t('restaurantForm.menu.moveUp', { name })}
        disabled={!canMoveUp}
        onPress={() => onMove(-1)}
      />
      <IconButton
        {...buttonProps}
        icon="arrowDown"
        label={t('restaurantForm.menu.moveDown', { name })}
        disabled={!canMoveDown}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

/** Shows the row's error, or else its name in the other language. */
function RowNote({ row, title }: { row: SectionRowData | DishRowData; title: string }): ReactElement | null {
  const note = row.error ?? (title === row.name ? row.nameGreek : row.name);
  if (!note || note === title) return null;
  return (
    <AppText variant="caption" color={row.error ? 'danger' : 'textMuted'}>
      {note}
    </AppText>
  );
}

export const SectionRow = memo(function SectionRow({
  actions,
  isReordering,
  ...row
}: SectionRowData & RowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = useFormatters().formatName(row) || t('restaurantForm.menu.unnamedSection');

  return (
    <View style={[styles.row, styles.sectionRow]}>
      <View style={styles.texts}>
        <AppText role="heading" variant="section">
          {name}
        </AppText>
        <RowNote row={row} title={name} />
      </View>
      {isReordering ? (
        <MoveButtons {...row} name={name} onMove={offset => actions.shiftSection(row.sectionIndex, offset)} />
      ) : (
        <IconButton
          icon="edit"
          iconSize={16}
          label={t('restaurantForm.menu.editSection', { name })}
          onPress={() => actions.editSection(row.sectionIndex)}
          style={styles.editButton}
        />
      )}
    </View>
  );
});

export const DishRow = memo(function DishRow({
  actions,
  isReordering,
  ...row
}: DishRowData & RowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatName, formatPrice } = useFormatters();
  const name = formatName(row) || t('restaurantForm.menu.unnamedDish');
  const price = parsePrice(row.price);
  const position = { sectionIndex: row.sectionIndex, dishIndex: row.dishIndex };
  const texts = (
    <View style={styles.texts}>
      <AppText variant="bodyLarge">{name}</AppText>
      <RowNote row={row} title={name} />
    </View>
  );

  if (isReordering) {
    return (
      <View style={styles.row}>
        {texts}
        <MoveButtons {...row} name={name} onMove={offset => actions.shiftDish(position, offset)} />
      </View>
    );
  }
  return (
    <Touchable onPress={() => actions.editDish(position)} style={styles.row}>
      {texts}
      <AppText variant="bodyStrong" numberOfLines={1} style={styles.price}>
        {price.ok ? formatPrice(price.value) : row.price}
      </AppText>
      <Icon
        name={row.error ? 'alert' : 'chevronRight'}
        size={12}
        color={row.error ? 'danger' : 'textMuted'}
      />
    </Touchable>
  );
});

export const AddDishRow = memo(function AddDishRow({
  actions,
  isMenuFull,
  ...row
}: AddDishRowData & { actions: MenuRowActions; isMenuFull: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const section = useFormatters().formatName(row) || t('restaurantForm.menu.unnamedSection');

  return (
    <View style={styles.addRow}>
      <TextButton
        icon="add"
        label={t('restaurantForm.menu.addDish')}
        aria-label={t('restaurantForm.menu.addDishTo', { section })}
        disabled={isMenuFull}
        onPress={() => actions.addDish(row.sectionIndex)}
      />
      {row.isSectionEmpty && (
        <AppText variant="caption" color="textMuted">
          {t('restaurantForm.menu.emptySection')}
        </AppText>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SCREEN_MARGIN,
    paddingVertical: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  sectionRow: { marginTop: SPACING.xs },
  addRow: { marginHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
  texts: { flex: 1 },
  price: { maxWidth: '45%' },
  editButton: { marginRight: -SPACING.md },
  moveButtons: { flexDirection: 'row', marginRight: -6 },
}));
