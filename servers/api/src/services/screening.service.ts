import type { Review } from '@kerasma/shared';
import { find as findLinks } from 'linkifyjs';
import { DataSet, englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

// Hundreds of ordinary words are top-level domains, so "lovely view.Best fish" parses as a link.
// A bare name therefore counts only with a domain that is no word, or with a lower-case domain and a path.
const DELIBERATE_LINK_PATTERNS = [
  /^(https?:\/\/|www\.)/i,
  /\.(com|net|org|gr|eu|uk|ru|cn|io|co|info|biz|xyz)($|[/:?#])/i,
  /^[^/]+\.[a-z]+\//,
];

// These entries of the library's list begin too many place names (Analipsi) and foreign words (râpé).
const IGNORED_DATASET_WORDS = ['abo', 'anal', 'anus', 'cum', 'fag', 'negro', 'rape', 'semen', 'sex', 'tit'];
// Food and wine (cock in wine, Assyrtiko), and everyday words of visitors' languages: German "thick",
// Swedish "end", French "delay".
const HARMLESS_WORDS = [
  'ass(?!es\\b|[chlw])\\w+',
  'cock(les?|erels?)?',
  'shii?takes?',
  'piss(aladi|enlit|id)\\w*',
  'dick(e[mnrs]?|inson)?',
  'slut(en|et|[at]\\w*)?',
  'retards?',
  'fukt\\w*',
];
const HARMLESS_WORD_PATTERN = new RegExp(`\\b(${HARMLESS_WORDS.join('|')})\\b`, 'gi');

const englishMatcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  ...new DataSet<{ originalWord: string }>()
    .addAll(englishDataset)
    .removePhrasesIf(phrase => IGNORED_DATASET_WORDS.includes(phrase.metadata?.originalWord ?? ''))
    .build(),
});

// obscenity has no Greek list, finds word boundaries in ASCII only, and reads Greek letters as Latin
// look-alikes. Accents matter: μαλακά is "soft" and μαλάκια is "molluscs".
const GREEK_WORD_PATTERN = /(?<!\p{L})\p{Script=Greek}+(?!\p{L})/gu;
const GREEK_OBSCENITY_STEMS = [
  'μαλάκ(α|ας|ες|ω)$',
  'μαλακ(ας|ες|ία|ίες|ιες)$',
  'μαλακισμ',
  'γαμ[ηή](σου|θ|μ[εέ]ν)',
  'γαμι[εέοόωώ]',
  'γαμώ',
  'γαμωτ',
  'πουτ[αά]ν(?!έσκα|εσκα)',
  'πο[υύ]στ[ηιρ]',
  'καρι[οό]λ',
  'αρχ[ιί]δι(α|$)',
  'παπ[αά]ρι(α|$)',
  'σκατ[αάοό]',
  'κωλ[οό]',
  'μουν[ιίοό]',
  'ξεκωλ',
  'malak(as|es|ies|ismen.*)$',
  'gam[ih](sou|men)',
  'gamies',
  'gam[ow]to$',
  'poutan',
  'poust[ih]',
  'kariol',
  'ar(x|ch|h)idia$',
  'skata$',
];
const GREEK_OBSCENITY_PATTERN = new RegExp(`^(${GREEK_OBSCENITY_STEMS.join('|')})`);

function containsLink(text: string): boolean {
  return findLinks(text).some(link => DELIBERATE_LINK_PATTERNS.some(pattern => pattern.test(link.value)));
}

function containsObscenity(text: string): boolean {
  const words = text.toLowerCase().match(/\p{L}+/gu) ?? [];
  const latinText = text.replace(GREEK_WORD_PATTERN, '').replace(HARMLESS_WORD_PATTERN, '');
  return words.some(word => GREEK_OBSCENITY_PATTERN.test(word)) || englishMatcher.hasMatch(latinText);
}

/** Returns the reason why an editor must see `text` before diners do, if there is one. */
export function screenText(text: string): Review['flagReason'] {
  const normalizedText = text.normalize('NFKC');
  if (containsLink(normalizedText)) return 'link';
  return containsObscenity(normalizedText) ? 'obscenity' : undefined;
}
