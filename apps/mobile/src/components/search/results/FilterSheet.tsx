import { EMPTY_SEARCH_FILTER } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../theme';
import { Button } from '../../controls/Button';
import { Sheet } from '../../sheets/Sheet';
import type { SheetController } from '../../sheets/useSheet';
import type { FilterProps } from '../filterEdits';
import { FilterControls } from '../filters/FilterControls';

interface FilterSheetProps extends FilterProps {
  controller: SheetController;
  resultCount: number;
}

/** Changes apply at once, so closing the sheet loses nothing. */
export function FilterSheet({ controller, resultCount, ...filterProps }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet
      controller={controller}
      title={t('search.filters')}
      footer={
        <View style={styles.buttons}>
          <Button
            variant="neutral"
            label={t('common.reset')}
            onPress={() => filterProps.onFilterChange(EMPTY_SEARCH_FILTER)}
            style={styles.button}
          />
          <Button
            label={t('search.showResultsWithCount', { resultCount })}
            onPress={controller.close}
            style={styles.button}
          />
        </View>
      }
    >
      <FilterControls {...filterProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
