import { screen } from '@testing-library/react-native';
import { buildDraft } from '../../../test/editorSteps';
import { getInput, renderForm } from '../../../test/renderForm';

describe('publishing', () => {
  it('acceptance check 12: refuses coordinates outside the island with a field error', async () => {
    const draft = buildDraft();
    const { server, pressControl, fillInput, selectTab } = await renderForm(draft);
    await selectTab('Location');
    await fillInput('Coordinates', '37.9838, 23.7275');
    await selectTab('Menu');

    await pressControl('Publish');

    expect(screen.getByText('Not on Crete. Paste another point or tap the map.')).toBeOnTheScreen();
    expect(server.getRestaurant(draft.id).status).toBe('draft');
  });

  it('marks each tab that blocks publishing, and steps to the next invalid field', async () => {
    const { pressControl } = await renderForm(buildDraft({ priceLevel: undefined, photoUrls: [] }));
    await pressControl('Publish');
    expect(screen.getByRole('tab', { name: 'Basics, needs attention' })).toBeSelected();

    await pressControl(/2 things to fix before publishing/);

    expect(screen.getByRole('tab', { name: 'Photos, needs attention' })).toBeSelected();
    expect(screen.getByText('Add at least one photo')).toBeOnTheScreen();
  });

  it('clears an error once its field is fixed', async () => {
    const { pressControl } = await renderForm(buildDraft({ priceLevel: undefined }));
    await pressControl('Publish');

    await pressControl('Moderate', 'radio');

    expect(screen.queryByText(/to fix before publishing/)).not.toBeOnTheScreen();
  });

  it('publishes unsaved changes together with the restaurant', async () => {
    const draft = buildDraft();
    const { server, pressControl, fillInput } = await renderForm(draft);
    await fillInput('Name', 'Kyra Maria');

    await pressControl('Publish');

    expect(server.getRestaurant(draft.id)).toMatchObject({ name: 'Kyra Maria', status: 'published' });
  });

  it('refuses to save a published restaurant that could not be published', async () => {
    const { pressControl } = await renderForm(buildDraft({ status: 'published', cuisines: ['cretan'] }));
    await pressControl('Cretan', 'checkbox');

    await pressControl('Save');

    expect(screen.getByText('Choose at least one cuisine')).toBeOnTheScreen();
  });

  it('leads to the field that the server refuses', async () => {
    const { server, pressControl } = await renderForm(buildDraft());
    server.state.photoUrls.clear();

    await pressControl('Save draft');

    expect(screen.getByText(/A photo is no longer stored/)).toBeOnTheScreen();
  });

  it('saves a new draft that has only a name', async () => {
    const { server, pressControl, fillInput } = await renderForm();
    await fillInput('Name', 'Kyra Maria');

    await pressControl('Save draft');

    expect(server.state.restaurants).toMatchObject([{ name: 'Kyra Maria', status: 'draft' }]);
  });

  it('deletes a draft after a confirmation, and returns to the list', async () => {
    const { server, pressControl, fillInput } = await renderForm(buildDraft());
    await fillInput('Name', 'Unsaved name');

    await pressControl('Delete draft');
    await pressControl('Delete');

    expect(server.state.restaurants).toEqual([]);
    expect(screen.getByText('No restaurants yet')).toBeOnTheScreen();
  });
});

