import type { Translation } from '../../Translation';
import type { offlineGuide as english } from '../en/offlineGuide';

export const offlineGuide: Translation<typeof english> = {
  title: 'Οδηγός χωρίς σύνδεση',
  size: { megabytes: '{{value}} MB', gigabytes: '{{value}} GB' },
  text: {
    title: 'Τα κείμενα είναι ήδη στο κινητό σας',
    message_one: '{{count, number}} εστιατόριο, με ωράριο, μενού και οδηγίες.',
    message_other: '{{count, number}} εστιατόρια, με ωράρια, μενού και οδηγίες.',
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
  saveAll: 'Όλη η Κρήτη · {{size}}',
  photoCount_one: '{{count, number}} φωτογραφία',
  photoCount_other: '{{count, number}} φωτογραφίες',
  noPhotos: 'Χωρίς εστιατόρια ακόμη',
  saved: 'Αποθηκεύτηκε',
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
