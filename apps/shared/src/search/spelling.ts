/** ELOT 743 letter by letter, except that ξ is "ks", because a typed "x" can also mean χ. */
const LATIN_BY_LETTER: Record<string, string> = {
  α: 'a',
  β: 'v',
  γ: 'g',
  δ: 'd',
  ε: 'e',
  ζ: 'z',
  η: 'i',
  θ: 'th',
  ι: 'i',
  κ: 'k',
  λ: 'l',
  μ: 'm',
  ν: 'n',
  ξ: 'ks',
  ο: 'o',
  π: 'p',
  ρ: 'r',
  σ: 's',
  ς: 's',
  τ: 't',
  υ: 'y',
  φ: 'f',
  χ: 'ch',
  ψ: 'ps',
  ω: 'o',
  ου: 'ou',
  // Letters that Unicode does not decompose.
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** Letters at the same index look alike but transliterate differently. */
const LOOK_ALIKES = { greek: 'ΒΗΡΧνρχυ', latin: 'BHPXvpxu' };

const GREEK_LETTERS = /[Α-ω]/g;
const LATIN_LETTERS = /[a-z]/gi;
const APOSTROPHES = /['`´‘’ʼ΄᾽᾿]/g;
const ACCENTS_AND_INVISIBLE_CHARACTERS = /[\p{M}\p{Cf}]/gu;
const WORD = /[\p{L}\p{N}]+/gu;

export interface SpelledWord {
  /** Lower-case Latin letters without accents. Other scripts than Greek stay as they are. */
  spelling: string;
  /** Whether the word was written in Greek letters, which have one reading each. */
  isGreek: boolean;
}

function replaceLetters(word: string, sourceLetters: string, targetLetters: string): string {
  return Array.from(word, letter => targetLetters[sourceLetters.indexOf(letter)] ?? letter).join('');
}

function transliterate(word: string): string {
  return word.toLowerCase().replace(/ου|[^a-z]/g, letters => LATIN_BY_LETTER[letters] ?? letters);
}

function spellWord(word: string): SpelledWord {
  const greekCount = word.match(GREEK_LETTERS)?.length ?? 0;
  const latinCount = word.match(LATIN_LETTERS)?.length ?? 0;
  if (greekCount === 0 || latinCount === 0) return { spelling: transliterate(word), isGreek: greekCount > 0 };

  // A word in two scripts usually has a look-alike that was typed before the keyboard was switched.
  const { greek, latin } = LOOK_ALIKES;
  const repairedWord =
    greekCount >= latinCount ? replaceLetters(word, latin, greek) : replaceLetters(word, greek, latin);
  return { spelling: transliterate(repairedWord), isGreek: false };
}

/** Splits `text` at spaces and punctuation. An apostrophe does not split a word. */
export function splitWords(text: string): SpelledWord[] {
  const plainText = text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .replace(ACCENTS_AND_INVISIBLE_CHARACTERS, '');
  return plainText.match(WORD)?.map(spellWord) ?? [];
}

/** Returns the other ways to split a compound: "Kri-Kri" as one word, and "L'Olivo" as two. */
export function splitCompound(token: string): SpelledWord[] {
  const joinedToken = token.replace(/[-.&](?=\S)/g, '');
  const [, ...elidedParts] = token.split(APOSTROPHES);
  return [
    ...(joinedToken === token ? [] : splitWords(joinedToken)),
    ...elidedParts.flatMap(splitWords).filter(({ spelling }) => spelling.length > 2),
  ];
}
