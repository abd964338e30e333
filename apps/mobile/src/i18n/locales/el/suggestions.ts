import type { Translation } from '../../Translation';
import type { suggestions as english } from '../en/suggestions';

export const suggestions: Translation<typeof english> = {
  form: {
    title: 'Προτείνετε ένα μαγαζί',
    headline: 'Μας ξέφυγε κάποιο;',
    intro: 'Οι συντάκτες του οδηγού διαβάζουν κάθε πρόταση.',
    name: 'Όνομα μαγαζιού',
    nameRequired: 'Γράψτε το όνομα του μαγαζιού',
    town: 'Πόλη ή χωριό',
    townRequired: 'Γράψτε την πόλη ή το χωριό',
    cuisine: 'Κουζίνα',
    note: 'Γιατί αξίζει;',
    notePlaceholder: 'Τι να παραγγείλουμε, πώς είναι, πώς θα το βρούμε',
    contact: 'Τηλέφωνο ή ιστότοπος',
    send: 'Αποστολή πρότασης',
    sent: 'Ευχαριστούμε. Η πρότασή σας έφτασε στους συντάκτες.',
  },
  draftKept: 'Θα βρείτε το πρόχειρο στις προτάσεις σας.',
  limitTitle: 'Αρκετές για σήμερα',
  list: {
    title: 'Οι προτάσεις μου',
    emptyTitle: 'Καμία πρόταση ακόμη',
    emptyMessage:
      'Φάγατε καλά κάπου που λείπει από τον οδηγό; Πείτε το στους συντάκτες και δείτε εδώ την απάντηση.',
    offlineWithDrafts_one: 'Το πρόχειρό σας έχει αποθηκευτεί',
    offlineWithDrafts_other: 'Τα πρόχειρά σας έχουν αποθηκευτεί',
    draftCount_one: '{{count}} πρόχειρο',
    draftCount_other: '{{count}} πρόχειρα',
    offline: 'Βλέπετε ό,τι έχει αποθηκευτεί στο κινητό',
    untitled: 'Χωρίς όνομα',
    notSent: 'δεν στάλθηκε',
    sendAgain: 'Αποστολή',
    discardDraft: 'Διαγραφή προχείρου: {{name}}',
    discarded: 'Το πρόχειρο διαγράφηκε',
  },
  status: { draft: 'Πρόχειρο', new: 'Νέα', accepted: 'Εγκρίθηκε', rejected: 'Απορρίφθηκε' },
  mistake: {
    title: 'Ενημερώστε τον οδηγό',
    question: 'Τι είναι λάθος;',
    typeRequired: 'Διαλέξτε τι είναι λάθος',
    wrongHours: {
      title: 'Λάθος ωράριο',
      description: 'Ανοίγει άλλες ώρες ή άλλους μήνες',
      placeholder: 'Π.χ. κλειστά τη Δευτέρα, ανοίγει στις 18:00',
    },
    closed: {
      title: 'Έχει κλείσει',
      description: 'Οριστικά ή προσωρινά',
      placeholder: 'Π.χ. η πινακίδα γράφει «κλειστά ως τον Μάιο»',
    },
    wrongPosition: {
      title: 'Λάθος τοποθεσία',
      description: 'Η πινέζα ή η διεύθυνση οδηγεί αλλού',
      placeholder: 'Π.χ. είναι 200 μ. πιο κάτω, μετά την εκκλησία',
    },
    note: 'Τι πρέπει να ξέρουμε;',
    unlisted: 'Οι συντάκτες έβγαλαν το εστιατόριο από τον οδηγό, οπότε δεν χρειάζεται διόρθωση.',
    send: 'Αποστολή διόρθωσης',
    sent: 'Ευχαριστούμε. Οι συντάκτες θα το ελέγξουν.',
  },
};
