import type { Translation } from '../../Translation';
import type { offlineGuide as english } from '../en/offlineGuide';

export const offlineGuide: Translation<typeof english> = {};
