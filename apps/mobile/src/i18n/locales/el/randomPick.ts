import type { Translation } from '../../Translation';
import type { randomPick as english } from '../en/randomPick';

export const randomPick: Translation<typeof english> = {
  title: 'Τι λέτε για…',
  shakeAgain: 'Κάτι άλλο',
  open: 'Δείτε το',
  distanceAway: 'σε {{distance}}',
  fallback: {
    nothingOpen: {
      nearby: 'Δεν υπάρχει κάτι ανοιχτό κοντά σας τώρα',
      anywhere: 'Δεν υπάρχει κάτι ανοιχτό τώρα',
      locked: 'Δεν υπάρχει κάτι ανοιχτό με αυτές τις επιλογές',
    },
    allSeen: {
      nearby: 'Είδατε όλα τα ανοιχτά κοντά σας',
      anywhere: 'Είδατε όλα τα ανοιχτά',
      locked: 'Είδατε όλα τα ανοιχτά με αυτές τις επιλογές',
    },
  },
  locks: { region: 'Νομός', cuisine: 'Κουζίνα', priceLevel: 'Τιμή' },
  lockLabel: 'Κλείδωμα: {{name}}',
  lockedLabel: '{{name}}: κλειδωμένο σε {{value}}',
  any: 'Όλα',
  noMatch: {
    title: 'Τίποτα με αυτές τις επιλογές',
    message: 'Κανένα εστιατόριο του οδηγού δεν ταιριάζει σε όσα κλειδώσατε.',
  },
  unlockAll: 'Ξεκλείδωμα όλων',
};
