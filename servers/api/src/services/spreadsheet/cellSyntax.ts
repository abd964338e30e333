const RANGE_SEPARATOR = /[-\u2010-\u2015\u2212]|\s(?:to|until|έως|εως|ως|μέχρι)\s/i;

// A spreadsheet program runs CSV text that starts with one of these, or its full-width form, as a formula.
const FORMULA = /^'*[=+\-@\uFF1D\uFF0B\uFF0D\uFF20]/;

export function splitList(text: string): string[] {
  return text
    .split(/[,;\n]/)
    .map(item => item.trim())
    .filter(Boolean);
}

export function splitRange(text: string): string[] {
  return text.split(RANGE_SEPARATOR).map(bound => bound.trim());
}

/** Text that already has apostrophes before a formula gets one more, so that `unescapeFormula` restores it. */
export function escapeFormula(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}
