import { EMPTY_SEARCH_FILTER } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { useSearchResults } from '../../hooks/useCatalogQuery';
import { DiscoverSection } from './DiscoverSection';
import { RestaurantCard } from './RestaurantCard';
import { useOpenResults } from './useOpenResults';

const CARD_COUNT = 8;
const OPEN_NOW_FILTER = { ...EMPTY_SEARCH_FILTER, openNow: true };

export function OpenNowSection(): ReactElement {
  const { t } = useTranslation();
  const openResults = useOpenResults();
  const results = useSearchResults({ filter: OPEN_NOW_FILTER, sort: 'distance' });

  if (results.length === 0) {
    return (
      <DiscoverSection title={t('discover.openNow')}>
        <Banner
          icon="moon"
          title={t('discover.nothingOpen.title')}
          message={t('discover.nothingOpen.message')}
        />
      </DiscoverSection>
    );
  }

  const hasDistances = results[0]?.distanceMeters !== undefined;
  const title = t(hasDistances ? 'discover.openNearYou' : 'discover.openNow');
  return (
    <DiscoverSection
      title={title}
      isCarousel
      onSeeAll={() => openResults(title, OPEN_NOW_FILTER, hasDistances ? 'distance' : 'relevance')}
    >
      {results.slice(0, CARD_COUNT).map(({ restaurant, distanceMeters }) => (
        <RestaurantCard key={restaurant.id} restaurant={restaurant} distanceMeters={distanceMeters} />
      ))}
    </DiscoverSection>
  );
}
