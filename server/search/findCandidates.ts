import type { Coordinates } from '@child-travel-time/contract/coordinates';
import type { Pool } from 'pg';
import { KM_PER_DEGREE } from '../geometry';
import { findCategoryOnlyToken, type Query } from './parseQuery';
import type { Candidate } from './place';
import { DISTANCE_SCALE_KM, DISTANCE_WEIGHT, IMPORTANCE_WEIGHT } from './rankCandidates';
import {
  CELL_SIZES_DEGREES,
  getCategoryTerm,
  getExactNameTerm,
  getSurroundingCellTerms,
  PROMINENT_TERM,
} from './terms';
import { buildTextQuery, matchAll, matchAnyTerm } from './textQuery';

const DISTANCE_COST = `coalesce(${DISTANCE_WEIGHT} * ln(1 + ${KM_PER_DEGREE / DISTANCE_SCALE_KM} *
  sqrt((lat - $1::float8) ^ 2 + ((lon - $2::float8) * cosd($1)) ^ 2)), 0)`;
const PRIOR_COST = `${DISTANCE_COST} - ${IMPORTANCE_WEIGHT} * importance`;

/**
 * Evaluates the tsqueries in `parameter` in order, only until `scanLimit` rows are read, and keeps
 * the best `keepLimit`. The work is therefore bounded however common the text is.
 */
function selectBestIds(
  parameter: string,
  scanLimit: number,
  cost: string,
  keepLimit: number,
): string {
  return `(
    SELECT id FROM (
      SELECT scanned.* FROM unnest(${parameter}::tsquery[]) AS query, LATERAL (
        SELECT id, lat, lon, importance FROM places WHERE terms @@ query LIMIT ${scanLimit}
      ) AS scanned LIMIT ${scanLimit}
    ) AS matches
    GROUP BY id, lat, lon, importance ORDER BY ${cost}, id LIMIT ${keepLimit})`;
}

const FIND_CANDIDATES_SQL = `
  SELECT id, kind, importance, name, street, district, town, lat, lon, keywords, (
    SELECT json_agg(addresses) FROM addresses
    WHERE kind = 'street' AND "streetId" = id AND key = ANY ($3)
  ) AS addresses
  FROM places WHERE id = ANY (ARRAY(
    ${selectBestIds('$4', 200, PRIOR_COST, 40)} UNION
    ${selectBestIds('$5', 60, PRIOR_COST, 10)} UNION
    ${selectBestIds('$6', 60, PRIOR_COST, 10)} UNION
    ${selectBestIds('$7', 400, DISTANCE_COST, 30)}
  ))`;

/** `expression` restricted to ever larger areas around `focus`, and lastly unrestricted. */
function widen(expression: string, focus: Coordinates | undefined, cellSizes: number[]): string[] {
  const areas = focus
    ? cellSizes.map((size) => matchAnyTerm(getSurroundingCellTerms(focus, size)))
    : [];
  return [...areas.map((area) => matchAll([expression, area])), expression];
}

/**
 * Retrieves nearby matches, prominent and exact-name matches from anywhere, and the nearest places
 * of a category. A match accounts for all the words of at least one of `wordIndexSets`.
 */
export async function findCandidates(
  pool: Pool,
  query: Query,
  wordIndexSets: number[][],
  focus: Coordinates | undefined,
): Promise<Candidate[]> {
  const text = `(${wordIndexSets.map((indexes) => buildTextQuery(query, indexes)).join('|')})`;
  const category = findCategoryOnlyToken(query)?.phrase.category;
  const largestCellSize = CELL_SIZES_DEGREES.slice(-1);
  const { rows } = await pool.query<Candidate>({
    name: 'find-candidates',
    text: FIND_CANDIDATES_SQL,
    values: [
      focus?.lat,
      focus?.lon,
      query.tokens.filter((token) => token.type === 'houseNumber').map(({ key }) => key),
      widen(text, focus, CELL_SIZES_DEGREES),
      widen(matchAll([text, matchAnyTerm([PROMINENT_TERM])]), focus, largestCellSize),
      widen(matchAnyTerm([getExactNameTerm(query.words)]), undefined, []),
      category ? widen(matchAnyTerm([getCategoryTerm(category)]), focus, CELL_SIZES_DEGREES) : [],
    ],
  });
  return rows;
}
