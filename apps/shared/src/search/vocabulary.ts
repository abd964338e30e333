import { getPhoneticKeys } from './phoneticKeys';
import type { SpelledWord } from './spelling';

/** How well a typed word matches a stored one. Higher is better. */
export const MATCH_QUALITY = {
  typoPrefix: 1,
  typo: 2,
  phoneticPrefix: 3,
  prefix: 4,
  phonetic: 5,
  exact: 6,
} as const;

/** A short prefix of an unusual reading is mostly noise: "ve" is not the start of "beef". */
const MIN_UNUSUAL_PREFIX_LENGTH = 3;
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
  termsByInitial: Map<string, Term<T>[]>;
}

/** A typo in the first letter counts as two. */
export type MaxTypoCount = 0 | 1 | 2;

type MatchHandler<T> = (word: StoredWord<T>, quality: number) => void;

export function createVocabulary<T>(): Vocabulary<T> {
  return { wordsBySpelling: new Map(), termsByInitial: new Map() };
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
    const terms = vocabulary.termsByInitial.get(text.charAt(0)) ?? [];
    terms.push({ text, isUsual: text === spelling || text === keys[0], word });
    vocabulary.termsByInitial.set(text.charAt(0), terms);
  }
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
    const matchesPrefixes = !isStoredWord || text === spelling || text === keys[0];
    const matchesUnusualPrefixes = matchesPrefixes && text.length >= MIN_UNUSUAL_PREFIX_LENGTH;
    for (const term of vocabulary.termsByInitial.get(text.charAt(0)) ?? []) {
      if (!term.text.startsWith(text)) continue;
      if (term.text === text || (term.isUsual ? matchesPrefixes : matchesUnusualPrefixes)) {
        onMatch(term.word, getQuality(term, text, spelling));
      }
    }
  }
}

/**
 * Returns how many letters of `term` follow the prefix that `typed` matches with at most `typoCount` replaced,
 * extra, missing or swapped letters, or Infinity when it matches none.
 */
function countRemainingLetters(
  typed: string,
  term: string,
  typoCount: number,
  typedStart: number,
  termStart: number,
): number {
  let i = typedStart;
  let j = termStart;
  while (i < typed.length && typed[i] === term[j]) {
    i += 1;
    j += 1;
  }
  if (i >= typed.length) return Math.max(0, term.length - j - typoCount);
  if (typoCount === 0) return Infinity;

  const isSwap = typed[i] === term[j + 1] && typed[i + 1] === term[j];
  return Math.min(
    countRemainingLetters(typed, term, typoCount - 1, i + 1, j + 1),
    countRemainingLetters(typed, term, typoCount - 1, i + 1, j),
    countRemainingLetters(typed, term, typoCount - 1, i, j + 1),
    isSwap ? countRemainingLetters(typed, term, typoCount - 1, i + 2, j + 2) : Infinity,
  );
}

function findWithTypos<T>(terms: Term<T>[], text: string, typoCount: number, onMatch: MatchHandler<T>): void {
  for (const term of terms) {
    if (term.text.length < text.length - typoCount) continue;
    const remainingCount = countRemainingLetters(text, term.text, typoCount, 0, 0);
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
  for (const text of new Set([spelling, ...longKeys.slice(0, 4)])) {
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
