import { screen } from '@testing-library/react-native';
import { buildDraft, renderForm } from '../../../../test/restaurantFormDriver';

describe('a stale rowVersion', () => {
  it('shows the other change, and merges fields that only one editor changed', async () => {
    const draft = buildDraft();
    const { server, press, fill } = await renderForm(draft);
    await fill('Name', 'Kyra Maria');
    server.updateRestaurant(draft.id, { area: 'Poros' });

    await press('Save draft');
    expect(screen.getByText('Poros')).toBeOnTheScreen();
    await press('Combine and save');

    expect(server.getRestaurant(draft.id)).toMatchObject({ name: 'Kyra Maria', area: 'Poros' });
  });

  it.each([
    [/^Yours/, 'Own name'],
    [/^Theirs/, 'Remote name'],
  ])('stores the chosen side of a field that both changed: %s', async (side, expectedName) => {
    const draft = buildDraft();
    const { server, press, fill } = await renderForm(draft);
    await fill('Name', 'Own name');
    server.updateRestaurant(draft.id, { name: 'Remote name' });

    await press('Save draft');
    await press(side, 'radio');
    await press('Combine and save');

    expect(server.getRestaurant(draft.id).name).toBe(expectedName);
  });

  it('is not hidden by unpublishing in between', async () => {
    const draft = buildDraft({ status: 'published' });
    const { server, press } = await renderForm(draft);
    server.updateRestaurant(draft.id, { area: 'Poros' });
    await press('Unpublish');
    await press('Unpublish');

    await press('Save');

    expect(screen.getByText('Another editor changed this')).toBeOnTheScreen();
  });
});

describe('a lost response', () => {
  it('does not duplicate a new draft, also after a restart', async () => {
    const { server, press, fill, restartApp, openForm } = await renderForm();
    server.setFaultOnce('POST /editor/restaurants', { failure: 'lostResponse' });
    await fill('Name', 'First name');
    await press('Save draft');
    await restartApp();
    await openForm();

    await fill('Name', 'Second name');
    await press('Save draft');

    expect(server.state.restaurants).toMatchObject([{ name: 'Second name' }]);
  });

  it('is not taken for a change by another editor', async () => {
    const draft = buildDraft();
    const { server, press, fill } = await renderForm(draft);
    server.setFaultOnce('PUT /editor/restaurants/:id', { failure: 'lostResponse' });
    await fill('Name', 'First name');
    await press('Save draft');

    await fill('Name', 'Second name');
    await press('Save draft');

    expect(server.getRestaurant(draft.id).name).toBe('Second name');
  });
});

it('saves a draft again that another editor deleted', async () => {
  const { server, press, fill } = await renderForm(buildDraft());
  await fill('Name', 'Kyra Maria');
  server.state.restaurants = [];

  await press('Save draft');

  expect(server.state.restaurants).toMatchObject([{ name: 'Kyra Maria' }]);
});
