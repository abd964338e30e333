import type { Translation } from '../../Translation';
import type { glossary as english } from '../en/glossary';

export const glossary: Translation<typeof english> = {
  title: 'Το κρητικό τραπέζι',
  teaser_one: '{{count}} πιάτο: τι είναι και πού θα το βρείτε',
  teaser_other: '{{count}} πιάτα: τι είναι και πού θα τα βρείτε',
  searchPlaceholder: 'Πιάτο ή υλικό',
  categories: {
    starters: 'Ορεκτικά',
    greens: 'Χόρτα και λαχανικά',
    cheeses: 'Τυριά',
    pies: 'Πίτες',
    mains: 'Κυρίως πιάτα',
    sweets: 'Γλυκά',
    drinks: 'Ποτά',
  },
  noMatch: {
    title: 'Δεν βρέθηκε τέτοιο πιάτο',
    message: 'Γράψτε το αλλιώς ή δείτε τα όλα.',
    showAll: 'Όλα τα πιάτα',
  },
  whereToEat: 'Πού θα το βρείτε',
  notServed: {
    title: 'Δεν υπάρχει ακόμη σε μενού του οδηγού',
    message: 'Ρωτήστε πάντως. Πολλές κουζίνες μαγειρεύουν και εκτός καταλόγου.',
  },
};
