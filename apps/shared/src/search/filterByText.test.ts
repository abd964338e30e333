import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { filterByText } from './filterByText';
import { normalizeSearchText } from './phoneticKeys';

const search = (texts: string[], query: string) => filterByText(texts, query, text => [text]);

const SPELLINGS: [greek: string, latinSpellings: string[]][] = [
  ['Μύλος', ['mylos', 'milos', 'mulos']],
  ['Χανιά', ['Chania', 'Hania', 'Xania', 'Khania', 'Canea']],
  ['Ηράκλειο', ['Heraklion', 'Héraklion', 'Iraklio', 'Irakleio', 'Iraklion', 'Hrakleio']],
  ['Ρέθυμνο', ['Rethymno', 'Rethimnon', 're8umno', 'Réthymnon']],
  ['Λόγγος', ['longos', 'loggos', 'logos', 'logkos']],
  ['Χταπόδι', ['htapodi', 'chtapodi', 'xtapodi', 'khtapodhi']],
  ['Κρήτη', ['Kriti', 'Krhth', 'Crete', 'Kreta']],
  ['Πηγή', ['Pigi', 'phgh', 'Piyi', 'Pighi']],
  ['Θάλασσα', ['thalassa', '8alassa', 'thalasa', '9alassa']],
  ['Ξερόκαμπος', ['Xerokampos', 'Kserokambos', '3erokampos', 'Xerocabos']],
  ['Μεταξοχώρι', ['Metaxochori', 'Metaksoxwri', 'Metaxohori', 'Meta3oxori']],
  ['Ψαράς', ['Psaras', '4aras']],
  ['Σουβλάκι', ['souvlaki', 'suvlaki', 'Suwlaki', 'soublaki', 'soyvlaki', 'soovlaki']],
  ['Ντάκος', ['dakos', 'ntakos', 'dacos']],
  ['Μπουρέκι', ['boureki', 'mpoureki', 'bureki']],
  ['Ελούντα', ['Elounda', 'Elounta', 'Elunda', 'Elouda']],
  ['Αυλή', ['avli', 'auli', 'aulh', 'ayli', 'abli']],
  ['Πεύκος', ['Pefkos', 'Pevkos', 'Peukos', 'Peykos']],
  ['Ευαγγελία', ['Evangelia', 'Euaggelia', 'Eyaggelia', 'Evaguelia']],
  ['Γιάννης', ['Giannis', 'Yannis', 'Yiannis', 'Jannis', 'Iannis', 'giannhs']],
  ['Γύρος', ['gyros', 'giros', 'yiros', 'guros']],
  ['Αγία', ['Agia', 'Aghia', 'Ayia', 'Hagia', 'Ajia']],
  ['Φαιστός', ['Faistos', 'Phaistos', 'Festos', 'Phaestos']],
  ['Τζατζίκι', ['tzatziki', 'tsatsiki', 'Zaziki', 'dzadziki', 'jajiki']],
  ['Μελιτζάνα', ['melitzana', 'melidzana', 'melitsana']],
  ['Κνωσός', ['Knossos', 'Cnossos', 'knwsos']],
  ['Σχάρα', ['schara', 'shara', 'sxara', 'skhara']],
  ['Ταβέρνα', ['taverna', 'taberna', 'Tawerna']],
];

describe.each(SPELLINGS)('%s', (greek, latinSpellings) => {
  // The second text is a prefix match for the query, so a match with a typo would not be listed.
  it.each(latinSpellings)('is found by %s without counting a typo', latin => {
    expect(search([greek, `${latin}polis`], latin)).toContain(greek);
  });

  it.each(latinSpellings)('finds %s without counting a typo', latin => {
    expect(search([latin, `${greek}πολη`], greek)).toContain(latin);
  });
});

it.each([
  ['Ο Μύλος', 'μυλος'],
  ['Ο Μύλος', 'μυλοσ'],
  ['Ο Μύλος', 'ΜΥΛΟΣ'],
  ['Ο Μύλος', 'Μύλος'.normalize('NFD')],
  ['Mylos', 'ο μύλος'],
  ['Mylos', 'taverna mylos'],
  ['Heraklion', 'Iraklio'],
  ['Heraklion', 'Irakleio'],
  ['Chania', 'Xania'],
  ['Ταβέρνα Λόγγος', 'logos taverna'],
  ["Manoli's Garden", 'manolis garden'],
  ["Manoli's Garden", 'Manoli’s'],
  ["Manoli's Garden", 'mano'],
  ['Ἅγιον Πνεῦμα', 'agion pnevma'],
  ['Bρύσες', 'vrises'],
  ['Ρizza', 'pizza'],
  ['Kri-Kri', 'krikri'],
  ["L'Olivo", 'oliv'],
  ['Καλοχώρι', 'kalo chori'],
  ['Kalo Chorio', 'kalochorio'],
  ['Σφακιανή πίτα', 'sfakianopita'],
  ['Chania', 'La Canée'],
  ['Chania', 'best restaurants near chania'],
  ['Agios Nikolaos', 'St Nikolaos'],
  ['The Sailor', 'th'],
  ['Meli kai Sousami', 'meli ka'],
  ['Kafeneio 1912', '1912'],
  ['Straße', 'strasse'],
  ['Α\u03d5ράτα', 'afr'],
  ['Café\u00a0Kir\u00adkor', 'kirkor cafe'],
  ['Таверна', 'тав'],
])('finds "%s" by "%s"', (text, query) => {
  expect(search([text], query)).toEqual([text]);
});

