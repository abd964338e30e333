import type { Translation } from '../../Translation';
import type { discover as english } from '../en/discover';

export const discover: Translation<typeof english> = {
  search: 'Αναζήτηση στον οδηγό',
  shakeTitle: 'Κουνήστε για τραπέζι',
  shakeOffTitle: 'Βρείτε τραπέζι',
  pickNearby: 'Θα διαλέξουμε κάτι ανοιχτό κοντά σας',
  pickAnywhere: 'Θα διαλέξουμε κάτι που είναι ανοιχτό',
  pickForTrip: 'Θα διαλέξουμε κάτι για το ταξίδι σας',
  surpriseMe: 'Στην τύχη',
  nearby: 'Κοντά μου',
  openNearYou: 'Ανοιχτά κοντά σας',
  openNow: 'Ανοιχτά τώρα',
  nothingOpen: {
    title: 'Όλες οι κουζίνες είναι κλειστές τώρα',
    message: 'Στην Αναζήτηση βλέπετε τι ανοίγει οποιαδήποτε άλλη ώρα.',
  },
  explore: 'Γυρίστε το νησί',
  cuisines: 'Τι τραβάει η όρεξή σας;',
  ranking: 'Τα αγαπημένα του κόσμου',
  seeAllOf: 'Όλα: {{title}}',
  placeCount_one: '{{count, number}} μαγαζί',
  placeCount_other: '{{count, number}} μαγαζιά',
  voteCount_one: '{{count, number}} ψήφος',
  voteCount_other: '{{count, number}} ψήφοι',
};
