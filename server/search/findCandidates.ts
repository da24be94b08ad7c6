import type { Coordinates } from '@child-travel-time/contract/coordinates';
import type { Pool } from 'pg';
import { buildCandidateStatement } from './candidateSql';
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
  const category = findCategoryOnlyToken(query)?.phrase.category;
  const statement = buildCandidateStatement({
    focus,
    areas: focus
      ? CELL_SIZES_DEGREES.map((size) => matchAnyTerm(getSurroundingCellTerms(focus, size)))
      : [],
    textQueries: buildTextQueries(query, wordIndexes),
    exactName: matchAnyTerm([getExactNameTerm(query.words)]),
    namePair: buildNamePairQuery(query, wordIndexes),
    category: category && matchAnyTerm([getCategoryTerm(category)]),
    houseNumberKeys: query.tokens
      .filter((token) => token.type === 'houseNumber')
      .map(({ key }) => key),
  });
  const { rows } = await pool.query<Candidate>(statement);
  return rows;
}
