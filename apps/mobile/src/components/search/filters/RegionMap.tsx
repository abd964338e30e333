import { REGIONS, type Region } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import creteRegions from '../../../../assets/crete-regions.json';
import { useTheme } from '../../../theme';

// The main island. Including Gavdos would add a strip of empty sea.
const BOUNDS = { south: 34.91, west: 23.5, north: 35.71, east: 26.34 };
const UNITS_PER_LATITUDE_DEGREE = 400;
const UNITS_PER_LONGITUDE_DEGREE = UNITS_PER_LATITUDE_DEGREE * Math.cos((BOUNDS.south * Math.PI) / 180);
const WIDTH = (BOUNDS.east - BOUNDS.west) * UNITS_PER_LONGITUDE_DEGREE;
const HEIGHT = (BOUNDS.north - BOUNDS.south) * UNITS_PER_LATITUDE_DEGREE;

function projectPoint([lng = 0, lat = 0]: number[]): string {
  const x = (lng - BOUNDS.west) * UNITS_PER_LONGITUDE_DEGREE;
  const y = (BOUNDS.north - lat) * UNITS_PER_LATITUDE_DEGREE;
  return `${Math.round(x)},${Math.round(y)}`;
}

function buildRegionPath(region: Region): string {
  return creteRegions.features
    .filter(feature => feature.properties.region === region)
    .flatMap(feature => feature.geometry.coordinates.flat())
    .map(ring => `M${ring.map(projectPoint).join('L')}Z`)
    .join('');
}

const REGION_PATHS = REGIONS.map(region => ({ region, path: buildRegionPath(region) }));

interface RegionMapProps {
  selectedRegions: Region[];
  onRegionPress: (region: Region) => void;
}

/** Hidden from screen readers, because the region chips offer the same choice. */
export function RegionMap({ selectedRegions, onRegionPress }: RegionMapProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.map}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {REGION_PATHS.map(({ region, path }) => (
          <Path
            key={region}
            testID={`region-${region}`}
            d={path}
            fill={selectedRegions.includes(region) ? colors.accent : colors.inactive}
            stroke={colors.control}
            strokeWidth={3}
            strokeLinejoin="round"
            onPress={() => onRegionPress(region)}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: WIDTH / HEIGHT },
});
