import { buildRestaurant, buildReview, buildSuggestion } from '@kerasma/shared/test';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { renderDinerApp, type DinerAppOptions } from '../../../test/dinerSteps';
import { COLORS } from '../../theme';

async function openMore(options: DinerAppOptions = {}) {
  const app = await renderDinerApp(options);
  await app.press('tab', 'More');

  return app;
}

describe('settings', () => {
  it('counts the own suggestions', async () => {
    await openMore({ suggestions: [buildSuggestion(), buildSuggestion()] });

    expect(screen.getByRole('button', { name: /My suggestions/ })).toHaveTextContent(/2$/);
  });

  it('counts only the drafts while a suggestion is unsent', async () => {
    const { pressButtons, user } = await openMore({ suggestions: [buildSuggestion()] });
    await pressButtons('Suggest a place');

    await user.paste(screen.getByLabelText('Name of the place'), 'Almyro Dentro');
    await pressButtons('Back');

    expect(screen.getByRole('button', { name: /My suggestions/ })).toHaveTextContent(/1 draft$/);
  });

  it('switches the language', async () => {
    const { press } = await openMore();

    await press('button', /Language/);
    await press('radio', 'Ελληνικά');

    expect(screen.getByText('Ρυθμίσεις')).toBeOnTheScreen();
  });

  it('switches the appearance', async () => {
    const { press } = await openMore();

    await press('button', /Appearance/);
    await press('radio', 'Dark');

    expect(screen.getByText('Appearance')).toHaveStyle({ color: COLORS.dark.text });
  });

  it('leaves the accelerometer off after shake is turned off', async () => {
    const { device, restartApp } = await openMore({ restaurants: [buildRestaurant()] });

    await fireEventAsync(screen.getByRole('switch', { name: 'Shake to suggest' }), 'valueChange', false);
    await restartApp();

    expect(device.accelerometer.isSubscribed).toBe(false);
  });
});

describe('about the guide', () => {
  it('opens an email to the publisher that the server names', async () => {
    const { press, device } = await openMore({ guide: { publisherEmail: 'guide@example.gr' } });

    await press('button', 'About the guide');
    await press('button', /guide@example.gr/);

    expect(device.links.openedUrls).toEqual(['mailto:guide@example.gr']);
  });
});

describe('deleting my data', () => {
  const restaurant = buildRestaurant({ likeCount: 5 });
  const restaurantUrl = `kerasma://r/${restaurant.id}`;
  const review = buildReview({ restaurantId: restaurant.id, isOwn: true });

  async function openPrivacyAfterViewingRestaurant() {
    const app = await openMore({
      restaurants: [restaurant],
      ownVotes: { [restaurant.id]: 'like' },
      reviews: [review],
      suggestions: [buildSuggestion()],
    });
    await app.openUrl(restaurantUrl);
    await app.press('button', 'Back');
    await app.press('button', 'Privacy and my data');
    return app;
  }

  it('clears the copies on the phone and corrects the stored counts', async () => {
    const { press, goOffline, restartApp } = await openPrivacyAfterViewingRestaurant();

    await press('button', 'Delete my data');
    await press('button', 'Delete everything');
    await goOffline();
    await restartApp({ initialUrl: restaurantUrl });

    expect(screen.getByRole('checkbox', { name: 'Like · 4' })).not.toBeChecked();
    expect(screen.queryByText(review.text)).not.toBeOnTheScreen();
  });

  it('keeps everything when the request fails', async () => {
    const { press, goOffline, openUrl } = await openPrivacyAfterViewingRestaurant();
    await goOffline();

    await press('button', 'Delete my data');
    await press('button', 'Delete everything');
    expect(screen.getByText('You’re offline. Try again when you have a signal.')).toBeOnTheScreen();

    await openUrl(restaurantUrl);
    expect(screen.getByRole('checkbox', { name: 'Like · 5' })).toBeChecked();
  });
});
