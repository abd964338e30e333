import { MAX_QUERY_LENGTH } from '../limits';
import { splitWords, type SpelledWord } from './spelling';
import type { MaxTypoCount } from './vocabulary';

/** Further words are ignored. The catalog search keeps one bit for each word in a 16-bit mask. */
const MAX_WORD_COUNT = 16;
/** These bound the ways to split two words that were typed without a space. */
const MIN_SPLIT_WORD_LENGTH = 4;
const MAX_SPLIT_INDEX = 10;

/** Articles, prepositions and conjunctions, which people add to a name or leave out of it. */
const STOP_WORDS = new Set(
  'the and at in of with la o i oi to ta tou tis ton sto sta sti stin kai me'.split(' '),
);
/** Words that people add to a name, a place or a dish, and that the guide's text may not contain. */
const GENERIC_WORDS = new Set(
  [
    'taverna tavernas tavernes tavern taverns taverne tavernen taberna restaurant restaurants estiatorio estiatoria',
    'food cuisine fagito kouzina best good near nearby konta village town crete kreta kriti st saint sankt',
  ].flatMap(line => line.split(' ')),
);

export interface QueryVariant {
  words: SpelledWord[];
  maxTypoCount: MaxTypoCount;
}

export function isStopWord(spelling: string): boolean {
  return STOP_WORDS.has(spelling);
}

function omitWords(words: SpelledWord[], spellings: Set<string>): SpelledWord[] {
  const remainingWords = words.filter(word => !spellings.has(word.spelling));
  return remainingWords.length > 0 ? remainingWords : words;
}

/** Lists the ways to read one word as two, as "kalochorio" for Kalo Chorio. */
function listWordSplits({ spelling, isGreek }: SpelledWord): SpelledWord[][] {
  const lastIndex = Math.min(MAX_SPLIT_INDEX, spelling.length - MIN_SPLIT_WORD_LENGTH);
  const splits: SpelledWord[][] = [];
  for (let index = MIN_SPLIT_WORD_LENGTH; index <= lastIndex; index += 1) {
    splits.push([spelling.slice(0, index), spelling.slice(index)].map(part => ({ spelling: part, isGreek })));
  }
  return splits;
}

/** Lists the readings of a query from the strictest to the loosest. The first that finds anything is used. */
export function listQueryVariants(text: string): QueryVariant[] {
  const typedWords = splitWords(text.trim().slice(0, MAX_QUERY_LENGTH));
  const words = omitWords(typedWords, STOP_WORDS).slice(0, MAX_WORD_COUNT);
  if (words.length === 0) return [];

  const joinedWord = {
    spelling: typedWords.map(word => word.spelling).join(''),
    isGreek: typedWords.every(word => word.isGreek),
  };
  const distinctiveWords = omitWords(words, GENERIC_WORDS);

  const variants: QueryVariant[] = [{ words, maxTypoCount: 0 }];
  if (typedWords.length > 1) variants.push({ words: [joinedWord], maxTypoCount: 0 });
  if (distinctiveWords.length < words.length) variants.push({ words: distinctiveWords, maxTypoCount: 0 });
  variants.push({ words: distinctiveWords, maxTypoCount: 1 }, { words: distinctiveWords, maxTypoCount: 2 });
  if (typedWords.length === 1) {
    for (const parts of listWordSplits(joinedWord)) variants.push({ words: parts, maxTypoCount: 0 });
  }
  return variants;
}
