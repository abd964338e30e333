/** Each pattern matches the ending of a dictionary form. The first match supplies the other endings. */
const GREEK_DECLENSIONS: [ending: RegExp, inflectedEndings: string[]][] = [
  [/δες$/, ['ς', '']], // λουκουμάδες, λουκουμάς
  [/(ος|ός|οι|οί)$/, ['ος', 'ο', 'ου', 'οι', 'ους']], // ντάκος, χοχλιοί
  [/(ας|άς)$/, ['α', 'άδες']], // μουσακάς
  [/(ια|ιά)$/, ['ι', 'ιας', 'ιες']], // καλιτσούνια, κακαβιά
  [/(α|ά|ες|ές)$/, ['α', 'ας', 'ες', 'ο']], // γραβιέρα, ξεροτήγανα, σαρικόπιτες
  [/(η|ή)$/, ['ης', 'ες']], // ρακή
  [/(ι|ί)$/, ['ια', 'ιου']], // απάκι
  [/(ο|ό)$/, ['ου']], // τσιγαριαστό, whose plural is a plain adjective
];

/** Lists a word with its plural, singular and common cases. Accents may be misplaced: callers remove them. */
export function listInflections(word: string): string[] {
  const declension = GREEK_DECLENSIONS.find(([ending]) => ending.test(word));
  if (!declension) return [word, `${word}s`];

  const [ending, inflectedEndings] = declension;
  return [word, ...inflectedEndings.map(inflectedEnding => word.replace(ending, inflectedEnding))];
}
