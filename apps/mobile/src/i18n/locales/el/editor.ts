import type { Translation } from '../../Translation';
import type { editor as english } from '../en/editor';

export const editor: Translation<typeof english> = {};
