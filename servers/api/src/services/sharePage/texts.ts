import type { Language } from '@kerasma/shared';

const ENGLISH_TEXTS = {
  tagline: 'Where to eat in Crete',
  openInApp: 'Open in Kerasma',
  directions: 'Directions',
  call: 'Call',
  website: 'Website',
  facebook: 'Facebook',
  email: 'Email',
  fromTheGuide: 'From the guide',
  season: 'Season',
  allYear: 'All year',
  openingHours: 'Opening hours',
  islandTime: 'Crete time',
  allDay: 'Open 24 hours',
  open: 'Open',
  closesSoon: 'Closes soon',
  closed: 'Closed',
  closedForSeason: 'Closed for the season',
  temporarilyClosed: 'Temporarily closed',
  hoursUnknown: 'Hours not listed',
  notFoundTitle: 'No longer listed',
  notFoundMessage:
    'The restaurant may have left the guide, or the link may be incomplete. There are plenty more in the app.',
  unavailableTitle: 'We’ll be right back',
  unavailableMessage: 'Something went wrong on our side. Please try again in a moment.',
  formatClosingTime: (time: string) => `until ${time}`,
  formatOpeningTime: (time: string) => `opens ${time}`,
  formatReopeningMonth: (month: string) => `reopens in ${month}`,
  formatReopeningDate: (date: string) => `reopens ${date}`,
  formatMonthRange: (from: string, to: string) => `${from} to ${to}`,
  formatLikePercentage: (percentage: number) => `${percentage}% of diners like it`,
};

type PageTexts = typeof ENGLISH_TEXTS;

const GREEK_TEXTS: PageTexts = {
  tagline: 'Πού να φάτε στην Κρήτη',
  openInApp: 'Άνοιγμα στο Kerasma',
  directions: 'Οδηγίες',
  call: 'Κλήση',
  website: 'Ιστότοπος',
  facebook: 'Facebook',
  email: 'Email',
  fromTheGuide: 'Από τον οδηγό',
  season: 'Σεζόν',
  allYear: 'Όλο τον χρόνο',
  openingHours: 'Ωράριο',
  islandTime: 'Ώρα Κρήτης',
  allDay: 'Όλο το 24ωρο',
  open: 'Ανοιχτά',
  closesSoon: 'Κλείνει σύντομα',
  closed: 'Κλειστά',
  closedForSeason: 'Κλειστά εκτός σεζόν',
  temporarilyClosed: 'Προσωρινά κλειστά',
  hoursUnknown: 'Δεν αναφέρεται ωράριο',
  notFoundTitle: 'Δεν είναι πια στον οδηγό',
  notFoundMessage:
    'Το εστιατόριο ίσως αφαιρέθηκε ή ο σύνδεσμος είναι ελλιπής. Θα βρείτε πολλά ακόμη στην εφαρμογή.',
  unavailableTitle: 'Επιστρέφουμε αμέσως',
  unavailableMessage: 'Κάτι πήγε στραβά από τη δική μας πλευρά. Δοκιμάστε ξανά σε λίγο.',
  formatClosingTime: time => `έως τις ${time}`,
  formatOpeningTime: time => `ανοίγει ${time}`,
  // The accusative of every month is its nominative without the final sigma.
  formatReopeningMonth: month => `ανοίγει ξανά τον ${month.replace(/ς$/, '')}`,
  formatReopeningDate: date => `ανοίγει ξανά στις ${date}`,
  formatMonthRange: (from, to) => `${from} – ${to}`,
  formatLikePercentage: percentage => `Αρέσει στο ${percentage}% των επισκεπτών`,
};

export const PAGE_TEXTS: Record<Language, PageTexts> = { en: ENGLISH_TEXTS, el: GREEK_TEXTS };
