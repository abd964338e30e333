import { useState } from 'react';
import { Button, Image, TextInput, View } from 'react-native';
import type {
  CachedImageProps,
  DateTimePickerProps,
  DeviceComponents,
  ImageViewerProps,
} from '../../src/device/DeviceComponents';
import { FakeMap, type FakeMapState } from './FakeMap';

function FakeCachedImage({ uri, onLoad, onError }: CachedImageProps) {
  return <Image testID="cached-image" source={{ uri }} onLoad={onLoad} onError={onError} />;
}

function FakeImageViewer({ uris, initialIndex, renderHeader }: ImageViewerProps) {
  return (
    <View testID="image-viewer">
      {renderHeader(initialIndex)}
      <Image testID="image-viewer-image" source={{ uri: uris[initialIndex] }} />
    </View>
  );
}

function FakeDateTimePicker(props: DateTimePickerProps) {
  const [value, setValue] = useState(props.value);
  return (
    <View>
      <TextInput testID={`${props.mode}-picker`} value={value} onChangeText={setValue} />
      <Button testID="picker-confirm" title={props.confirmLabel} onPress={() => props.onConfirm(value)} />
      <Button testID="picker-cancel" title={props.cancelLabel} onPress={props.onCancel} />
    </View>
  );
}

export function createFakeComponents(mapState: FakeMapState): DeviceComponents {
  return {
    Map: props => <FakeMap {...props} state={mapState} />,
    CachedImage: FakeCachedImage,
    ImageViewer: props => (props.isVisible ? <FakeImageViewer {...props} /> : null),
    Blur: () => null,
    DateTimePicker: props => (props.isVisible ? <FakeDateTimePicker key={props.mode} {...props} /> : null),
  };
}
