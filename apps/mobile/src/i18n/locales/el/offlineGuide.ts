import type { Translation } from '../../Translation';
import type { offlineGuide as english } from '../en/offlineGuide';

export const offlineGuide: Translation<typeof english> = {
  title: 'Οδηγός χωρίς σύνδεση',
  size: { megabytes: '{{value}}\u00A0MB', gigabytes: '{{value}}\u00A0GB' },
  text: {
    title: 'Τα κείμενα είναι ήδη στο κινητό σας',
    message_one: '{{count, number}} εστιατόριο με ωράριο και μενού',
    message_other: '{{count, number}} εστιατόρια με ωράρια και μενού',
    updatedToday: 'Ενημερώθηκε σήμερα, {{time}}',
    updatedYesterday: 'Ενημερώθηκε χθες, {{time}}',
    updatedOn: 'Τελευταία ενημέρωση: {{date}}',
    incomplete: 'Κάποια εστιατόρια δεν έχουν κατεβεί ακόμη',
    update: 'Ενημέρωση τώρα',
  },
  photosTitle: 'Προσθέστε τις φωτογραφίες',
  photosMessage:
    'Αποθηκεύστε μια περιοχή για να βλέπετε φωτογραφίες και καταλόγους χωρίς σήμα. Προτιμήστε Wi-Fi.',
  favouritesNote: 'Οι φωτογραφίες των αγαπημένων σας αποθηκεύονται πάντα.',
  offline: 'Για να αποθηκεύσετε φωτογραφίες χρειάζεστε σήμα',
  saveRest: 'Η υπόλοιπη Κρήτη · {{size}}',
  saveAll: 'Όλη η Κρήτη · {{size}}',
  photoCount_one: '{{count, number}} φωτο',
  photoCount_other: '{{count, number}} φωτο',
  noPhotos: 'Χωρίς εστιατόρια ακόμη',
  saved: 'Στο κινητό',
  progress: '{{storedCount, number}} από {{photoCount, number}}',
  progressLabel: 'Αποθήκευση σε εξέλιξη: {{region}}',
  failure: {
    network: 'Σε παύση. Θα συνεχίσει μόλις βρείτε σήμα.',
    server: 'Σε παύση λόγω δικού μας προβλήματος.',
    storage: 'Το κινητό γέμισε. Ελευθερώστε χώρο και συνεχίστε.',
  },
  actions: {
    save: 'Αποθήκευση: {{region}}',
    cancel: 'Ακύρωση αποθήκευσης: {{region}}',
    resume: 'Συνέχιση αποθήκευσης: {{region}}',
    remove: 'Αφαίρεση φωτογραφιών: {{region}}',
  },
  resume: 'Συνέχιση',
  confirmRemoval: {
    title: '{{region}}: να αφαιρεθούν οι φωτογραφίες;',
    message: 'Τα εστιατόρια μένουν στον οδηγό και τα αγαπημένα σας κρατούν τις φωτογραφίες τους.',
    confirm: 'Αφαίρεση φωτογραφιών',
    keep: 'Να μείνουν',
  },
};
