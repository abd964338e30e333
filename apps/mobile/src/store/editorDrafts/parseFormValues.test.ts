import { parseRestaurantInput } from '@kerasma/shared';
import fc from 'fast-check';
import { EMPTY_FORM_VALUES, toFormValues, type RestaurantFormValues } from './formValues';
import { parseFormValues } from './parseFormValues';

const POINT = { lat: 35.5161, lng: 24.0181 };

function parseDraft(values: Partial<RestaurantFormValues>) {
  return parseFormValues({ ...EMPTY_FORM_VALUES, name: 'Kyra Maria', ...values }, 'draft');
}

function buildMenu(price: string) {
  return [{ name: '', nameGreek: '', dishes: [{ name: 'Dakos', nameGreek: '', price }] }];
}

it.each([
  [{ coordinates: '35.5161, 24.0181' }, POINT],
  [{ coordinates: '35,5161, 24,0181' }, POINT],
  [{ coordinates: '(35.5161 24.0181)' }, POINT],
  [{ coordinates: 'https://maps.example/place/@35.5161,24.0181,17z' }, POINT],
  [{ phone: '28210 12345' }, { phone: '+302821012345' }],
  [{ phone: '+30 2821 012345' }, { phone: '+302821012345' }],
  [{ menu: buildMenu('€12.50') }, { menu: [{ priceEur: 12.5 }] }],
  [
    { hours: [{ weekday: 1, opens: '9:00', closes: '24:00' }] },
    { hours: [{ opens: '09:00', closes: '00:00' }] },
  ],
  [
    { hours: [{ weekday: 1, opens: '9.00', closes: '0900' }] },
    { hours: [{ opens: '09:00', closes: '09:00' }] },
  ],
])('reads %j', (values, expectedContent) => {
  expect(parseDraft(values)).toMatchObject({ ok: true, value: expectedContent });
});

it('reports the error of a dish under its path in the form, past blank dishes', () => {
  const dishes = [
    { name: '', nameGreek: '', price: '' },
    { name: '', nameGreek: 'Ντάκος', price: '' },
  ];

  const result = parseDraft({ menu: [...buildMenu('5'), { name: 'Mains', nameGreek: '', dishes }] });

  expect(result).toEqual({ ok: false, fieldErrors: { 'menu.1.dishes.1.name': 'required' } });
});

it('returns stored content unchanged when nothing was edited', () => {
  const menuItem = fc.record(
    {
      section: fc.constantFrom('', 'Starters', 'Mains'),
      sectionGreek: fc.constantFrom('Ορεκτικά', 'Κυρίως'),
      name: fc.constantFrom('Dakos', 'Lamb'),
      priceEur: fc.nat(999_999).map(cents => cents / 100),
    },
    { requiredKeys: ['section', 'name'] },
  );
  const input = fc.record({
    name: fc.constant('Kyra Maria'),
    lat: fc.double({ min: 34.8, max: 35.7, noNaN: true }),
    lng: fc.double({ min: 23.4, max: 26.4, noNaN: true }),
    phone: fc.constantFrom('', '+302821012345', '+447911123456'),
    menu: fc.array(menuItem),
  });

  fc.assert(
    fc.property(input, restaurantInput => {
      const stored = parseRestaurantInput(restaurantInput);
      expect(stored.ok && parseFormValues(toFormValues(stored.value), 'draft')).toEqual(stored);
    }),
    { seed: 1 },
  );
});
