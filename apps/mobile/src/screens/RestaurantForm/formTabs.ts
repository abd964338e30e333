import type { FormFieldName } from '../../store/editorDrafts/formValues';

export const FORM_TABS = ['basics', 'location', 'hours', 'photos', 'menu'] as const;
export type FormTab = (typeof FORM_TABS)[number];

export const TAB_BY_FIELD: Record<FormFieldName, FormTab> = {
  name: 'basics',
  nameGreek: 'basics',
  cuisines: 'basics',
  priceLevel: 'basics',
  description: 'basics',
  descriptionGreek: 'basics',
  features: 'basics',
  phone: 'basics',
  website: 'basics',
  facebook: 'basics',
  email: 'basics',
  region: 'location',
  coordinates: 'location',
  area: 'location',
  areaGreek: 'location',
  address: 'location',
  addressGreek: 'location',
  seasonMonths: 'hours',
  hours: 'hours',
  closedDateRanges: 'hours',
  photoUrls: 'photos',
  menuImageUrls: 'photos',
  menu: 'menu',
};
