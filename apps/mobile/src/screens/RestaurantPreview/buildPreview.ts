import { ISLAND_BOUNDS, type CatalogRestaurant, type RestaurantContent } from '@kerasma/shared';
import type { EditorDraft } from '../../store/editorDrafts.slice';
import {
  getFieldNames,
  replaceFields,
  toFormValues,
  type FormFieldName,
} from '../../store/editorDrafts/formValues';
import { parseFormValues } from '../../store/editorDrafts/parseFormValues';

/** The detail view cannot be drawn without these. The screen names each one that it uses. */
const PLACEHOLDER_CONTENT = {
  region: 'heraklion',
  priceLevel: 1,
  lat: (ISLAND_BOUNDS.south + ISLAND_BOUNDS.north) / 2,
  lng: (ISLAND_BOUNDS.west + ISLAND_BOUNDS.east) / 2,
} satisfies Partial<RestaurantContent>;

interface Preview {
  restaurant: CatalogRestaurant;
  /** The fields that block publishing. */
  invalidFields: FormFieldName[];
}

/** Shows whatever is valid in an unfinished draft. An invalid field is left empty. */
export function buildPreview({ restaurantId, values }: EditorDraft, placeholderName: string): Preview {
  const forPublishing = parseFormValues(values, 'publishing');
  const invalidFields = forPublishing.ok ? [] : getFieldNames(Object.keys(forPublishing.fieldErrors));
  const validValues = replaceFields(values, toFormValues({ name: placeholderName }), invalidFields);

  const parsed = parseFormValues(validValues, 'draft');
  if (!parsed.ok) throw new Error(`validValues has fieldErrors ${JSON.stringify(parsed.fieldErrors)}`);

  const restaurant: CatalogRestaurant = {
    ...PLACEHOLDER_CONTENT,
    ...parsed.value,
    id: restaurantId,
    status: 'published',
    updatedAt: new Date().toISOString(),
  };
  return { restaurant, invalidFields };
}
