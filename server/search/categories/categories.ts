import { removeDuplicates } from '../../collections';
import { getNameKey } from '../normalize';
import { LANGUAGES } from './categoryDefinition';
import { DESTINATION_CATEGORIES } from './destinationCategories';
import { STOP_CATEGORIES } from './stopCategories';

const PLURAL_ENDINGS = ['s', 'es', 'e', 'n', 'en'];
const MIN_STEM_LENGTH = 4;

export interface CategoryPhrase {
  category: string;
  /** The category's name in the language of the phrase. */
  label: string;
  key: string;
}

const definitions = Object.entries({ ...DESTINATION_CATEGORIES, ...STOP_CATEGORIES });

const tagRules = definitions.flatMap(([category, { tags }]) =>
  tags.map((rule) => ({ category, conditions: [...new URLSearchParams(rule)] })),
);

const phrases: CategoryPhrase[] = LANGUAGES.flatMap((language) =>
  definitions.flatMap(([category, { [language]: names }]) =>
    names.map((name) => ({ category, label: names[0], key: getNameKey(name) })),
  ),
);

// Singular forms come last and English last of all, so that they win where keys collide.
const phrasesByKey = new Map([
  ...phrases
    .filter(({ key }) => key.length >= MIN_STEM_LENGTH)
    .flatMap((phrase) => PLURAL_ENDINGS.map((ending) => [phrase.key + ending, phrase] as const)),
  ...phrases.toReversed().map((phrase) => [phrase.key, phrase] as const),
]);

export function getCategories(tags: Record<string, string>): string[] {
  const matchingRules = tagRules.filter(({ conditions }) =>
    conditions.every(([key, value]) => tags[key] === value),
  );
  return removeDuplicates(matchingRules.map(({ category }) => category));
}

export function isDestinationCategory(category: string): boolean {
  return category in DESTINATION_CATEGORIES;
}

export function findCategoryPhrase(key: string): CategoryPhrase | undefined {
  return phrasesByKey.get(key);
}

export function findCategoryPhrasesByPrefix(prefix: string): CategoryPhrase[] {
  return prefix.length < MIN_STEM_LENGTH ? [] : phrases.filter(({ key }) => key.startsWith(prefix));
}
