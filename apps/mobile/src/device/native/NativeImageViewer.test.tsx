import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { NativeImageViewer } from './NativeImageViewer';

// The library's pages measure images through native code.
jest.mock('react-native-image-viewing/dist/components/ImageItem/ImageItem', () => 'ImageItem');

function renderViewer(isVisible: boolean) {
  render(
    <NativeImageViewer
      isVisible={isVisible}
      uris={['file:///1.webp', 'file:///2.webp']}
      initialIndex={1}
      renderHeader={imageIndex => <Text>Photo {imageIndex + 1}</Text>}
      onClose={jest.fn()}
    />,
  );
}

beforeEach(() => jest.useFakeTimers());

it("shows the app's header for the initial image", () => {
  renderViewer(true);

  expect(screen.getByText('Photo 2')).toBeOnTheScreen();
});

it('renders nothing while hidden', () => {
  renderViewer(false);

  expect(screen.toJSON()).toBeNull();
});
