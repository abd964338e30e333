import type { Cuisine, Feature, Language, Region } from './constants';

// The app, the search index, the importer and the shared-link page all use these labels.

export const REGION_LABELS: Record<Language, Record<Region, string>> = {
  en: { chania: 'Chania', rethymno: 'Rethymno', heraklion: 'Heraklion', lasithi: 'Lasithi' },
  el: { chania: 'Χανιά', rethymno: 'Ρέθυμνο', heraklion: 'Ηράκλειο', lasithi: 'Λασίθι' },
};

export const CUISINE_LABELS: Record<Language, Record<Cuisine, string>> = {
  en: {
    cretan: 'Cretan',
    seafood: 'Seafood',
    grill: 'Grill',
    meze: 'Meze',
    greek: 'Greek',
    modernGreek: 'Modern Greek',
    italian: 'Italian',
    international: 'International',
    cafe: 'Café',
  },
  el: {
    cretan: 'Κρητική',
    seafood: 'Θαλασσινά',
    grill: 'Ψητά',
    meze: 'Μεζέδες',
    greek: 'Ελληνική',
    modernGreek: 'Σύγχρονη ελληνική',
    italian: 'Ιταλική',
    international: 'Διεθνής',
    cafe: 'Καφέ',
  },
};

export const FEATURE_LABELS: Record<Language, Record<Feature, string>> = {
  en: {
    parking: 'Parking',
    nonSmoking: 'Non-smoking',
    outdoorSeating: 'Outdoor seating',
    seaView: 'Sea view',
    vegetarianOptions: 'Vegetarian options',
    wheelchairAccess: 'Wheelchair access',
    veganOptions: 'Vegan options',
    cashOnly: 'Cash only',
    bookingAdvised: 'Booking advised',
    dirtRoadAccess: 'Dirt road access',
  },
  el: {
    parking: 'Πάρκινγκ',
    nonSmoking: 'Για μη καπνιστές',
    outdoorSeating: 'Τραπέζια έξω',
    seaView: 'Θέα στη θάλασσα',
    vegetarianOptions: 'Χορτοφαγικά πιάτα',
    wheelchairAccess: 'Πρόσβαση ΑμεΑ',
    veganOptions: 'Πιάτα βίγκαν',
    cashOnly: 'Μόνο μετρητά',
    bookingAdvised: 'Συνιστάται κράτηση',
    dirtRoadAccess: 'Μέσω χωματόδρομου',
  },
};

/** Returns the text in `language`, or in the other language when that one is missing. */
export function getLocalizedText(
  language: Language,
  englishText: string | undefined,
  greekText: string | undefined,
): string {
  return (language === 'el' ? greekText || englishText : englishText || greekText) ?? '';
}
