import { screen } from '@testing-library/react-native';
import { buildDraft } from '../../../../test/editorSteps';
import { renderForm } from '../../../../test/renderForm';

describe('a stale rowVersion', () => {
  it('shows the other change, and merges fields that only one editor changed', async () => {
    const draft = buildDraft();
    const { server, pressControl, fillInput } = await renderForm(draft);
    await fillInput('Name', 'Kyra Maria');
    server.updateRestaurant(draft.id, { area: 'Poros' });

    await pressControl('Save draft');
    expect(screen.getByText('Poros')).toBeOnTheScreen();
    await pressControl('Combine and save');

    expect(server.getRestaurant(draft.id)).toMatchObject({ name: 'Kyra Maria', area: 'Poros' });
  });

  it.each([
    [/^Yours/, 'Own name'],
    [/^Theirs/, 'Remote name'],
  ])('stores the chosen side of a field that both changed: %s', async (side, expectedName) => {
    const draft = buildDraft();
    const { server, pressControl, fillInput } = await renderForm(draft);
    await fillInput('Name', 'Own name');
    server.updateRestaurant(draft.id, { name: 'Remote name' });

    await pressControl('Save draft');
    await pressControl(side, 'radio');
    await pressControl('Combine and save');

    expect(server.getRestaurant(draft.id).name).toBe(expectedName);
  });

  it('says that the save is live when the other editor has published the draft', async () => {
    const draft = buildDraft();
    const { server, pressControl, fillInput } = await renderForm(draft);
    await fillInput('Name', 'Kyra Maria');
    server.updateRestaurant(draft.id, { status: 'published' });

    await pressControl('Save draft');

    expect(screen.getByText('Saved. Diners see the change now.')).toBeOnTheScreen();
  });

  it('is not hidden by unpublishing in between', async () => {
    const draft = buildDraft({ status: 'published' });
    const { server, pressControl } = await renderForm(draft);
    server.updateRestaurant(draft.id, { area: 'Poros' });
    await pressControl('Unpublish');
    await pressControl('Unpublish');

    await pressControl('Save');

    expect(screen.getByText('Another editor changed this')).toBeOnTheScreen();
  });
});

describe('a lost response', () => {
  it('does not duplicate a new draft, also after a restart', async () => {
    const { server, pressControl, fillInput, restartApp, openForm } = await renderForm();
    server.setFaultOnce('POST /editor/restaurants', { failure: 'lostResponse' });
    await fillInput('Name', 'First name');
    await pressControl('Save draft');
    await restartApp();
    await openForm();

    await fillInput('Name', 'Second name');
    await pressControl('Save draft');

    expect(server.state.restaurants).toMatchObject([{ name: 'Second name' }]);
  });

  it('is not taken for a change by another editor', async () => {
    const draft = buildDraft();
    const { server, pressControl, fillInput } = await renderForm(draft);
    server.setFaultOnce('PUT /editor/restaurants/:id', { failure: 'lostResponse' });
    await fillInput('Name', 'First name');
    await pressControl('Save draft');

    await fillInput('Name', 'Second name');
    await pressControl('Save draft');

    expect(server.getRestaurant(draft.id).name).toBe('Second name');
  });
});

it('saves a draft again that another editor deleted', async () => {
  const { server, pressControl, fillInput } = await renderForm(buildDraft());
  await fillInput('Name', 'Kyra Maria');
  server.state.restaurants = [];

  await pressControl('Save draft');

  expect(server.state.restaurants).toMatchObject([{ name: 'Kyra Maria' }]);
});
