import BootSplash from 'react-native-bootsplash';
import { system } from './system';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock'));

it('lists language codes without their regions, in order of preference', () => {
  expect(system.getPreferredLanguages()).toEqual(['en', 'fr']);
});

it('fades the launch screen out', async () => {
  await system.hideLaunchScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
