export const favourites = {
  offline: 'Showing what you saved',
  empty: {
    title: 'No favourites yet',
    message: 'Tap the heart on a restaurant to keep it here, with its photos, even with no signal.',
    browse: 'Find a restaurant',
  },
} as const;
