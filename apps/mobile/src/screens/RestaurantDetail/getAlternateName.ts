import type { Language } from '@kerasma/shared';

/** Returns the name in the script that `formatName` does not show, when there is a different one. */
export function getAlternateName(
  { name, nameGreek }: { name: string; nameGreek?: string },
  language: Language,
): string | undefined {
  if (!name || !nameGreek || name === nameGreek) return undefined;
  return language === 'el' ? name : nameGreek;
}
