import { normalizeSearchText } from '../search';
import { GLOSSARY } from './entries';
import type { GlossaryCategory, GlossaryEntry } from './glossary';
import { listInflections } from './inflections';

/** A name or alias of an entry. */
export interface GlossaryTerm {
  entry: GlossaryEntry;
  /** For each word of the term, its normalized inflections. */
  wordForms: Set<string>[];
  /** The term matches only a menu item that has no other word. */
  isStandalone: boolean;
  /** The higher value wins when a menu item contains several terms. */
  specificity: number;
}

/** These are also plain adjectives: "μανιτάρια γεμιστά" is stuffed mushrooms, not gemista. */
const STANDALONE_TERMS = ['Gemista', 'Γεμιστά', 'yemista'];
const INGREDIENT_CATEGORIES: GlossaryCategory[] = ['greens', 'cheeses', 'drinks'];

/** A longer term ranks first. Between terms of one length, a dish ranks above an ingredient. */
function getSpecificity(entry: GlossaryEntry, wordCount: number): number {
  return 2 * wordCount + (INGREDIENT_CATEGORIES.includes(entry.category) ? 0 : 1);
}

function buildTerm(entry: GlossaryEntry, text: string): GlossaryTerm {
  const wordForms = text.split(' ').map(word => new Set(listInflections(word).map(normalizeSearchText)));
  return {
    entry,
    wordForms,
    isStandalone: STANDALONE_TERMS.includes(text),
    specificity: getSpecificity(entry, wordForms.length),
  };
}

function indexTermsByFirstWord(): Map<string, GlossaryTerm[]> {
  const index = new Map<string, GlossaryTerm[]>();
  for (const entry of GLOSSARY) {
    for (const text of [entry.name, entry.nameGreek, ...entry.aliases]) {
      const term = buildTerm(entry, text);
      term.wordForms[0]?.forEach(form => index.set(form, [...(index.get(form) ?? []), term]));
    }
  }
  return index;
}

// Built on first use, to keep it out of the app's start-up.
let termsByFirstWord: Map<string, GlossaryTerm[]> | undefined;

// Menus share a small vocabulary, and normalizing a word costs far more than looking it up.
const wordsByToken = new Map<string, string[]>();

function splitNormalizedWords(text: string): string[] {
  const words: string[] = [];
  for (const token of text.split(' ')) {
    let tokenWords = wordsByToken.get(token);
    if (!tokenWords) {
      tokenWords = normalizeSearchText(token).split(' ').filter(Boolean);
      wordsByToken.set(token, tokenWords);
    }
    words.push(...tokenWords);
  }
  return words;
}

/** Lists the terms that occur in `text` as whole words, in order of occurrence. */
export function findTerms(text: string): GlossaryTerm[] {
  const index = (termsByFirstWord ??= indexTermsByFirstWord());
  const words = splitNormalizedWords(text);

  const isMatch = (term: GlossaryTerm, start: number): boolean =>
    term.isStandalone
      ? words.length === 1
      : term.wordForms.every((forms, offset) => forms.has(words[start + offset] ?? ''));

  const terms: GlossaryTerm[] = [];
  words.forEach((word, start) => {
    const candidates = index.get(word);
    if (candidates) terms.push(...candidates.filter(term => isMatch(term, start)));
  });
  return terms;
}
