import { keyValueStorage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

const MANY_ENTRIES = Object.fromEntries(
  Array.from({ length: 1201 }, (_, index) => [`key${index}`, `${index}`]),
);

beforeEach(async () => keyValueStorage.removeMany(await keyValueStorage.getAllKeys()));

it('reads a stored value', async () => {
  await keyValueStorage.setItem('language', 'el');

  expect(await keyValueStorage.getItem('language')).toBe('el');
});

it('reads null for a removed key', async () => {
  await keyValueStorage.setItem('language', 'el');

  await keyValueStorage.removeItem('language');

  expect(await keyValueStorage.getItem('language')).toBeNull();
});

it('reads more keys than fit in one query', async () => {
  await keyValueStorage.setMany(MANY_ENTRIES);

  expect(await keyValueStorage.getMany(Object.keys(MANY_ENTRIES))).toEqual(MANY_ENTRIES);
});

it('removes more keys than fit in one query', async () => {
  await keyValueStorage.setMany({ ...MANY_ENTRIES, deviceId: '1' });

  await keyValueStorage.removeMany(Object.keys(MANY_ENTRIES));

  expect(await keyValueStorage.getAllKeys()).toEqual(['deviceId']);
});
