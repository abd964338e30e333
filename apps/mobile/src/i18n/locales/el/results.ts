import type { Translation } from '../../Translation';
import type { results as english } from '../en/results';

export const results: Translation<typeof english> = {
  title: 'Αποτελέσματα',
  views: { list: 'Λίστα', map: 'Χάρτης' },
  sortTitle: 'Ταξινόμηση',
  sortHint: 'Αλλάζει τη σειρά',
  sorts: { relevance: 'Πιο σχετικά', distance: 'Πιο κοντινά', name: 'Αλφαβητικά', likes: 'Πιο δημοφιλή' },
  withinRadius: 'Έως {{kilometers}}\u00A0χλμ',
  pickedTime: { title: '{{day}} στις {{time}}', message: 'Βλέπετε τι είναι ανοιχτό τότε, όχι τώρα' },
  empty: {
    title: 'Κανένα εστιατόριο δεν ταιριάζει — χαλαρώστε τα φίλτρα',
    withoutCriterion_one: 'Χωρίς το «{{criterion}}» υπάρχει {{count, number}}.',
    withoutCriterion_other: 'Χωρίς το «{{criterion}}» υπάρχουν {{count, number}}.',
    removeCriterion: 'Χωρίς «{{criterion}}»',
    startAgain: 'Αφαιρέστε μερικά από τα παραπάνω φίλτρα ή ξεκινήστε από την αρχή.',
  },
  nothingNearby: {
    title: 'Τίποτα σε ακτίνα {{kilometers}}\u00A0χλμ',
    message: 'Το πιο κοντινό είναι το «{{name}}», σε απόσταση {{distance}}.',
    showNearest: 'Δείτε τα πιο κοντινά',
  },
  map: {
    locate: 'Εμφάνιση της θέσης μου',
    cluster: 'Ομάδα με {{count, number}} εστιατόρια',
    clusterTitle: '{{count, number}} εστιατόρια εδώ',
    viewDetails: 'Λεπτομέρειες',
  },
  nearby: {
    title: 'Κοντά μου',
    locating: 'Εντοπίζουμε τη θέση σας…',
    allow: 'Χρήση τοποθεσίας',
    openSettings: 'Άνοιγμα ρυθμίσεων',
    chooseRegion: 'Επιλέξτε νομό',
    explanation:
      'Το Kerasma χρησιμοποιεί τη θέση σας για να βρει εστιατόρια σε ακτίνα {{kilometers}}\u00A0χλμ. Δεν την αποστέλλει πουθενά.',
    asking: { title: 'Δείτε τι αξίζει κοντά σας' },
    denied: { title: 'Ενεργοποιήστε την τοποθεσία για να δείτε τι υπάρχει κοντά' },
    servicesOff: {
      title: 'Η τοποθεσία είναι απενεργοποιημένη',
      message: 'Ενεργοποιήστε τις υπηρεσίες τοποθεσίας στις Ρυθμίσεις και επιστρέψτε εδώ.',
    },
    timedOut: {
      title: 'Δεν βρήκαμε τη θέση σας',
      message: 'Οι χοντροί τοίχοι και τα φαράγγια κόβουν το σήμα. Βγείτε σε ανοιχτό χώρο και δοκιμάστε ξανά.',
    },
    offIsland: { title: 'Δεν βρίσκεστε στην Κρήτη', message: 'Σχεδιάζετε ταξίδι; Ξεκινήστε από έναν νομό.' },
  },
};
