import type { Translation } from '../../Translation';
import type { more as english } from '../en/more';

export const more: Translation<typeof english> = {};
