export const results = {
  title: 'Results',
  views: { list: 'List', map: 'Map' },
  sortTitle: 'Sort by',
  sortHint: 'Changes the order',
  sorts: { relevance: 'Best match', distance: 'Nearest first', name: 'Name A–Z', likes: 'Most liked' },
  withinRadius: 'Within {{kilometers}}\u00A0km',
  pickedTime: { title: '{{day}} at {{time}}', message: 'Showing what’s open then, not now' },
  empty: {
    title: 'No restaurants match — loosen your filters',
    withoutCriterion_one: 'Without “{{criterion}}” there is {{count, number}}.',
    withoutCriterion_other: 'Without “{{criterion}}” there are {{count, number}}.',
    removeCriterion: 'Remove “{{criterion}}”',
    startAgain: 'Remove a few of the filters above, or start again.',
  },
  nothingNearby: {
    title: 'Nothing within {{kilometers}}\u00A0km',
    message: 'The nearest is {{name}}, {{distance}} away.',
    showNearest: 'Show the nearest',
  },
  map: {
    locate: 'Show my position',
    cluster: 'Group of {{count, number}} restaurants',
    clusterTitle: '{{count, number}} restaurants here',
    viewDetails: 'View details',
  },
  nearby: {
    title: 'Nearby',
    locating: 'Finding where you are…',
    allow: 'Allow location',
    openSettings: 'Open settings',
    chooseRegion: 'Choose a region',
    explanation:
      'Kerasma uses your position to find restaurants within {{kilometers}}\u00A0km. It never leaves your phone.',
    asking: { title: 'See what’s good near you' },
    denied: { title: 'Turn on location to see what’s nearby' },
    servicesOff: {
      title: 'Location is off on this phone',
      message: 'Turn on location services in Settings, then come back here.',
    },
    timedOut: {
      title: 'We couldn’t find where you are',
      message: 'Thick walls and deep gorges block the signal. Step into the open and try again.',
    },
    offIsland: { title: 'You’re not on Crete', message: 'Planning a trip? Start with a region.' },
  },
} as const;
