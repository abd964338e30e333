export const randomPick = {
  title: 'How about…',
  shakeAgain: 'Shake again',
  open: 'Open',
  distanceAway: '{{distance}} away',
  fallback: {
    nothingOpen: {
      nearby: 'Nothing is open near you right now',
      anywhere: 'Nothing is open right now',
      locked: 'Nothing within your limits is open right now',
    },
    allSeen: {
      nearby: 'You’ve seen everything open nearby',
      anywhere: 'You’ve seen everything that’s open',
      locked: 'You’ve seen everything open within your limits',
    },
  },
  locks: { region: 'Region', cuisine: 'Cuisine', priceLevel: 'Price' },
  lockLabel: 'Lock {{name}}',
  lockedLabel: '{{name}} locked to {{value}}',
  any: 'Any',
  noMatch: {
    title: 'Nothing fits those limits',
    message: 'No restaurant in the guide matches all your locks.',
  },
  unlockAll: 'Unlock all',
} as const;
