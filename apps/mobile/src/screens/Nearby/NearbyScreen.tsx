import { EMPTY_SEARCH_FILTER } from '@kerasma/shared';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ResultsView } from '../../components/search/results/ResultsView';
import { useLocalFilter } from '../../components/search/useFilter';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { requestLocation, selectIslandPosition } from '../../store/location.slice';
import { PositionPlaceholder } from './PositionPlaceholder';

export function NearbyScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasPosition = useAppSelector(state => selectIslandPosition(state) !== undefined);
  const filterProps = useLocalFilter(EMPTY_SEARCH_FILTER);
  const [isRadiusEnabled, setIsRadiusEnabled] = useState(true);

  // On a return from Settings, watchDevice reads the position again.
  useEffect(() => void dispatch(requestLocation()), [dispatch]);

  if (!hasPosition) {
    return (
      <Screen>
        <ScreenHeader title={t('results.nearby.title')} />
        <PositionPlaceholder />
      </Screen>
    );
  }
  return (
    <ResultsView
      title={t('results.nearby.title')}
      initialSort="distance"
      radiusLimit={{ isEnabled: isRadiusEnabled, onChange: setIsRadiusEnabled }}
      {...filterProps}
    />
  );
}
