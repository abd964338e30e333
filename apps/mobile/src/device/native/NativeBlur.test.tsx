import { BlurView } from '@react-native-community/blur';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeBlur } from './NativeBlur';

afterEach(() => jest.restoreAllMocks());

it('uses the material of the colour scheme on iOS', () => {
  render(<NativeBlur colorScheme="dark" />);

  expect(screen.UNSAFE_getByType(BlurView).props.blurType).toBe('chromeMaterialDark');
});

it('renders no native blur view on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  render(<NativeBlur colorScheme="light" />);

  expect(screen.UNSAFE_queryByType(BlurView)).toBeNull();
});
