import { buildRestaurant } from '@kerasma/shared/test';
import { screen } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../../test/fakeDeviceServices';
import { renderApp } from '../../../test/renderApp';

it('recovers from a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const device = createFakeDeviceServices();
  const { CachedImage } = device.components;
  device.components.CachedImage = () => {
    throw new Error('CachedImage failed to render');
  };
  const { user } = await renderApp({ device, restaurants: [buildRestaurant()] });
  device.components.CachedImage = CachedImage;

  await user.press(screen.getByRole('button', { name: 'Back to the guide' }));

  expect(await screen.findByText('Test Taverna')).toBeOnTheScreen();
});
