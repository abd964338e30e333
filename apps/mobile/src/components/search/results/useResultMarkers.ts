import { getOpenStatus, type IslandTime, type OpenStatus, type SearchResult } from '@kerasma/shared';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapMarker } from '../../../device/DeviceComponents';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectIslandTime } from '../../../store/deviceStatus.slice';
import { useAppSelector } from '../../../store/hooks';
import type { MapPinVariant } from '../../restaurant/MapPin';

interface ResultMarker extends MapMarker {
  variant: MapPinVariant;
}

export function useResultMarkers(
  results: SearchResult[],
  statusTime: IslandTime | undefined,
  selectedId: string | undefined,
): ResultMarker[] {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const islandTime = useAppSelector(state => statusTime ?? selectIslandTime(state));

  const markers = useMemo(() => {
    // Translating once per marker would cost more than the rest of this function.
    const statusLabels: Partial<Record<OpenStatus['kind'], string>> = {};
    return results.map(({ restaurant }): ResultMarker => {
      const { id, lat, lng } = restaurant;
      const { kind } = getOpenStatus(restaurant, islandTime);
      const statusLabel = (statusLabels[kind] ??= t(`restaurant.status.${kind}`));
      const variant = kind === 'open' || kind === 'closesSoon' ? 'open' : 'closed';
      return { id, lat, lng, variant, accessibilityLabel: `${formatName(restaurant)}, ${statusLabel}` };
    });
  }, [results, islandTime, formatName, t]);

  return useMemo(
    () => markers.map(marker => (marker.id === selectedId ? { ...marker, variant: 'selected' } : marker)),
    [markers, selectedId],
  );
}
