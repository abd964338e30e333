import type { Translation } from '../../Translation';
import type { common as english } from '../en/common';

export const common: Translation<typeof english> = {
  appName: 'Kerasma',
  back: 'Πίσω',
  cancel: 'Ακύρωση',
  clear: 'Καθαρισμός',
  close: 'Κλείσιμο',
  delete: 'Διαγραφή',
  discard: 'Απόρριψη',
  done: 'Τέλος',
  edit: 'Επεξεργασία',
  loading: 'Φόρτωση',
  optional: 'Προαιρετικό',
  remove: 'Αφαίρεση',
  reset: 'Επαναφορά',
  retry: 'Δοκιμάστε ξανά',
  save: 'Αποθήκευση',
  seeAll: 'Όλα',
  undo: 'Αναίρεση',
  offline: 'Είστε εκτός σύνδεσης',
  offlineGuide: 'Βλέπετε τον αποθηκευμένο οδηγό',
  firstLaunch: {
    title: 'Συνδεθείτε μία φορά για να πάρετε τον οδηγό',
    message:
      'Είστε εκτός σύνδεσης. Το Kerasma χρειάζεται λίγο σήμα για να κατεβάσει τον οδηγό. Μετά λειτουργεί σε όλη την Κρήτη.',
  },
  emptyGuide: {
    title: 'Ο οδηγός ετοιμάζεται',
    message: 'Δεν υπάρχουν ακόμη εστιατόρια. Ξαναδοκιμάστε σύντομα.',
  },
  recovery: {
    title: 'Κάτι πήγε στραβά',
    message: 'Τα αγαπημένα και τα πρόχειρά σας είναι ασφαλή στο κινητό σας.',
    restart: 'Πίσω στον οδηγό',
  },
  tabs: { discover: 'Αρχική', search: 'Αναζήτηση', favourites: 'Αγαπημένα', editor: 'Σύνταξη', more: 'Άλλα' },
  tabWithCount: '{{label}}, {{count}} σε αναμονή',
  needsAttention: '{{label}}, χρειάζεται διόρθωση',
};
