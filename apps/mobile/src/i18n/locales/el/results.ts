import type { Translation } from '../../Translation';
import type { results as english } from '../en/results';

export const results: Translation<typeof english> = {};