describe('editor input', () => {
  it('stores typed contacts and coordinates in their normal form', async () => {
    const draft = buildDraft();
    const { server, pressControl, fillInput, selectTab } = await renderForm(draft);
    await fillInput('Phone', '0030 28210-12345');
    await fillInput('Website', 'www.example.gr');
    await selectTab('Location');
    await fillInput('Coordinates', '35°30’58”N 24°01’05”E');

    await pressControl('Save draft');

    expect(server.getRestaurant(draft.id)).toMatchObject({
      phone: '+302821012345',
      website: 'https://www.example.gr/',
      lat: 35.51611,
      lng: 24.01806,
    });
    expect(getInput('Coordinates')).toHaveDisplayValue('35.51611, 24.01806');
  });

  it.each([
    ['Location', 'Coordinates', '24.0181, 35.5161', 'The values look swapped. Put the latitude first.'],
    ['Basics', 'Phone', '28210 12345; 694 123 4567', 'Enter one number only'],
  ])('explains an invalid value in %s, %s', async (tab, label, text, message) => {
    const { fillInput, selectTab } = await renderForm();
    await selectTab(tab);

    await fillInput(label, text);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('takes the coordinates from a tap on the map', async () => {
    const { device, user, selectTab } = await renderForm();
    device.map.pressCoordinates = { lat: 35.51612345, lng: 24.01809876 };
    await selectTab('Location');

    await user.press(screen.getByTestId('map-background'));

    expect(getInput('Coordinates')).toHaveDisplayValue('35.51612, 24.0181');
  });

  it('undoes a tap on the map that replaced stored coordinates', async () => {
    const { device, user, selectTab, pressControl } = await renderForm(buildDraft({ lat: 35.3, lng: 25.1 }));
    device.map.pressCoordinates = { lat: 35.5161, lng: 24.0181 };
    await selectTab('Location');
    await user.press(screen.getByTestId('map-background'));

    await pressControl('Undo');

    expect(getInput('Coordinates')).toHaveDisplayValue('35.3, 25.1');
  });
});

describe('unsaved work', () => {
  it('is restored after a restart without a signal', async () => {
    const { fillInput, goOffline, restartApp, openForm } = await renderForm();
    await fillInput('Name', 'Kyra Ma');
    await goOffline();

    await restartApp();
    await openForm();

    expect(getInput('Name')).toHaveDisplayValue('Kyra Ma');
    expect(screen.getByText('Unsaved changes restored')).toBeOnTheScreen();
  });

  it.each([
    ['Keep for later', 'Kyra Maria'],
    ['Discard changes', 'Test Taverna'],
  ])('asks before leaving, and after "%s" reopens with the name %s', async (choice, expectedName) => {
    const { pressControl, fillInput, openForm } = await renderForm(buildDraft());
    await fillInput('Name', 'Kyra Maria');

    await pressControl('Back');
    await pressControl(choice);
    await openForm();

    expect(getInput('Name')).toHaveDisplayValue(expectedName);
  });

  it('keeps what is typed while a save is in flight', async () => {
    const { server, pressControl, fillInput, advanceTime } = await renderForm(buildDraft());
    server.setFault('PUT /editor/restaurants/:id', { delayMs: 3000 });
    await pressControl('Save draft');

    await fillInput('Name', 'Typed later');
    await advanceTime(3000);

    expect(screen.getByText('Saved')).toBeOnTheScreen();
    expect(getInput('Name')).toHaveDisplayValue('Typed later');
  });

  it('is cleared by a save that finishes after the form has closed', async () => {
    const { server, pressControl, fillInput, advanceTime } = await renderForm(buildDraft());
    server.setFault('PUT /editor/restaurants/:id', { delayMs: 8000 });
    await fillInput('Phone', '28210 12345');
    await pressControl('Save draft');
    await pressControl('Back');
    await pressControl('Keep for later');
    expect(screen.getByText('Kept for later')).toBeOnTheScreen();

    await advanceTime(8000);

    expect(screen.queryByText('Kept for later')).not.toBeOnTheScreen();
  });

  it('is shown in the preview', async () => {
    const { pressControl, fillInput } = await renderForm();
    await fillInput('Name', 'Kyra Maria');

    await pressControl('Preview');

    expect(screen.getByRole('heading', { name: 'Kyra Maria' })).toBeOnTheScreen();
    expect(screen.getByText(/Cuisine · Price · Region · Coordinates · Photos/)).toBeOnTheScreen();
  });
});
