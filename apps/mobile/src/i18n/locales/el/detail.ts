import type { Translation } from '../../Translation';
import type { detail as english } from '../en/detail';

export const detail: Translation<typeof english> = {
  tabs: { overview: 'Γενικά', hours: 'Ωράριο', menu: 'Μενού', reviews: 'Κριτικές' },
  contacts: { phone: 'Κλήση', website: 'Ιστότοπος', facebook: 'Facebook', email: 'Email' },
  share: 'Κοινοποίηση',
  shareMessage: '{{name}} ({{locality}}), μια πρόταση του Kerasma',
  shareFailed: 'Η κοινοποίηση δεν έγινε. Δοκιμάστε ξανά.',
  photo: 'Φωτογραφία {{position}} από {{total}}',
  photoNotStored: 'Η φωτογραφία δεν είναι αποθηκευμένη στο κινητό σας',
  fromTheGuide: 'Από τον οδηγό',
  straightLine: '{{distance}} σε ευθεία γραμμή',
  directionsTo: 'Οδηγίες προς: {{name}}',
  showInGreek: 'Δείξτε το στον ταξιτζή',
  reopensInMonth: 'Ανοίγει ξανά τον {{month}} · λειτουργεί {{season}}',
  reopensOnDate: 'Ανοίγει ξανά: {{date}}',
  season: 'Σεζόν',
  seasonLabel: 'Σεζόν: {{season}}',
  openingHours: 'Ωράριο',
  islandTime: 'Ώρα Ελλάδας',
  weekdayLabel: '{{weekday}}: {{hours}}',
  todayLabel: 'Σήμερα, {{weekday}}: {{hours}}',
  noHours: {
    call: 'Δεν έχουμε ακόμη το ωράριο. Τηλεφωνήστε πριν ξεκινήσετε.',
    ask: 'Δεν έχουμε ακόμη το ωράριο. Ρωτήστε στην περιοχή πριν ξεκινήσετε.',
  },
  closedOn: 'Κλειστά: {{date}}',
  closedBetween: 'Κλειστά από {{from}} έως {{to}}',
  reportMistake: 'Είδατε κάποιο λάθος; Πείτε μας',
  menu: {
    showAll: 'Δείτε και τα {{total}} πιάτα',
    pages: 'Έντυπος κατάλογος',
    page: 'Σελίδα καταλόγου {{position}} από {{total}}',
    notStored: 'Ο έντυπος κατάλογος δεν έχει αποθηκευτεί και χρειάζεται σήμα.',
    empty: 'Δεν έχουμε ακόμη το μενού. Ρωτήστε τι μαγείρεψαν σήμερα.',
  },
  unlisted: {
    title: 'Το εστιατόριο δεν υπάρχει στον οδηγό',
    message: 'Ίσως έχει αφαιρεθεί ή ο σύνδεσμος είναι ελλιπής.',
    browse: 'Δείτε τον οδηγό',
  },
  notStored: 'Το εστιατόριο δεν υπάρχει ακόμη στο κινητό σας. Θα ανοίξει μόλις βρείτε σήμα.',
  greekAddress: {
    title: 'Για τον ταξιτζή',
    translation: 'Δείξτε αυτή την οθόνη στον ταξιτζή.',
    call: 'Κλήση στο {{phone}}',
  },
};
