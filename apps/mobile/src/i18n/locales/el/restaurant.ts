import type { Translation } from '../../Translation';
import type { restaurant as english } from '../en/restaurant';

export const restaurant: Translation<typeof english> = {
  count_one: '{{count, number}} εστιατόριο',
  count_other: '{{count, number}} εστιατόρια',
  distance: { m: '{{value}}\u00a0μ', km: '{{value}}\u00a0χλμ' },
  priceLevel: { 1: 'Οικονομικό', 2: 'Μέτριες τιμές', 3: 'Ακριβό', 4: 'Υψηλή γαστρονομία' },
  status: {
    open: 'Ανοιχτά',
    until: 'έως {{time}}',
    allDay: 'όλο το 24ωρο',
    closesSoon: 'Κλείνει σύντομα',
    closed: 'Κλειστά',
    opensToday: 'ανοίγει {{time}}',
    opensTomorrow: 'ανοίγει αύριο {{time}}',
    opensOn: 'ανοίγει {{day}} {{time}}',
    closedForSeason: 'Κλειστά εκτός σεζόν',
    temporarilyClosed: 'Προσωρινά κλειστά',
    reopensOn: 'ανοίγει {{date}}',
    hoursUnknown: 'Δεν αναφέρεται ωράριο',
  },
  likedBy: 'Αρέσει στο {{percentage}}%',
  noVotes: 'Χωρίς ψήφους ακόμη',
  addFavourite: 'Προσθήκη στα αγαπημένα: {{name}}',
  removeFavourite: 'Αφαίρεση από τα αγαπημένα: {{name}}',
  favouriteRemoved: 'Αφαιρέθηκε: {{name}}',
  directions: 'Οδηγίες',
  noLongerListed: 'Δεν υπάρχει πια στον οδηγό',
};
