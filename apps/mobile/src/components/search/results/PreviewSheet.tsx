import type { IslandTime, SearchResult } from '@kerasma/shared';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useExternalLinks } from '../../../hooks/useExternalLinks';
import { useOpenRestaurant } from '../../../hooks/useOpenRestaurant';
import { useFormatters } from '../../../i18n/useFormatters';
import { SCREEN_MARGIN, SPACING } from '../../../theme';
import { Button } from '../../controls/Button';
import { ButtonRow } from '../../controls/ButtonRow';
import { ListDivider } from '../../layout/Divider';
import { Sheet } from '../../sheets/Sheet';
import type { SheetController } from '../../sheets/useSheet';
import { ResultRow } from './ResultRow';

interface PreviewSheetProps extends Pick<ViewProps, 'onLayout'> {
  controller: SheetController;
  /** The result of one pin, or the members of a cluster that cannot split. */
  results: SearchResult[];
  statusTime: IslandTime | undefined;
}

export function PreviewSheet({ controller, results, statusTime, onLayout }: PreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const { openDirections } = useExternalLinks();
  const openRestaurant = useOpenRestaurant();
  const restaurant = results.length === 1 ? results[0]?.restaurant : undefined;

  function openDetails(restaurantId: string): void {
    controller.closeThen(() => openRestaurant(restaurantId));
  }

  return (
    <Sheet
      controller={controller}
      title={restaurant ? formatName(restaurant) : t('results.map.clusterTitle', { count: results.length })}
      onLayout={onLayout}
      isCompact={!!restaurant}
    >
      <View style={styles.rows}>
        {results.map((result, index) => (
          <Fragment key={result.restaurant.id}>
            {index > 0 && <ListDivider />}
            <ResultRow result={result} statusTime={statusTime} onPress={openDetails} />
          </Fragment>
        ))}
      </View>
      {restaurant && (
        <ButtonRow>
          <Button
            variant="tinted"
            icon="directions"
            label={t('restaurant.directions')}
            onPress={() => openDirections(restaurant)}
          />
          <Button label={t('results.map.viewDetails')} onPress={() => openDetails(restaurant.id)} />
        </ButtonRow>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A row has its own margins.
  rows: { marginTop: -SPACING.md, marginHorizontal: -SCREEN_MARGIN },
});
