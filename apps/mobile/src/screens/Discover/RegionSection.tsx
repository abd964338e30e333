import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RegionTiles } from '../../components/RegionTiles';
import { DiscoverSection } from './DiscoverSection';
import { useOpenResults } from './useOpenResults';

export function RegionSection(): ReactElement {
  const { t } = useTranslation();
  const openResults = useOpenResults();

  return (
    <DiscoverSection title={t('discover.explore')}>
      <RegionTiles onSelect={region => openResults(t(`regions.${region}`), { regions: [region] })} />
    </DiscoverSection>
  );
}
