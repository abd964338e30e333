import { EMPTY_SEARCH_FILTER, type Region } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NEARBY_RADIUS_KILOMETERS } from '../../components/search/results/radius';
import { ResultsSkeleton } from '../../components/search/results/ResultsSkeleton';
import { RegionTiles } from '../../components/RegionTiles';
import { Sheet } from '../../components/sheets/Sheet';
import { useSheet } from '../../components/sheets/useSheet';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { requestLocation, selectLocationStatus } from '../../store/location.slice';

/** Says why there is no position on Crete, and what to do next. */
export function PositionPlaceholder(): ReactElement {
  const { t } = useTranslation();
  const { openLocationSettings } = useExternalLinks();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectLocationStatus);
  const openRegion = useOpenRegion();
  const explanation = t('results.nearby.explanation', { kilometers: NEARBY_RADIUS_KILOMETERS });
  const retryLocation = (): void => void dispatch(requestLocation());

  switch (status) {
    case 'locating':
      return <ResultsSkeleton message={t('results.nearby.locating')} />;
    case 'undetermined':
    case 'asking':
      return (
        <EmptyState icon="locate" title={t('results.nearby.asking.title')} message={explanation}>
          <Button label={t('results.nearby.allow')} isBusy={status === 'asking'} onPress={retryLocation} />
          <ChooseRegionButton />
        </EmptyState>
      );
    case 'denied':
      return (
        <EmptyState icon="pin" title={t('results.nearby.denied.title')} message={explanation}>
          <Button
            label={t('results.nearby.openSettings')}
            onPress={() => openLocationSettings('permission')}
          />
          <ChooseRegionButton />
        </EmptyState>
      );
    case 'servicesOff':
      return (
        <EmptyState
          icon="settings"
          title={t('results.nearby.servicesOff.title')}
          message={t('results.nearby.servicesOff.message')}
        >
          <Button label={t('results.nearby.openSettings')} onPress={() => openLocationSettings('services')} />
          <Button variant="tinted" label={t('common.retry')} onPress={retryLocation} />
          <ChooseRegionButton />
        </EmptyState>
      );
    case 'timedOut':
      return (
        <EmptyState
          icon="hourglass"
          title={t('results.nearby.timedOut.title')}
          message={t('results.nearby.timedOut.message')}
        >
          <Button label={t('common.retry')} onPress={retryLocation} />
          <ChooseRegionButton />
        </EmptyState>
      );
    case 'located':
      return (
        <EmptyState
          icon="world"
          title={t('results.nearby.offIsland.title')}
          message={t('results.nearby.offIsland.message')}
        >
          <RegionTiles onSelect={openRegion} />
        </EmptyState>
      );
  }
}

function ChooseRegionButton(): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const openRegion = useOpenRegion();

  return (
    <>
      <Button variant="tinted" label={t('results.nearby.chooseRegion')} onPress={sheet.open} />
      <Sheet controller={sheet} title={t('results.nearby.chooseRegion')}>
        <RegionTiles onSelect={region => sheet.closeThen(() => openRegion(region))} />
      </Sheet>
    </>
  );
}

function useOpenRegion(): (region: Region) => void {
  const navigation = useAppNavigation();
  return region => navigation.navigate('Results', { filter: { ...EMPTY_SEARCH_FILTER, regions: [region] } });
}
