import { ISLAND_BOUNDS, isOnIsland, parseCoordinates, type Coordinates } from '@kerasma/shared';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShowToast } from '../../../components/feedback/Toast';
import { TextField } from '../../../components/forms/TextField';
import { MapPin } from '../../../components/restaurant/MapPin';
import type { MapBounds, MapHandle, MapMarker } from '../../../device/DeviceComponents';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { formatCoordinates } from '../../../store/editorDrafts/formValues';
import { createThemedStyles, RADII, useTheme } from '../../../theme';
import { FieldAnchor } from './TabScrollView';
import { useFormField } from './useFormField';

/** About one kilometre each way. */
const PIN_MARGIN_DEGREES = 0.01;
/** About one metre. */
const TAP_DECIMAL_COUNT = 5;

function readIslandPosition(text: string): Coordinates | undefined {
  const result = parseCoordinates(text);
  return result.ok && isOnIsland(result.value) ? result.value : undefined;
}

function getPinBounds({ lat, lng }: Coordinates): MapBounds {
  return {
    south: lat - PIN_MARGIN_DEGREES,
    west: lng - PIN_MARGIN_DEGREES,
    north: lat + PIN_MARGIN_DEGREES,
    east: lng + PIN_MARGIN_DEGREES,
  };
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(TAP_DECIMAL_COUNT));
}

function renderPin(): ReactElement {
  return <MapPin variant="open" />;
}

export function CoordinatesField(): ReactElement {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const styles = useStyles();
  const { Map } = useDeviceServices().components;
  const showToast = useShowToast();
  const mapRef = useRef<MapHandle>(null);
  const lastTappedText = useRef<string>(undefined);
  const field = useFormField('coordinates', t('restaurantForm.required.coordinates'));

  const position = useMemo(() => readIslandPosition(field.value), [field.value]);
  const markers = useMemo((): MapMarker[] => {
    const accessibilityLabel = t('restaurantForm.location.pin');
    return position ? [{ ...position, id: 'position', variant: 'open', accessibilityLabel }] : [];
  }, [position, t]);

  // The map follows every change but its own taps, which keep the editor's zoom.
  useEffect(() => {
    if (position && field.value !== lastTappedText.current)
      mapRef.current?.showBounds(getPinBounds(position));
  }, [position, field.value]);

  function setText(text: string): void {
    field.updateValue(() => text);
  }

  function movePin({ lat, lng }: Coordinates): void {
    const previousText = field.value;
    // A tap that was meant to stop a scroll or to dismiss the keyboard also reaches the native map.
    if (position && previousText !== lastTappedText.current) {
      showToast({
        message: t('restaurantForm.location.pinMoved'),
        action: { label: t('common.undo'), onPress: () => setText(previousText) },
      });
    }
    lastTappedText.current = formatCoordinates({ lat: roundDegrees(lat), lng: roundDegrees(lng) });
    setText(lastTappedText.current);
  }

  return (
    <FieldAnchor name="coordinates">
      <TextField
        label={t('restaurantForm.fields.coordinates')}
        placeholder={t('restaurantForm.location.coordinatesPlaceholder')}
        hint={t('restaurantForm.location.coordinatesHint')}
        error={field.getError()}
        value={field.value}
        onChangeText={setText}
        onBlur={field.markTouched}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <View style={styles.mapFrame}>
        <Map
          ref={mapRef}
          initialBounds={position ? getPinBounds(position) : ISLAND_BOUNDS}
          markers={markers}
          renderMarker={renderPin}
          colorScheme={colorScheme}
          onPress={movePin}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </FieldAnchor>
  );
}

const useStyles = createThemedStyles(colors => ({
  mapFrame: { height: 200, overflow: 'hidden', borderRadius: RADII.tile, backgroundColor: colors.control },
}));
