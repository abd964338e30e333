/** Reduces a label to its letters and digits, without accents or letter case. */
export function normalizeLabel(label: string): string {
  return label
    .normalize('NFD')
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns a function that finds the value of a label, whatever its case, accents and punctuation. */
export function createLabelLookup<T>(
  values: readonly T[],
  getLabels: (value: T) => string[],
): (label: string) => T | undefined {
  const valuesByLabel = new Map(
    values.flatMap(value => getLabels(value).map(label => [normalizeLabel(label), value] as const)),
  );
  return label => valuesByLabel.get(normalizeLabel(label));
}
