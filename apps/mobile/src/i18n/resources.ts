import { el } from './locales/el';
import { en } from './locales/en';

export const resources = { en: { translation: en }, el: { translation: el } };
