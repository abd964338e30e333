import {
  CUISINE_LABELS,
  FEATURE_LABELS,
  FEATURES,
  REGION_LABELS,
  type RestaurantContent,
} from '@kerasma/shared';
import { TEXT_COLUMNS, WEEKDAY_COLUMNS, type Cells } from './columns';
import { formatHoursCell } from './hoursCell';
import { formatSeasonCell } from './seasonCell';

// About a centimetre, and few enough digits for Excel to keep them all.
const COORDINATE_DECIMAL_COUNT = 7;

/** Gives each value one spelling, so that equal cells mean equal content. */
export function formatRow(content: RestaurantContent): Cells {
  const cells: Cells = {
    region: content.region ? REGION_LABELS.en[content.region] : '',
    latitude: formatCoordinate(content.lat),
    longitude: formatCoordinate(content.lng),
    cuisines: content.cuisines.map(cuisine => CUISINE_LABELS.en[cuisine]).join(', '),
    price_level: String(content.priceLevel ?? ''),
    season: formatSeasonCell(content.seasonMonths),
    features: FEATURES.filter(feature => content.features.includes(feature))
      .map(feature => FEATURE_LABELS.en[feature])
      .join(', '),
  };
  for (const [column, field] of TEXT_COLUMNS) cells[column] = content[field] ?? '';
  for (const [column, weekday] of WEEKDAY_COLUMNS) cells[column] = formatHoursCell(content.hours, weekday);
  return cells;
}

function formatCoordinate(degrees: number | undefined): string {
  return degrees === undefined ? '' : String(Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT)));
}
