import { CUISINE_LABELS, FEATURE_LABELS, REGION_LABELS } from '@kerasma/shared';
import { calendar } from './calendar';
import { common } from './common';
import { detail } from './detail';
import { discover } from './discover';
import { editor } from './editor';
import { errors } from './errors';
import { favourites } from './favourites';
import { glossary } from './glossary';
import { more } from './more';
import { offlineGuide } from './offlineGuide';
import { randomPick } from './randomPick';
import { restaurant } from './restaurant';
import { restaurantForm } from './restaurantForm';
import { results } from './results';
import { reviews } from './reviews';
import { search } from './search';
import { suggestions } from './suggestions';

export const el = {
  calendar,
  common,
  detail,
  discover,
  editor,
  errors,
  favourites,
  glossary,
  more,
  offlineGuide,
  randomPick,
  restaurant,
  restaurantForm,
  results,
  reviews,
  search,
  suggestions,
  cuisines: CUISINE_LABELS.el,
  features: FEATURE_LABELS.el,
  regions: REGION_LABELS.el,
};
