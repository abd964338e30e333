import { describe, expect, it } from 'vitest';
import { parseSuggestionInput } from './suggestionInput';

const SUGGESTION = { name: 'Kokkini Karekla', town: 'Archanes' };

describe('parseSuggestionInput', () => {
  it('requires a name and a town', () => {
    expect(parseSuggestionInput({ name: ' ', town: '' })).toEqual({
      ok: false,
      fieldErrors: { name: 'required', town: 'required' },
    });
  });

  it('omits blank optional text', () => {
    const input = { ...SUGGESTION, cuisine: '', note: ' ', contact: '' };

    expect(parseSuggestionInput(input)).toStrictEqual({ ok: true, value: SUGGESTION });
  });

  it('keeps the reference of a mistake report', () => {
    const input = { ...SUGGESTION, id: 'a', restaurantId: 'b', mistakeType: 'closed' } as const;

    expect(parseSuggestionInput(input)).toEqual({ ok: true, value: input });
  });

  it.each([
    ['28210 12345', '+302821012345'],
    ['www.example.gr', 'https://www.example.gr/'],
  ])('normalises the contact %s', (contact, expected) => {
    expect(parseSuggestionInput({ ...SUGGESTION, contact })).toMatchObject({ value: { contact: expected } });
  });

  it('rejects a contact that is neither a phone nor a website', () => {
    expect(parseSuggestionInput({ ...SUGGESTION, contact: 'ask for Nikos' })).toEqual({
      ok: false,
      fieldErrors: { contact: 'invalidContact' },
    });
  });
});
