import { EXONYMS, PHONETIC_RULES } from './phoneticRules';
import { splitWords, type SpelledWord } from './spelling';

/** Beyond this many keys, the remaining letters of a word get only their usual sound. */
const MAX_KEY_COUNT = 48;
/** "ee" stays, because Greek hardly has it and "beer" must not become a prefix of "Veranda". */
const REPEATED_LETTER = /([a-df-z])\1+/g;
/** Collapsing "qqqq" would leave one letter, which is a prefix of a large part of the vocabulary. */
const ONLY_ONE_REPEATED_LETTER = /^(.)\1+$/;
/** Greek case and number endings, and the English plural. */
const ENDING = /(?:ous?|on|[aeio]?s|[aeio])$/;
const MIN_STEM_LENGTH = 4;

/** Group n + 1 is the pattern of rule n. */
const ANY_RULE = new RegExp(PHONETIC_RULES.map(({ pattern }) => `(${pattern.source})`).join('|'), 'g');

function getSounds(match: RegExpExecArray, isGreek: boolean): string[] {
  const { sounds = [], latinSounds = [] } = PHONETIC_RULES[match.indexOf(match[0], 1) - 1] ?? {};
  return isGreek ? sounds : sounds.concat(latinSounds);
}

/** Returns one key for each way to pronounce the word, the usual one first. Equal keys sound alike. */
export function getPhoneticKeys({ spelling, isGreek }: SpelledWord): string[] {
  if (ONLY_ONE_REPEATED_LETTER.test(spelling)) return [spelling];

  let keys = [''];
  let position = 0;
  for (let match = ANY_RULE.exec(spelling); match; match = ANY_RULE.exec(spelling)) {
    const plainLetters = spelling.slice(position, match.index);
    const extendedKeys: string[] = [];
    for (const sound of getSounds(match, isGreek)) {
      if (extendedKeys.length + keys.length > MAX_KEY_COUNT) break;
      for (const key of keys) extendedKeys.push(key + plainLetters + sound);
    }
    keys = extendedKeys;
    position = ANY_RULE.lastIndex;
  }

  const ending = spelling.slice(position);
  const wordKeys = keys.map(key => (key + ending).replace(REPEATED_LETTER, '$1'));
  const greekName = EXONYMS.get(spelling);
  return greekName ? [greekName, ...wordKeys] : wordKeys;
}

/** Returns what the forms of a word share, as in Χερσόνησος and Χερσονήσου, or undefined for a short word. */
export function getStem(phoneticKey: string): string | undefined {
  const stem = phoneticKey.replace(ENDING, '');
  return stem.length >= MIN_STEM_LENGTH ? stem : undefined;
}

/** Returns the usual phonetic key of each word, separated by spaces: "Ο Μύλος" and "o milos" give "o milos". */
export function normalizeSearchText(text: string): string {
  return splitWords(text)
    .map(word => getPhoneticKeys(word)[0])
    .join(' ');
}
