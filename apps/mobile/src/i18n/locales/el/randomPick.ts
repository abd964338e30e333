import type { Translation } from '../../Translation';
import type { randomPick as english } from '../en/randomPick';

export const randomPick: Translation<typeof english> = {};
