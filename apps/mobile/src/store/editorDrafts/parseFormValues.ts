import {
  parseCoordinates,
  parsePrice,
  parseRestaurantInput,
  validateForPublishing,
  type FieldErrors,
  type MenuItem,
  type ParseResult,
  type RestaurantContent,
} from '@kerasma/shared';
import { isBlankDish, type MenuSectionValues, type RestaurantFormValues } from './formValues';

export type ValidationRules = 'draft' | 'publishing';

interface FlatMenu {
  items: MenuItem[];
  /** Maps the shared parser's paths, such as `menu.7.name`, to the form's, such as `menu.1.dishes.2.name`. */
  formPaths: Record<string, string>;
  priceErrors: FieldErrors;
}

function flattenMenu(sections: MenuSectionValues[]): FlatMenu {
  const { items, formPaths, priceErrors }: FlatMenu = { items: [], formPaths: {}, priceErrors: {} };

  sections.forEach((section, sectionIndex) =>
    section.dishes.forEach((dish, dishIndex) => {
      if (isBlankDish(dish)) return;
      const itemPath = `menu.${items.length}`;
      const sectionPath = `menu.${sectionIndex}`;
      const dishPath = `${sectionPath}.dishes.${dishIndex}`;
      formPaths[`${itemPath}.section`] = `${sectionPath}.name`;
      formPaths[`${itemPath}.sectionGreek`] = `${sectionPath}.nameGreek`;
      formPaths[`${itemPath}.name`] = `${dishPath}.name`;
      formPaths[`${itemPath}.nameGreek`] = `${dishPath}.nameGreek`;

      const price = dish.price.trim() ? parsePrice(dish.price) : undefined;
      if (price && !price.ok) priceErrors[`${dishPath}.price`] = price.code;
      items.push({
        section: section.name,
        sectionGreek: section.nameGreek,
        name: dish.name,
        nameGreek: dish.nameGreek,
        priceEur: price?.ok ? price.value : undefined,
      });
    }),
  );
  return { items, formPaths, priceErrors };
}

/** Applies the server's own rules. The keys of `fieldErrors` are paths into `values`. */
export function parseFormValues(
  values: RestaurantFormValues,
  rules: ValidationRules,
): ParseResult<RestaurantContent> {
  const coordinates = values.coordinates.trim() ? parseCoordinates(values.coordinates) : undefined;
  const { items, formPaths, priceErrors } = flattenMenu(values.menu);
  const input = {
    ...values,
    ...(coordinates?.ok ? coordinates.value : {}),
    region: values.region ?? undefined,
    priceLevel: values.priceLevel ?? undefined,
    menu: items,
  };
  const result = parseRestaurantInput(input);

  const fieldErrors = { ...(rules === 'publishing' ? validateForPublishing(input) : {}), ...priceErrors };
  if (coordinates && !coordinates.ok) fieldErrors.coordinates = coordinates.code;
  for (const [path, code] of Object.entries(result.ok ? {} : result.fieldErrors)) {
    fieldErrors[formPaths[path] ?? path] = code;
  }
  return Object.keys(fieldErrors).length > 0 ? { ok: false, fieldErrors } : result;
}
