import { Linking, Platform } from 'react-native';
import { links } from './links';

afterEach(() => jest.clearAllMocks());

it('rejects when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity found'));

  await expect(links.openUrl('tel:+302821012345')).rejects.toThrow('No activity found');
});

it.each([
  ['ios', 'https://maps.apple.com/?daddr=35.5,24.1'],
  ['android', 'geo:35.5,24.1'],
] as const)('opens directions in the map app of %s', async (platform, expectedPrefix) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await links.openDirections({ lat: 35.5, lng: 24.1 }, 'Mylos');

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(expectedPrefix));
});
