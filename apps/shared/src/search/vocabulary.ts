import { getPhoneticKeys, getStem } from './phoneticKeys';
import type { SpelledWord } from './spelling';
import { countRemainingLetters } from './typos';

/** How well a typed word matches a stored one. Higher is better. */
export const MATCH_QUALITY = {
  typoPrefix: 1,
  typo: 2,
  phoneticPrefix: 3,
  inflection: 3,
  prefix: 4,
  phonetic: 5,
  exact: 6,
} as const;

/** A short prefix of an unusual reading is mostly noise: "ve" is not the start of "beef". */
const MIN_UNUSUAL_PREFIX_LENGTH = 3;
const MAX_KEY_COUNT_WITH_TYPOS = 4;
/** The shortest typed text that may contain each kind of typo. */
const MIN_LENGTH_FOR = { typo: 4, typoInPrefix: 5, typoInInitial: 5, typoInPhoneticKey: 6, twoTypos: 8 };

export interface StoredWord<T> {
  spelling: string;
  /** The values whose text contains the word. */
  values: T[];
}

/** The spelling, or one phonetic key, of a stored word. */
interface Term<T> {
  text: string;
  isUsual: boolean;
  word: StoredWord<T>;
}

export interface Vocabulary<T> {
  wordsBySpelling: Map<string, StoredWord<T>>;
  wordsByStem: Map<string, StoredWord<T>[]>;
  termsByInitial: Map<string, Term<T>[]>;
}

/** A typo in the first letter counts as two. */
export type MaxTypoCount = 0 | 1 | 2;

type MatchHandler<T> = (word: StoredWord<T>, quality: number) => void;

export function createVocabulary<T>(): Vocabulary<T> {
  return { wordsBySpelling: new Map(), wordsByStem: new Map(), termsByInitial: new Map() };
}

function appendValue<V>(valuesByKey: Map<string, V[]>, key: string, value: V): void {
  const values = valuesByKey.get(key);
  if (values) values.push(value);
  else valuesByKey.set(key, [value]);
}

/** Returns the stored word with this spelling, and adds it if it is new. */
export function addWord<T>(vocabulary: Vocabulary<T>, spelledWord: SpelledWord): StoredWord<T> {
  const { spelling } = spelledWord;
  const existingWord = vocabulary.wordsBySpelling.get(spelling);
  if (existingWord) return existingWord;

  const word = { spelling, values: [] };
  vocabulary.wordsBySpelling.set(spelling, word);
  const keys = getPhoneticKeys(spelledWord);
  for (const text of new Set([spelling, ...keys])) {
    appendValue(vocabulary.termsByInitial, text.charAt(0), {
      text,
      isUsual: text === spelling || text === keys[0],
      word,
    });
  }
  const stem = getStem(keys[0] ?? spelling);
  if (stem) appendValue(vocabulary.wordsByStem, stem, word);
  return word;
}

function getQuality(term: Term<unknown>, typedText: string, typedSpelling: string): number {
  if (term.word.spelling === typedSpelling) return MATCH_QUALITY.exact;
  if (term.text === typedText) return MATCH_QUALITY.phonetic;
  return term.word.spelling.startsWith(typedSpelling) ? MATCH_QUALITY.prefix : MATCH_QUALITY.phoneticPrefix;
}

function findWithoutTypos<T>(
  vocabulary: Vocabulary<T>,
  spelling: string,
  keys: string[],
  onMatch: MatchHandler<T>,
): void {
  // A word that is stored as typed, such as "bar", is not the start of "varkoula" in Greeklish.
  const isStoredWord = spelling.length >= 3 && vocabulary.wordsBySpelling.has(spelling);

  for (const text of new Set([spelling, ...keys])) {
    const isUsual = text === spelling || text === keys[0];
    const matchesPrefixes = !isStoredWord || text === spelling || (isUsual && text.length > 3);
    const matchesUnusualPrefixes = matchesPrefixes && isUsual && text.length >= MIN_UNUSUAL_PREFIX_LENGTH;
    for (const term of vocabulary.termsByInitial.get(text.charAt(0)) ?? []) {
      if (!term.text.startsWith(text)) continue;
      if (term.text === text || (term.isUsual ? matchesPrefixes : matchesUnusualPrefixes)) {
        onMatch(term.word, getQuality(term, text, spelling));
      }
    }
    for (const word of vocabulary.wordsByStem.get(getStem(text) ?? '') ?? [])
      onMatch(word, MATCH_QUALITY.inflection);
  }
}

function findWithTypos<T>(terms: Term<T>[], text: string, typoCount: number, onMatch: MatchHandler<T>): void {
  for (const term of terms) {
    if (term.text.length < text.length - typoCount) continue;
    const remainingCount = countRemainingLetters(text, term.text, typoCount);
    if (remainingCount === 0) onMatch(term.word, MATCH_QUALITY.typo);
    else if (remainingCount < Infinity && text.length >= MIN_LENGTH_FOR.typoInPrefix)
      onMatch(term.word, MATCH_QUALITY.typoPrefix);
  }
}

/** Calls `onMatch` for each stored word that `typedWord` matches, possibly more than once. */
export function findWords<T>(
  vocabulary: Vocabulary<T>,
  typedWord: SpelledWord,
  maxTypoCount: MaxTypoCount,
  onMatch: MatchHandler<T>,
): void {
  const { spelling } = typedWord;
  const keys = getPhoneticKeys(typedWord);
  findWithoutTypos(vocabulary, spelling, keys, onMatch);
  if (maxTypoCount === 0 || spelling.length < MIN_LENGTH_FOR.typo || /^\d+$/.test(spelling)) return;

  const longKeys = keys.filter(key => key.length >= MIN_LENGTH_FOR.typoInPhoneticKey);
  for (const text of new Set([spelling, ...longKeys.slice(0, MAX_KEY_COUNT_WITH_TYPOS)])) {
    const typoCount = text.length >= MIN_LENGTH_FOR.twoTypos && text === keys[0] ? maxTypoCount : 1;
    findWithTypos(vocabulary.termsByInitial.get(text.charAt(0)) ?? [], text, typoCount, onMatch);
  }

  const [usualKey = spelling] = keys;
  if (maxTypoCount === 2 && usualKey.length >= MIN_LENGTH_FOR.typoInInitial) {
    // The letters after a typo in the first two are intact, which rules out most terms quickly.
    const intactLetters = usualKey.slice(2);
    for (const terms of vocabulary.termsByInitial.values()) {
      findWithTypos(
        terms.filter(term => term.text.includes(intactLetters)),
        usualKey,
        1,
        onMatch,
      );
    }
  }
}
