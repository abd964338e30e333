import type { Translation } from '../../Translation';
import type { favourites as english } from '../en/favourites';

export const favourites: Translation<typeof english> = {
  offline: 'Βλέπετε όσα αποθηκεύσατε',
  empty: {
    title: 'Δεν έχετε ακόμη αγαπημένα',
    message:
      'Πατήστε την καρδιά σε ένα εστιατόριο για να το έχετε εδώ, με τις φωτογραφίες του, ακόμη και χωρίς σήμα.',
    browse: 'Βρείτε εστιατόριο',
  },
};
