import type { Translation } from '../../Translation';
import type { detail as english } from '../en/detail';

export const detail: Translation<typeof english> = {};
