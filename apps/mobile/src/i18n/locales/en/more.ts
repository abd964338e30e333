export const more = {
  title: 'More',
  groups: {
    reviewDrafts: 'Reviews you haven’t posted',
    help: 'Help the guide',
    settings: 'Settings',
    about: 'About',
  },
  language: { title: 'Language', system: 'Same as the phone', en: 'English', el: 'Ελληνικά' },
  appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  shake: 'Shake to suggest',
  hiddenAuthors: {
    title: 'Hidden reviewers',
    intro: 'Hidden on this phone only. They aren’t told.',
    show: 'Show',
    showAuthor: 'Show reviews by {{name}}',
    shown: 'Reviews by {{name}} are back',
    emptyTitle: 'You haven’t hidden anyone',
    emptyMessage: 'To stop seeing someone’s reviews, tap the three dots beside one of them.',
  },
  about: {
    title: 'About the guide',
    tagline: 'Where to eat well on Crete',
    guide:
      'Every restaurant here was picked by the editors of a long-running printed food guide, from harbour fish tavernas to kitchens high in the mountains. The whole guide lives on your phone, so it works where the signal doesn’t.',
    nameTitle: 'What is a kerasma?',
    name: 'It is the treat that a Cretan taverna brings with the bill: some fruit, something sweet and a small carafe of raki, on the house.',
    publisher: 'The publisher',
    email: 'Email',
    website: 'Website',
    credits: 'Credits',
    coastline: 'Coastline of Crete',
    coastlineCredit: '© OpenStreetMap contributors, ODbL',
    fonts: 'Typefaces',
    fontsCredit: 'Inter and Literata, SIL Open Font License',
    icons: 'Icons',
    iconsCredit: 'Font Awesome Free, CC BY 4.0',
    version: 'Version {{version}}',
  },
  privacy: {
    title: 'Privacy and my data',
    headline: 'No account, no tracking',
    intro: 'Kerasma has no adverts and no analytics. Here is what it keeps, and where.',
    onPhone: 'Stays on this phone',
    onServer: 'Kept by the guide',
    position: {
      title: 'Your position',
      text: 'Used to measure distances. It is never sent to the guide.',
    },
    saved: {
      title: 'Favourites and settings',
      text: 'Also your searches, drafts, hidden reviewers and the saved guide.',
    },
    device: {
      title: 'A random code for this phone',
      text: 'It links what you send to this phone. The guide stores only a scrambled form of it.',
    },
    reviews: {
      title: 'Reviews',
      text: 'Anyone can read them, with the name you chose and the date.',
    },
    votes: {
      title: 'Votes and reported reviews',
      text: 'Other diners see only the vote totals.',
    },
    suggestions: {
      title: 'Suggestions and corrections',
      text: 'Only you and the guide’s editors see them.',
    },
    connections:
      'Like any website, the guide’s server sees your internet address when the app connects. Maps come from Google, which sees the area you view.',
    delete: 'Delete my data',
    retained:
      'To prevent abuse, the guide then keeps only a scrambled record of any block, of reviews that were hidden or removed (without their text), and of how many suggestions you sent today.',
    confirmTitle: 'Delete your data?',
    confirmMessage:
      'Your votes, reviews, reports, suggestions and drafts will be deleted for good. Your favourites and settings stay on this phone.',
    confirm: 'Delete everything',
    deleted: 'Your data has been deleted',
  },
} as const;
