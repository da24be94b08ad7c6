import { nativeModules } from '../../test/nativeModules';
import { readLocale } from './locale';

const { getCountry, getLocales } = nativeModules.RNLocalize;

test('lists the language tags in order of preference', () => {
  getLocales.mockReturnValueOnce([{ languageTag: 'de-CH' }, { languageTag: 'fr-CH' }]);
  expect(readLocale().languageTags).toEqual(['de-CH', 'fr-CH']);
});

test.each([
  ['GB', 'mi'],
  ['US', 'mi'],
  ['IE', 'km'],
  ['CA', 'km'],
])('gives the region %s the distance unit %s', (country, expected) => {
  getCountry.mockReturnValueOnce(country);
  expect(readLocale().distanceUnit).toBe(expected);
});
