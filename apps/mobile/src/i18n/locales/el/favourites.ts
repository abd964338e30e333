import type { Translation } from '../../Translation';
import type { favourites as english } from '../en/favourites';

export const favourites: Translation<typeof english> = {};
