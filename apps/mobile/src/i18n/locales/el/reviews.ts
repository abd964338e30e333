import type { Translation } from '../../Translation';
import type { reviews as english } from '../en/reviews';

export const reviews: Translation<typeof english> = {};
