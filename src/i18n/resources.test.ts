import { createI18n } from './createI18n';
import { formatDate } from './formatters';
import { resources } from './resources';

/** One "key.path: {{variable}}" entry for each interpolation variable in `translations`. */
function listVariables(translations: object | string, keyPath = ''): string[] {
  if (typeof translations === 'string') {
    return (translations.match(/{{.*?}}/g) ?? []).map((variable) => `${keyPath}: ${variable}`);
  }
  return Object.entries(translations)
    .flatMap(([key, value]) => listVariables(value, `${keyPath}.${key}`))
    .sort();
}

test.each(['de', 'fr', 'es'] as const)(
  'every %s string has the same interpolation variables as in English',
  (language) => {
    expect(listVariables(resources[language])).toEqual(listVariables(resources.en));
  },
);

test.each([
  ['fr', '1000000 cartes'],
  ['es', '1000000 cartas'],
])('the plural category "many" in %s uses the "other" form', (language, expectedText) => {
  expect(createI18n([language]).t('album.count', { count: 1_000_000 })).toBe(expectedText);
});

test.each([
  ['de', 5, '5. März 2027'],
  ['fr', 1, '1er mars 2027'],
  ['fr', 5, '5 mars 2027'],
  ['es', 5, '5 de marzo de 2027'],
])('the long date pattern in %s formats day %i as "%s"', (language, day, expectedText) => {
  const isoDate = new Date(2027, 2, day).toISOString();
  expect(formatDate(createI18n([language]), isoDate, 'long')).toBe(expectedText);
});

test('createI18n uses the first supported language tag', () => {
  expect(createI18n(['ja-JP', 'fr-CA', 'de-DE']).t('home.settings')).toBe('Réglages');
});

test('createI18n falls back to English when no language tag is supported', () => {
  expect(createI18n(['ja-JP', 'pt-BR']).language).toBe('en');
});
