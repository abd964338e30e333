import { describe, expect, it } from 'vitest';
import { parseReviewInput } from './reviewInput';

const REVIEW = { authorName: 'Ingrid', rating: 5, text: 'The best octopus of our trip.' };

describe('parseReviewInput', () => {
  it('trims the name and the text', () => {
    const input = { ...REVIEW, authorName: ' Ingrid ', text: `\n${REVIEW.text} ` };

    expect(parseReviewInput(input)).toEqual({ ok: true, value: REVIEW });
  });

  it.each([10, 1000])('accepts a text of %i code points', characterCount => {
    expect(parseReviewInput({ ...REVIEW, text: '🐙'.repeat(characterCount) }).ok).toBe(true);
  });

  it.each([
    ['text', 'tooShort', `  ${'🐙'.repeat(9)}  `],
    ['text', 'tooLong', 'a'.repeat(1001)],
    ['text', 'required', ' '.repeat(20)],
    ['authorName', 'tooShort', 'I'],
    ['authorName', 'tooLong', 'a'.repeat(31)],
    ['rating', 'required', 0],
    ['rating', 'invalid', 6],
    ['rating', 'invalid', 4.5],
  ])('reports %s as %s', (field, code, value) => {
    expect(parseReviewInput({ ...REVIEW, [field]: value })).toEqual({
      ok: false,
      fieldErrors: { [field]: code },
    });
  });
});
