import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { system } from './system';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock'));

it('lists language codes without their regions, in order of preference', () => {
  expect(system.getPreferredLanguages()).toEqual(['en', 'fr']);
});

it('returns system views to the theme of the phone', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  system.setAppearance('system');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});

it('fades the launch screen out', async () => {
  await system.hideLaunchScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
