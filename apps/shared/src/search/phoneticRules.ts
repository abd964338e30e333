export interface PhoneticRule {
  /** Matches in a word's Latin spelling. It has no capturing group. */
  pattern: RegExp;
  /** The sounds of the match, the usual one first. */
  sounds: string[];
  /** Further sounds that the match can have when the word was written in Latin letters. */
  latinSounds?: string[];
}

/**
 * At each position the first matching rule applies, and a letter without a rule stands for itself.
 * In a sound, "h" is χ, "th" is θ, "ou" is ου, "b" is μπ, and "i" is any of ι, η, υ, ει and οι.
 */
export const PHONETIC_RULES: PhoneticRule[] = [
  // αυ and ευ end in "f" before a voiceless consonant, and otherwise in "v".
  { pattern: /(?<=[ae])[uyvw](?=[cfkpstx38])/, sounds: ['f'], latinSounds: ['i', 'ou', 'o'] },
  { pattern: /(?<=[ae])y(?=[aeiou])/, sounds: ['v'], latinSounds: ['gi', 'g', 'i'] },
  { pattern: /(?<=[ae])[uy]$/, sounds: ['v', 'f'], latinSounds: ['i'] },
  { pattern: /(?<=[ae])[uy]/, sounds: ['v'], latinSounds: ['i', 'ou'] },

  // γι and γε, written with an English "y" or a German "j": Yannis, Jorgos, yiros.
  { pattern: /^y(?=[aou])/, sounds: ['gi'], latinSounds: ['i'] },
  { pattern: /^y(?=[ei])/, sounds: ['g', 'i'] },
  { pattern: /^i(?=[aou])/, sounds: ['i'], latinSounds: ['gi'] },
  { pattern: /y(?=[aeiou])/, sounds: ['i'], latinSounds: ['g', 'gi'] },
  { pattern: /j/, sounds: ['gi', 'g', 'i', 'ts'] },

  // Vowels. Greeklish writes υ as "u" and ω as "w"; German writes ου as "u" and β as "w".
  { pattern: /o[uy]/, sounds: ['ou'] },
  { pattern: /[eo]i|y/, sounds: ['i'] },
  { pattern: /ai/, sounds: ['e'] },
  { pattern: /ae/, sounds: ['ae'], latinSounds: ['e'] },
  { pattern: /ee/, sounds: ['ee'], latinSounds: ['i'] },
  { pattern: /oo(?![uy])/, sounds: ['o'], latinSounds: ['ou'] },
  { pattern: /u/, sounds: ['ou', 'i'] },
  { pattern: /w/, sounds: ['v', 'o'] },

  // An "h" that no vowel follows can be Greeklish for η: Krhth, phgh.
  { pattern: /nth(?![aeiouwy])/, sounds: ['nth'], latinSounds: ['di'] },
  { pattern: /th(?![aeiouwy])/, sounds: ['th'], latinSounds: ['ti'] },
  { pattern: /ph(?![aeiouwy])/, sounds: ['f', 'pi'] },
  { pattern: /kh(?![aeiouwy])/, sounds: ['h', 'ki'] },
  { pattern: /(?<=[dg]|gk)h(?![aeiouwy])/, sounds: ['', 'i'] },
  { pattern: /h(?![aeiouwy])/, sounds: ['h', 'i'] },

  // Digraphs with "h". It is silent in Aghia, Dhikti, Rhodia and Hagia.
  { pattern: /ph/, sounds: ['f'] },
  { pattern: /tsch|tch/, sounds: ['ts'] },
  { pattern: /sch/, sounds: ['sh'], latinSounds: ['s'] },
  { pattern: /[ck]h/, sounds: ['h'] },
  { pattern: /(?<=[dgr])h|^h(?=agi)/, sounds: ['', 'h'] },

  // μπ, ντ and γγ, with and without their nasal. τσ and τζ count as one sound.
  { pattern: /mp(?!h[aeiouwy])/, sounds: ['b', 'mb'] },
  { pattern: /mb/, sounds: ['b', 'mb', 'mv'] },
  { pattern: /n[dt][sz]|nd?j/, sounds: ['ts', 'nts'] },
  { pattern: /t[sz]|d[jz]/, sounds: ['ts'] },
  { pattern: /nd|nt(?!h)/, sounds: ['d', 'nd'] },
  { pattern: /n?g[gk]|n[gk]/, sounds: ['g', 'ng'] },
  { pattern: /gu(?=[ei])/, sounds: ['g', 'gou', 'gi'] },

  // Single consonants with several readings.
  { pattern: /b/, sounds: ['b', 'v'] },
  { pattern: /x/, sounds: ['ks', 'h'] },
  { pattern: /z(?=[bgmv])/, sounds: ['s'] },
  { pattern: /z/, sounds: ['z'], latinSounds: ['ts'] },
  { pattern: /c(?=[eiy])/, sounds: ['k', 's'] },
  { pattern: /qu/, sounds: ['k', 'kou'] },
  { pattern: /[cq]/, sounds: ['k'] },

  // Digits that Greeklish uses for their shape.
  { pattern: /(?<!\d)[89](?=[a-z])|(?<=[a-z])[89]$/, sounds: ['th'] },
  { pattern: /(?<!\d)3(?=[a-z])|(?<=[a-z])3$/, sounds: ['ks'] },
  { pattern: /(?<!\d)4(?=[a-z])/, sounds: ['ps'] },

  // The formal ending of Rethymnon and Iraklion.
  { pattern: /(?<=[a-z]{3}o)n$/, sounds: ['n', ''] },
];

/** Foreign names that no spelling rule derives, with the Greek name in Latin letters. */
export const EXONYMS = new Map([
  ['heraklion', 'iraklio'],
  ['heraklio', 'iraklio'],
  ['herakleion', 'iraklio'],
  ['herakleio', 'iraklio'],
  ['heraclion', 'iraklio'],
  ['canea', 'hania'],
  ['canee', 'hania'],
  ['crete', 'kriti'],
  ['kreta', 'kriti'],
]);
