import type { Translation } from '../../Translation';
import type { restaurantForm as english } from '../en/restaurantForm';

export const restaurantForm: Translation<typeof english> = {};
