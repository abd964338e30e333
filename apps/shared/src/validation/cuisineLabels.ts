import { CUISINES, type Cuisine } from '../constants';
import { CUISINE_LABELS } from '../labels';
import { createLabelLookup } from './labelLookup';
import { acceptValue, rejectValue, type ValueResult } from './results';

const CUISINE_ALIASES: Record<Cuisine, string> = {
  cretan: 'regional, local, crete, traditional, traditional cretan, κρητικό, τοπική, παραδοσιακή',
  seafood: 'fish, fresh fish, fish tavern, fish taverna, ψάρι, ψάρια, ψαρικά, ψαροταβέρνα',
  grill:
    'grill house, grilled, barbecue, bbq, steak, steak house, meat, souvlaki, gyros, gyro, kebab, σχάρα, ψησταριά, ψητοπωλείο, σουβλάκι, γύρος',
  meze: 'mezes, mezze, mezedes, tapas, ouzeri, μεζές, μεζεδοπωλείο, ουζερί, ρακάδικο',
  greek: 'traditional greek, taverna, tavern, mediterranean, ελληνικό, ταβέρνα, μεσογειακή, μαγειρευτά',
  modernGreek: 'contemporary greek, creative greek, fine dining, δημιουργική',
  italian: 'pizza, pizzeria, italian pizza, pasta, ιταλικό, πίτσα, πιτσαρία, ζυμαρικά',
  international:
    'european, french, german, spanish, american, burger, mexican, asian, chinese, japanese, sushi, ramen, noodle, noodles, thai, indian, lebanese, turkish, fusion',
  cafe: 'coffee, coffee shop, cafeteria, kafenio, kafeneio, tea, patisserie, breakfast, brunch, καφές, καφενείο, καφετέρια',
};

const findCuisine = createLabelLookup(CUISINES, cuisine => [
  cuisine,
  CUISINE_LABELS.en[cuisine],
  CUISINE_LABELS.el[cuisine],
  ...CUISINE_ALIASES[cuisine].split(','),
]);

/** Maps a key, an English or Greek label, or a common label such as `fish`, to one of the guide's cuisines. */
export function parseCuisineLabel(label: string): ValueResult<Cuisine> {
  const cuisine = findCuisine(label.replace(/\s(?:cuisine|food|κουζ[ιί]να)\s*$/i, ''));
  return cuisine ? acceptValue(cuisine) : rejectValue('invalid');
}
