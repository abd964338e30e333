import { MAX_PHOTO_BYTES } from '@kerasma/shared';
import { buildId } from '@kerasma/shared/test';
import { screen } from '@testing-library/react-native';
import { buildDraft } from '../../../../test/editorSteps';
import { buildPickedFile } from '../../../../test/fakeDeviceServices';
import { renderForm } from '../../../../test/renderForm';

const UPLOAD_ROUTE = 'POST /editor/photos';

async function renderPhotosTab(photoUrls: string[] = []) {
  const draft = buildDraft({ photoUrls });
  const form = await renderForm(draft);
  await form.selectTab('Photos');
  return {
    ...form,
    getStored: () => form.server.getRestaurant(draft.id),
    async addPhotos(...files: ReturnType<typeof buildPickedFile>[]) {
      form.device.pickers.nextFiles = files;
      await form.pressControl('Add photos');
    },
  };
}

it('shows the progress of an upload', async () => {
  const { server, addPhotos } = await renderPhotosTab();
  server.setFault(UPLOAD_ROUTE, { delayMs: 5000 });

  await addPhotos(buildPickedFile('a.jpg'));

  expect(screen.getByRole('progressbar', { name: 'Uploading a.jpg' })).toHaveAccessibilityValue({ now: 50 });
});

it('keeps uploading on another tab', async () => {
  const { server, addPhotos, selectTab, advanceTime, pressControl, getStored } = await renderPhotosTab();
  server.setFault(UPLOAD_ROUTE, { delayMs: 2000 });
  await addPhotos(buildPickedFile('a.jpg'), buildPickedFile('b.jpg'));

  await selectTab('Basics');
  await advanceTime(5000);
  await pressControl('Publish');

  expect(getStored()).toMatchObject({ status: 'published', photoUrls: [...server.state.photoUrls] });
  expect(getStored().photoUrls).toHaveLength(2);
});

it('retries only the photo that failed', async () => {
  const { server, addPhotos, pressControl } = await renderPhotosTab();
  server.setFaultOnce(UPLOAD_ROUTE, { failure: 'internalError' });
  await addPhotos(buildPickedFile('a.jpg'), buildPickedFile('b.jpg'));

  await pressControl('Try again: a.jpg');

  const bodies = server.getRequests(UPLOAD_ROUTE).map(request => request.body);
  expect(bodies).toEqual([{ file: 'a.jpg' }, { file: 'b.jpg' }, { file: 'a.jpg' }]);
  expect(screen.getByRole('button', { name: 'Photo 2' })).toBeOnTheScreen();
});

it('refuses a photo over 20 MB without sending it', async () => {
  const { server, addPhotos } = await renderPhotosTab();

  await addPhotos(buildPickedFile('large.jpg', MAX_PHOTO_BYTES + 1));

  expect(screen.getByText('The photo is over 20 MB.')).toBeOnTheScreen();
  expect(server.getRequests(UPLOAD_ROUTE)).toEqual([]);
});

it('does not add a photo that was removed during its upload', async () => {
  const { server, addPhotos, pressControl, advanceTime } = await renderPhotosTab();
  server.setFault(UPLOAD_ROUTE, { delayMs: 3000 });
  await addPhotos(buildPickedFile('a.jpg'));

  await pressControl('Remove a.jpg');
  await advanceTime(3000);

  expect(screen.queryByRole('button', { name: /^Photo 1/ })).not.toBeOnTheScreen();
});

it.each([
  ['Make it the cover', [2, 0, 1]],
  ['Move earlier', [0, 2, 1]],
  ['Remove', [0, 1]],
])('applies "%s" to the third photo', async (action, expectedOrder) => {
  const urls = Array.from({ length: 3 }, () => `/photos/${buildId()}`);
  const { pressControl, getStored } = await renderPhotosTab([...urls]);

  await pressControl('Photo 3');
  await pressControl(action);
  await pressControl('Save draft');

  expect(getStored().photoUrls).toEqual(expectedOrder.map(index => urls[index]));
});
