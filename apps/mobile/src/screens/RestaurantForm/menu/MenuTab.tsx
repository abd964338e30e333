import { RESTAURANT_MAX_COUNTS } from '@kerasma/shared';
import type { FlashListRef } from '@shopify/flash-list';
import { use, useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/controls/Button';
import { TextButton } from '../../../components/controls/TextButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { List } from '../../../components/layout/List';
import { useSheet } from '../../../components/sheets/useSheet';
import { SCREEN_MARGIN, SPACING } from '../../../theme';
import { ScrollRequestContext } from '../fields/ScrollRequestContext';
import { useFormField } from '../fields/useFormField';
import { moveItem } from '../listEdits';
import { DishSheet } from './DishSheet';
import {
  BLANK_DISH,
  BLANK_SECTION,
  countDishes,
  getEndPosition,
  insertDish,
  removeBlankEntries,
  shiftDish,
  type DishPosition,
} from './menuEdits';
import { buildMenuRows, getMenuRowKey, type MenuRow } from './menuRows';
import { AddDishRow, DishRow, SectionRow, type MenuRowActions } from './MenuRowViews';
import { SectionSheet } from './SectionSheet';

type EditedEntry = { type: 'dish'; position: DishPosition } | { type: 'section'; sectionIndex: number };

export function MenuTab({ notices }: { notices: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { value: menu, updateValue, markTouched, getError } = useFormField('menu');
  const listRef = useRef<FlashListRef<MenuRow>>(null);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const [isReordering, setIsReordering] = useState(false);
  const [editedEntry, setEditedEntry] = useState<EditedEntry>();
  const sheet = useSheet();
  const { open: openSheet } = sheet;

  const rows = buildMenuRows(menu, getError);
  const dishCount = countDishes(menu);
  const isMenuFull = dishCount >= RESTAURANT_MAX_COUNTS.menu;

  const actions = useMemo((): MenuRowActions => {
    function editEntry(entry: EditedEntry): void {
      setEditedEntry(entry);
      openSheet();
    }
    return {
      editSection: sectionIndex => editEntry({ type: 'section', sectionIndex }),
      editDish: position => editEntry({ type: 'dish', position }),
      shiftSection: (sectionIndex, offset) =>
        updateValue(current => moveItem(current, sectionIndex, sectionIndex + offset)),
      shiftDish: (position, offset) => updateValue(current => shiftDish(current, position, offset)),
      addDish: sectionIndex =>
        updateValue(current => {
          const position = getEndPosition(current, sectionIndex);
          editEntry({ type: 'dish', position });
          return insertDish(current, position, BLANK_DISH);
        }),
    };
  }, [openSheet, updateValue]);

  function addSection(): void {
    updateValue(current => [...current, BLANK_SECTION]);
    actions.editSection(menu.length);
  }

  function finishEditing(): void {
    sheet.handleHidden();
    setEditedEntry(undefined);
    updateValue(removeBlankEntries);
    markTouched();
  }

  const scrollToFirstError = useEffectEvent(() => {
    const index = rows.findIndex(row => row.type !== 'addDish' && row.error);
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.3, animated: true });
  });
  const scrollRequest = use(ScrollRequestContext);
  useEffect(() => {
    if (isListLoaded && scrollRequest?.fieldName === 'menu') scrollToFirstError();
  }, [isListLoaded, scrollRequest]);

  function renderRow({ item: row }: { item: MenuRow }): ReactElement {
    if (row.type === 'addDish') return <AddDishRow {...row} actions={actions} isMenuFull={isMenuFull} />;
    if (row.type === 'section') return <SectionRow {...row} actions={actions} isReordering={isReordering} />;
    return <DishRow {...row} actions={actions} isReordering={isReordering} />;
  }

  const controller = { ...sheet, handleHidden: finishEditing };
  const addSectionButton = (
    <Button icon="add" variant="tinted" label={t('restaurantForm.menu.addSection')} onPress={addSection} />
  );

  return (
    <>
      {menu.length === 0 ? (
        <>
          <View style={styles.notices}>{notices}</View>
          <EmptyState
            icon="restaurant"
            title={t('restaurantForm.menu.emptyTitle')}
            message={t('restaurantForm.menu.emptyMessage')}
          >
            {addSectionButton}
            <Button
              icon="add"
              variant="neutral"
              label={t('restaurantForm.menu.addDish')}
              onPress={() => actions.addDish(0)}
            />
          </EmptyState>
        </>
      ) : (
        <>
          <View style={styles.toolbar}>
            <AppText variant="label" color="textMuted" style={styles.count}>
              {t(isMenuFull ? 'restaurantForm.menu.full' : 'restaurantForm.menu.dishCount', {
                count: dishCount,
              })}
            </AppText>
            <TextButton
              label={isReordering ? t('common.done') : t('restaurantForm.menu.reorder')}
              onPress={() => setIsReordering(!isReordering)}
            />
          </View>
          <List
            ref={listRef}
            data={rows}
            renderItem={renderRow}
            keyExtractor={getMenuRowKey}
            getItemType={row => row.type}
            onLoad={() => setIsListLoaded(true)}
            ListHeaderComponent={<View style={styles.listNotices}>{notices}</View>}
            ListFooterComponent={<View style={styles.footer}>{addSectionButton}</View>}
          />
        </>
      )}
      {editedEntry?.type === 'section' && (
        <SectionSheet controller={controller} sectionIndex={editedEntry.sectionIndex} />
      )}
      {editedEntry?.type === 'dish' && (
        <DishSheet
          controller={controller}
          position={editedEntry.position}
          onPositionChange={position => setEditedEntry({ type: 'dish', position })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notices: { paddingTop: SPACING.lg, paddingHorizontal: SCREEN_MARGIN },
  listNotices: { paddingHorizontal: SCREEN_MARGIN },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  count: { flex: 1 },
  footer: { padding: SCREEN_MARGIN, paddingTop: SPACING.sm },
});
