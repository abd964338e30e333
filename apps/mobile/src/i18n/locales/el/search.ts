import type { Translation } from '../../Translation';
import type { search as english } from '../en/search';

export const search: Translation<typeof english> = {};
