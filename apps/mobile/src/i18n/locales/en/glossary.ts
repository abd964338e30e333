export const glossary = {
  title: 'The Cretan table',
  teaser_one: '{{count}} dish explained, and where to eat it',
  teaser_other: '{{count}} dishes explained, and where to eat them',
  searchPlaceholder: 'Find a dish or an ingredient',
  categories: {
    starters: 'To start',
    greens: 'Greens and vegetables',
    cheeses: 'Cheeses',
    pies: 'Pies',
    mains: 'Main dishes',
    sweets: 'Sweets',
    drinks: 'Drinks',
  },
  noMatch: {
    title: 'No dish by that name',
    message: 'Try another spelling, or browse them all.',
    showAll: 'Show all dishes',
  },
  whereToEat: 'Where to eat it',
  notServed: {
    title: 'Not on any menu in the guide yet',
    message: 'Ask for it anyway. Many kitchens cook more than they list.',
  },
} as const;
