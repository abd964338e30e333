export const restaurantForm = {} as const;
