import FastImage from '@d11/react-native-fast-image';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeCachedImage } from './NativeCachedImage';

jest.mock('@d11/react-native-fast-image', () => 'FastImage');

it.each([
  ['load', 'onLoad'],
  ['error', 'onError'],
])('forwards the %s event', (eventName, propName) => {
  const handlers = { onLoad: jest.fn(), onError: jest.fn() };
  render(<NativeCachedImage uri="file:///photos/1.webp" {...handlers} />);

  fireEvent(screen.UNSAFE_getByType(FastImage), eventName, { nativeEvent: {} });

  expect(handlers[propName]).toHaveBeenCalledWith();
});
