import { resources } from './resources';

/** Maps each key path to the sorted names of the values that its text interpolates. */
function listPlaceholders(texts: object, prefix = ''): [string, string[]][] {
  return Object.entries(texts).flatMap(([key, value]): [string, string[]][] =>
    typeof value === 'string'
      ? [[prefix + key, [...value.matchAll(/{{(\w+)/g)].map(([, name]) => String(name)).sort()]]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

it('interpolates the same values in both languages', () => {
  expect(Object.fromEntries(listPlaceholders(resources.el.translation))).toEqual(
    Object.fromEntries(listPlaceholders(resources.en.translation)),
  );
});
