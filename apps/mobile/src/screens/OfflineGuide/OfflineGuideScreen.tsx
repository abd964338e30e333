import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CatalogPlaceholder } from '../../components/feedback/CatalogPlaceholder';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { selectRestaurants } from '../../store/catalog/catalog.selectors';
import { useAppSelector } from '../../store/hooks';
import { CatalogStatusCard } from './CatalogStatusCard';
import { RegionPhotosSection } from './RegionPhotosSection';

export function OfflineGuideScreen(): ReactElement {
  const { t } = useTranslation();
  const restaurantCount = useAppSelector(state => selectRestaurants(state).length);

  return (
    <Screen>
      <ScreenHeader title={t('offlineGuide.title')} />
      {restaurantCount > 0 ? (
        <ScreenScrollView>
          <CatalogStatusCard restaurantCount={restaurantCount} />
          <RegionPhotosSection />
        </ScreenScrollView>
      ) : (
        <CatalogPlaceholder skeleton={<ListSkeleton rowCount={4} thumbnailSize={56} />} />
      )}
    </Screen>
  );
}
