import type { Translation } from '../../Translation';
import type { search as english } from '../en/search';

export const search: Translation<typeof english> = {
  title: 'Αναζήτηση',
  placeholder: 'Εστιατόριο, χωριό ή πιάτο',
  filters: 'Φίλτρα',
  showResults: 'Δείτε αποτελέσματα',
  showResultsWithCount: 'Δείτε αποτελέσματα ({{resultCount, number}})',
  groups: { region: 'Νομός', price: 'Τιμή', when: 'Πότε', cuisine: 'Κουζίνα', features: 'Παροχές' },
  openNow: 'Ανοιχτά τώρα',
  openThisMonth: 'Ανοιχτά αυτόν τον μήνα',
  area: {
    label: 'Περιοχή',
    title: 'Επιλέξτε περιοχή',
    placeholder: 'Πόλη, χωριό ή παραλία',
    wholeIsland: 'Όλη η Κρήτη',
    wholeRegion: '{{region}}, όλος ο νομός',
    all: 'Όλες οι περιοχές',
    noMatch: 'Ο οδηγός δεν έχει εδώ περιοχή με αυτό το όνομα. Δοκιμάστε την κοντινότερη πόλη ή άλλον νομό.',
  },
  time: {
    title: 'Επιλογή ώρας',
    lunchToday: 'Σήμερα το μεσημέρι',
    tonight: 'Απόψε',
    lunchTomorrow: 'Αύριο το μεσημέρι',
    tomorrowNight: 'Αύριο το βράδυ',
    date: 'Ημερομηνία',
    time: 'Ώρα Κρήτης',
    apply: 'Εφαρμογή',
    clear: 'Οποτεδήποτε',
    hasPassed: 'Αυτή η ώρα έχει περάσει. Επιλέξτε μια επόμενη.',
  },
  completions: {
    restaurants: 'Εστιατόρια',
    areas: 'Περιοχές',
    dishes: 'Πιάτα',
    searchFor: 'Αναζήτηση για «{{text}}»',
    none: 'Δεν βρέθηκε παρόμοιο όνομα, περιοχή ή πιάτο. Δοκιμάστε λιγότερα γράμματα ή άλλη λέξη.',
  },
  recent: { title: 'Πρόσφατες αναζητήσεις', clear: 'Καθαρισμός πρόσφατων αναζητήσεων' },
  largestAreas: 'Με τις περισσότερες επιλογές',
  spellingTip: {
    title: 'Γράψτε το όπως θέλετε',
    message: 'Χανιά, χανια ή Xania: όλα βρίσκουν την ίδια πόλη. Ψάξτε και πιάτα, όπως χταπόδι ή ntakos.',
  },
};
