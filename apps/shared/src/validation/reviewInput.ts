import { REVIEW_LIMITS } from '../limits';
import type { ReviewInput } from '../schemas';
import { FieldErrorCollector } from './FieldErrorCollector';
import type { ParseResult } from './results';
import { parseMultilineText, parseSingleLineText } from './text';

const RATINGS = [1, 2, 3, 4, 5];
const NO_RATING = 0;

export function parseReviewInput(input: ReviewInput): ParseResult<ReviewInput> {
  const collector = new FieldErrorCollector();
  const { authorName, text } = REVIEW_LIMITS;

  if (!RATINGS.includes(input.rating)) {
    collector.addError('rating', input.rating === NO_RATING ? 'required' : 'invalid');
  }
  return collector.buildResult({
    authorName:
      collector.readValue(
        'authorName',
        parseSingleLineText(input.authorName, authorName.max, authorName.min),
      ) ?? '',
    rating: input.rating,
    text: collector.readValue('text', parseMultilineText(input.text, text.max, text.min)) ?? '',
  });
}
