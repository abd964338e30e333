import type { Translation } from '../../Translation';
import type { suggestions as english } from '../en/suggestions';

export const suggestions: Translation<typeof english> = {};
