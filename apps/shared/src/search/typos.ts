/**
 * Returns how many letters of `term` follow the prefix that `typed` matches with at most `typoCount` replaced,
 * extra, missing or swapped letters, or Infinity when it matches none.
 */
export function countRemainingLetters(
  typed: string,
  term: string,
  typoCount: number,
  typedStart = 0,
  termStart = 0,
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
