import { isStopWord, type QueryVariant } from './queryVariants';
import { splitCompound, splitWords } from './spelling';
import {
  addWord,
  createVocabulary,
  findWords,
  MATCH_QUALITY,
  type StoredWord,
  type Vocabulary,
} from './vocabulary';

interface Entry<T> {
  value: T;
  /** The number of words, without stop words, in each text of the entry. */
  wordCounts: number[];
  /** The first word of each text of the entry. */
  firstWords: StoredWord<Entry<T>>[];
}

/** A run of characters between spaces, as it is written in a stored text. */
interface Token<T> {
  words: StoredWord<Entry<T>>[];
  wordCount: number;
}

export interface TextIndex<T> {
  vocabulary: Vocabulary<Entry<T>>;
  /** Most tokens recur in many texts, and are normalised once. */
  tokensByText: Map<string, Token<T>>;
}

/** An entry that matches at least one word of the query. */
export interface EntryMatch<T> extends Pick<Entry<T>, 'value' | 'wordCounts'> {
  /** The `MATCH_QUALITY` of each word of the query, or 0 for a word that the entry lacks. */
  qualities: number[];
}

export function createTextIndex<T>(): TextIndex<T> {
  return { vocabulary: createVocabulary(), tokensByText: new Map() };
}

function addToken<T>(index: TextIndex<T>, text: string): Token<T> {
  const words = splitWords(text);
  const token = {
    words: words.concat(splitCompound(text)).map(word => addWord(index.vocabulary, word)),
    wordCount: words.filter(word => !isStopWord(word.spelling)).length,
  };
  index.tokensByText.set(text, token);
  return token;
}

export function addEntry<T>(index: TextIndex<T>, value: T, texts: (string | undefined)[]): void {
  const entry: Entry<T> = { value, wordCounts: [], firstWords: [] };
  for (const text of texts) {
    if (!text) continue;
    let wordCount = 0;
    let firstWord: StoredWord<Entry<T>> | undefined;
    for (const tokenText of text.split(' ')) {
      const token = index.tokensByText.get(tokenText) ?? addToken(index, tokenText);
      firstWord ??= token.words[0];
      for (const { values } of token.words) {
        // A name often has the same spelling in both languages.
        if (values[values.length - 1] !== entry) values.push(entry);
      }
      wordCount += token.wordCount;
    }
    entry.wordCounts.push(wordCount);
    if (firstWord) entry.firstWords.push(firstWord);
  }
}

/** Alone, "th" is the start of "The Sailor", but "ka" is not a search for "Meli kai Sousami". */
function listMatchingEntries<T>(
  word: StoredWord<Entry<T>>,
  quality: number,
  queryWordCount: number,
): Entry<T>[] {
  const matchesAnywhere = queryWordCount > 1 || quality === MATCH_QUALITY.exact || !isStopWord(word.spelling);
  return matchesAnywhere ? word.values : word.values.filter(entry => entry.firstWords.includes(word));
}

/** Returns no entries when any word of the query is in none of them. */
export function findEntries<T>(index: TextIndex<T>, { words, maxTypoCount }: QueryVariant): EntryMatch<T>[] {
  const qualitiesByWord: Map<StoredWord<Entry<T>>, number>[] = [];
  for (const typedWord of words) {
    const qualities = new Map<StoredWord<Entry<T>>, number>();
    findWords(index.vocabulary, typedWord, maxTypoCount, (word, quality) => {
      // "Thai" sounds like "the" in Greek, and such a word is in too many names to match by sound.
      if (isStopWord(word.spelling) && !word.spelling.startsWith(typedWord.spelling)) return;
      if (quality > (qualities.get(word) ?? 0)) qualities.set(word, quality);
    });
    if (qualities.size === 0) return [];
    qualitiesByWord.push(qualities);
  }

  const noQualities = words.map(() => 0);
  const matches = new Map<Entry<T>, EntryMatch<T>>();
  qualitiesByWord.forEach((qualities, wordIndex) => {
    qualities.forEach((quality, word) => {
      for (const entry of listMatchingEntries(word, quality, words.length)) {
        let match = matches.get(entry);
        if (!match) {
          match = { value: entry.value, wordCounts: entry.wordCounts, qualities: noQualities.slice() };
          matches.set(entry, match);
        }
        if (quality > (match.qualities[wordIndex] ?? 0)) match.qualities[wordIndex] = quality;
      }
    });
  });
  return [...matches.values()];
}

export function matchesEveryWord({ qualities }: EntryMatch<unknown>): boolean {
  return !qualities.includes(0);
}

function isWholeWordQuality(quality: number): boolean {
  return quality >= MATCH_QUALITY.phonetic || quality === MATCH_QUALITY.typo;
}

/** Whether the query is a whole text of the entry, so that "Mylos" can rank above "Mylos Garden". */
export function matchesWholeText({ qualities, wordCounts }: EntryMatch<unknown>): boolean {
  return wordCounts.includes(qualities.length) && qualities.every(isWholeWordQuality);
}

export function sumQualities({ qualities }: EntryMatch<unknown>): number {
  return qualities.reduce((sum, quality) => sum + quality, 0);
}

/** Returns an integer; higher is better. */
export function getMatchScore(match: EntryMatch<unknown>): number {
  return 2 * sumQualities(match) + (matchesWholeText(match) ? 1 : 0);
}
