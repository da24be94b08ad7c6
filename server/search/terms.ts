import type { Coordinates } from '@child-travel-time/contract/coordinates';
import { removeDuplicates } from '../collections';
import { getSpellings } from './abbreviations';
import { joinWords } from './normalize';
import type { Place } from './place';

// One GIN index holds every term of a place: word prefixes, categories, grid cells and flags.
// A search is then an intersection of posting lists, with no prefix scan. The first character of
// a term gives its type.

const MAX_NAME_PREFIX_LENGTH = 20;
const MAX_CONTEXT_PREFIX_LENGTH = 12;
const MAX_EXACT_NAME_LENGTH = 60;
const MIN_PROMINENT_IMPORTANCE = 0.4;

export const CELL_SIZES_DEGREES = [0.02, 0.1, 0.5, 2.5];
export const STREET_TERM = '+street';
export const PROMINENT_TERM = '+prominent';

function truncate(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : [...text].slice(0, maxLength).join('');
}

function listPrefixes(text: string, maxLength: number): string[] {
  let prefix = '';
  return [...text].slice(0, maxLength).map((character) => (prefix += character));
}

export function getNameTerm(prefix: string): string {
  return `.${truncate(prefix, MAX_NAME_PREFIX_LENGTH)}`;
}

export function getContextTerm(prefix: string): string {
  return `,${truncate(prefix, MAX_CONTEXT_PREFIX_LENGTH)}`;
}

export function getExactNameTerm(words: string[]): string {
  return `=${truncate(joinWords(words), MAX_EXACT_NAME_LENGTH)}`;
}

export function getCategoryTerm(category: string): string {
  return `#${category}`;
}

function getCellTerm({ lat, lon }: Coordinates, cellSize: number): string {
  const column = Math.floor(((lon + 540) % 360) / cellSize);
  return `@${cellSize}/${Math.floor(lat / cellSize)}/${column}`;
}

/** The four cells around `point`, which reach at least half a cell in every direction. */
export function getSurroundingCellTerms({ lat, lon }: Coordinates, cellSize: number): string[] {
  const offsets = [-cellSize / 2, cellSize / 2];
  return offsets.flatMap((latOffset) =>
    offsets.map((lonOffset) =>
      getCellTerm({ lat: lat + latOffset, lon: lon + lonOffset }, cellSize),
    ),
  );
}

function listNameTerms(name: string): string[] {
  const words = name.split(' ');
  // Prefixes run across spaces, so "Rheinparkstadion" finds "Rheinpark Stadion".
  const spellings = words.flatMap((word, index) => [
    ...getSpellings(word),
    joinWords(words.slice(index)),
  ]);
  const prefixes = spellings.flatMap((spelling) => listPrefixes(spelling, MAX_NAME_PREFIX_LENGTH));
  return [getExactNameTerm(words), ...prefixes.map(getNameTerm)];
}

export function listPlaceTerms(place: Place): string[] {
  const { names, categories, locality, region } = place.keywords;
  const contextPrefixes = `${locality} ${region}`
    .split(' ')
    .flatMap(getSpellings)
    .flatMap((word) => listPrefixes(word, MAX_CONTEXT_PREFIX_LENGTH));
  return removeDuplicates([
    ...names.flatMap(listNameTerms),
    ...contextPrefixes.map(getContextTerm),
    ...categories.map(getCategoryTerm),
    ...CELL_SIZES_DEGREES.map((cellSize) => getCellTerm(place, cellSize)),
    ...(place.kind === 'street' ? [STREET_TERM] : []),
    ...(place.importance >= MIN_PROMINENT_IMPORTANCE ? [PROMINENT_TERM] : []),
  ]);
}
