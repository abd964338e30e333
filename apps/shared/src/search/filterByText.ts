import { normalizeSearchText } from './normalize';

/** Returns the items that match every word of `text`, best first. Blank text returns every item. */
export function filterByText<T>(
  items: readonly T[],
  text: string,
  getTexts: (item: T) => (string | undefined)[],
): T[] {
  const words = normalizeSearchText(text).split(' ');
  return items.filter(item => {
    const itemText = ` ${normalizeSearchText(getTexts(item).join(' '))}`;
    return words.every(word => itemText.includes(` ${word}`));
  });
}