it.each([
  'Ξηρόκαμπος|Xirokambos',
  'Ελούντα|Elounda',
  'Λόγγος|Longos',
  'Χανιά|Hania',
  'Πεύκος|Pefkos',
  'Κουλούρι|Kuluri',
])('keeps finding %s at every letter typed', pair => {
  const [greek = '', latin = ''] = pair.split('|');
  const prefixes = Array.from(latin, (_, index) => latin.slice(0, index + 1));

  expect(prefixes.filter(prefix => search([greek], prefix).length === 0)).toEqual([]);
});

it.each([
  ['Chersonissos', 'Λιμένας Χερσονήσου'],
  ['Χανίων', 'Χανιά'],
  ['snails', 'Snail stew'],
])('lists another form of "%s" after the exact one', (query, inflectedText) => {
  expect(search([inflectedText, query], query)).toEqual([query, inflectedText]);
});

describe('a typo', () => {
  it.each([
    ['a missing letter', 'manolis gardn'],
    ['an extra letter', 'manolis gardren'],
    ['a wrong letter', 'manolis gurden'],
    ['swapped letters', 'manlois garden'],
    ['a wrong first letter', 'nanolis'],
    ['a missing letter in a prefix', 'mnoli'],
  ])('can be %s', (_, query) => {
    expect(search(["Manoli's Garden"], query)).toHaveLength(1);
  });

  it('can occur twice in a long word', () => {
    expect(search(['Καλιτσούνια'], 'kaltsounea')).toHaveLength(1);
  });

  it('is not assumed when the text matches as typed', () => {
    expect(search(['Lamb', 'Lime', 'Lame Duck'], 'lamb')).toEqual(['Lamb']);
  });
});

it.each([
  ['Ζάκρος', 'tsa'],
  ['Ξενία', 'hen'],
  ['Beef', 've'],
  ['Veranda', 'beer'],
  ['The Sailor', 'thai'],
  ['Pita', 'pizza'],
  ['Σίσι', 'sushi'],
  ['Taverna', 'tha'],
  ['Kafeneio 1912', '1913'],
  ['Kastro', 'qqqq'],
  ['Zaros', 'zz'],
  ['Meli kai Sousami', 'ka'],
  ['Anemos', 'emos'],
  ['Anemos', '%'],
])('does not find "%s" by "%s"', (text, query) => {
  expect(search([text], query)).toEqual([]);
});

it('does not read a stored word as the start of a Greeklish one', () => {
  expect(search(['Βαρκούλα', 'Pool Bar'], 'bar')).toEqual(['Pool Bar']);
});

it('ranks the same spelling, then the same sound, then a prefix', () => {
  expect(search(['Mylostrata', 'Μήλος', 'Μύλος'], 'mylos')).toEqual(['Μύλος', 'Μήλος', 'Mylostrata']);
});

it('ranks a whole name above a longer one', () => {
  expect(search(['Mylos Garden', 'Ο Μύλος'], 'mylos')).toEqual(['Ο Μύλος', 'Mylos Garden']);
});

it('gives every item for blank text', () => {
  expect(search(['b', 'a'], '  ')).toEqual(['b', 'a']);
});

it('normalises Greek and Latin spellings to the same text', () => {
  expect(normalizeSearchText(' Χταπόδι  ΣΧΆΡΑΣ! ')).toBe(normalizeSearchText('htapodi scharas'));
});

describe('for generated text', () => {
  const greekWord = fc.string({ unit: fc.constantFrom(...'αάβγδεέζηήθιίκλμνξοόπρστυύφχψωώ'), minLength: 1 });

  it('finds any text that has a word by itself', () => {
    const text = fc.oneof(greekWord, fc.string(), fc.string({ unit: 'binary' }));

    fc.assert(
      fc.property(text, text => {
        fc.pre(normalizeSearchText(text) !== '');
        expect(search([text], text)).toEqual([text]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('finds a Greek word by each of its prefixes', () => {
    fc.assert(
      fc.property(greekWord, fc.integer({ min: 1, max: 10 }), (word, length) => {
        expect(search([word], word.slice(0, length))).toEqual([word]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('normalises regardless of case and Unicode form', () => {
    fc.assert(
      fc.property(greekWord, word => {
        expect(normalizeSearchText(word.toUpperCase().normalize('NFD'))).toBe(normalizeSearchText(word));
      }),
      { seed: 1 },
    );
  });
});
