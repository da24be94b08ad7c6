import type { Coordinates } from '@child-travel-time/contract/coordinates';
import type { Pool } from 'pg';
import { buildCandidateSql, PARAMETER_NAMES } from './candidateSql';
import { findCategoryOnlyToken, type Query } from './parseQuery';
import type { Candidate } from './place';
import {
  CELL_SIZES_DEGREES,
  getCategoryTerm,
  getExactNameTerm,
  getSurroundingCellTerms,
} from './terms';
import { buildNamePairQuery, buildTextQueries, matchAnyTerm } from './textQuery';

/**
 * Retrieves nearby matches, exact-name matches from anywhere, and the nearest places of a category.
 * When there are too many nearby matches to return, it adds the prominent ones and those with two
 * of the words in their name. A match accounts for every word in `wordIndexes`.
 */
export async function findCandidates(
  pool: Pool,
  query: Query,
  wordIndexes: number[],
  focus: Coordinates | undefined,
): Promise<Candidate[]> {
  const textQueries = buildTextQueries(query, wordIndexes);
  const category = findCategoryOnlyToken(query)?.phrase.category;
  // An undefined tsquery becomes NULL, which matches nothing.
  const parameters = {
    lat: focus?.lat,
    lon: focus?.lon,
    houseNumbers: query.tokens
      .filter((token) => token.type === 'houseNumber')
      .map(({ key }) => key),
    areas: focus
      ? CELL_SIZES_DEGREES.map((size) => matchAnyTerm(getSurroundingCellTerms(focus, size)))
      : [],
    namePair: buildNamePairQuery(query, wordIndexes),
    exactName: matchAnyTerm([getExactNameTerm(query.words)]),
    category: category && matchAnyTerm([getCategoryTerm(category)]),
  };
  const { rows } = await pool.query<Candidate>({
    name: `find-candidates-${textQueries.length}`,
    text: buildCandidateSql(textQueries.length),
    values: [...PARAMETER_NAMES.map((name) => parameters[name]), ...textQueries],
  });
  return rows;
}
