import { RATINGS } from '../constants';
import { REVIEW_LIMITS } from '../limits';
import type { ReviewInput } from '../schemas';
import { FieldErrorCollector } from './FieldErrorCollector';
import type { ParseResult } from './results';
import { parseMultilineText, parseSingleLineText } from './text';

const NO_RATING = 0;

export function parseReviewInput(input: ReviewInput): ParseResult<ReviewInput> {
  const collector = new FieldErrorCollector();
  const { authorName, text } = REVIEW_LIMITS;

  if (!RATINGS.some(rating => rating === input.rating)) {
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
