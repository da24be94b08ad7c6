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
import { buildNamePairQuery, buildTextQuery, matchAll, matchAny, matchAnyTerm } from './textQuery';

const DISTANCE_COST = `coalesce(${DISTANCE_WEIGHT} * ln(1 + ${KM_PER_DEGREE / DISTANCE_SCALE_KM} *
  sqrt((lat - $1::float8) ^ 2 + ((lon - $2::float8) * cosd($1)) ^ 2)), 0)`;
const PRIOR_COST = `${DISTANCE_COST} - ${IMPORTANCE_WEIGHT} * importance`;

const NEARBY_SCAN_LIMIT = 200;
const NEARBY_RESULT_LIMIT = 40;

/** Evaluates the tsqueries in `parameter` in order, and stops as soon as it has `limit` rows. */
function scanPlaces(parameter: string, limit: number): string {
  return `(
    SELECT scanned.* FROM unnest(${parameter}::tsquery[]) AS query, LATERAL (
      SELECT id, lat, lon, importance FROM places WHERE terms @@ query LIMIT ${limit}
    ) AS scanned LIMIT ${limit})`;
}

function selectBestIds(source: string, cost: string, limit: number): string {
  return `(SELECT id FROM ${source} GROUP BY id, lat, lon, importance ORDER BY ${cost}, id LIMIT ${limit})`;
}

// Every scan has a row limit, so the work is bounded however common the text is.
const FIND_CANDIDATES_SQL = `
  WITH
    nearby AS ${scanPlaces('$4', NEARBY_SCAN_LIMIT)},
    overflow AS (
      SELECT count(*) = ${NEARBY_SCAN_LIMIT} OR count(DISTINCT id) > ${NEARBY_RESULT_LIMIT}
      FROM nearby
    ),
    prominent AS (SELECT * FROM ${scanPlaces('$5', 60)} AS scanned WHERE (TABLE overflow)),
    name_pair AS (SELECT * FROM ${scanPlaces('$6', 100)} AS scanned WHERE (TABLE overflow)),
    exact_name AS ${scanPlaces('$7', 60)},
    category AS ${scanPlaces('$8', 600)}
  SELECT id, kind, importance, name, street, district, town, lat, lon, keywords, (
    SELECT json_agg(addresses) FROM addresses
    WHERE kind = 'street' AND "streetId" = id AND key = ANY ($3)
  ) AS addresses
  FROM places WHERE id = ANY (ARRAY(
    ${selectBestIds('nearby', PRIOR_COST, NEARBY_RESULT_LIMIT)} UNION
    ${selectBestIds('name_pair', PRIOR_COST, 15)} UNION
    ${selectBestIds('prominent', PRIOR_COST, 10)} UNION
    ${selectBestIds('exact_name', PRIOR_COST, 10)} UNION
    ${selectBestIds('category', DISTANCE_COST, 30)}
  ))`;

/** `expression` restricted to ever larger areas around `focus`, and lastly unrestricted. */
function widen(expression: string, focus: Coordinates | undefined, cellSizes: number[]): string[] {
  const areas = focus
    ? cellSizes.map((size) => matchAnyTerm(getSurroundingCellTerms(focus, size)))
    : [];
  return [...areas.map((area) => matchAll([expression, area])), expression];
}

/**
 * Retrieves nearby matches, exact-name matches from anywhere, and the nearest places of a category.
 * When there are too many nearby matches to return, it adds the prominent ones and the best-named
 * ones. A match accounts for all the words of at least one of `wordIndexSets`.
 */
export async function findCandidates(
  pool: Pool,
  query: Query,
  wordIndexSets: number[][],
  focus: Coordinates | undefined,
): Promise<Candidate[]> {
  const text = matchAny(wordIndexSets.map((indexes) => buildTextQuery(query, indexes)));
  const namePair = buildNamePairQuery(query);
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
      namePair ? widen(matchAll([text, namePair]), focus, CELL_SIZES_DEGREES) : [],
      [matchAnyTerm([getExactNameTerm(query.words)])],
      category ? widen(matchAnyTerm([getCategoryTerm(category)]), focus, CELL_SIZES_DEGREES) : [],
    ],
  });
  return rows;
}
