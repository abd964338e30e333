import type { Translation } from '../../Translation';
import type { discover as english } from '../en/discover';

export const discover: Translation<typeof english> = {};
