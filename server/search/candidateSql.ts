import type { Coordinates } from '@child-travel-time/contract/coordinates';
import type { QueryConfig } from 'pg';
import { KM_PER_DEGREE } from '../geometry';
import { DISTANCE_SCALE_KM, DISTANCE_WEIGHT, IMPORTANCE_WEIGHT } from './rankCandidates';
import { PROMINENT_TERM } from './terms';

/** What to retrieve. Every string but a house number key is a tsquery. */
export interface CandidateCriteria {
  focus: Coordinates | undefined;
  /** One per size in CELL_SIZES_DEGREES, or none without a focus. */
  areas: string[];
  textQueries: string[];
  exactName: string;
  namePair: string | undefined;
  category: string | undefined;
  houseNumberKeys: string[];
}

/** For each source of candidates, how many rows are scanned and how many of them are returned. */
const ROW_LIMITS = {
  nearby: { scanned: 200, returned: 30 },
  prominent: { scanned: 60, returned: 10 },
  namePair: { scanned: 100, returned: 15 },
  exactName: { scanned: 60, returned: 10 },
  category: { scanned: 600, returned: 30 },
};

// Every statement starts with the same three parameters.
const [LAT, LON, AREAS] = ['$1', '$2', '$3'];
const ALL_AREAS = `(${AREAS}::tsquery[])`;
// Each area costs one index scan, so a selective scan uses only some of CELL_SIZES_DEGREES.
const MEDIUM_AREAS = `${ALL_AREAS}[2:3]`;
const CITY_AREA = `${ALL_AREAS}[3:3]`;
const REGION_AREA = `${ALL_AREAS}[4:4]`;
const DISTANCE_COST = `coalesce(${DISTANCE_WEIGHT} * ln(1 + ${KM_PER_DEGREE / DISTANCE_SCALE_KM} *
  sqrt((lat - ${LAT}::float8) ^ 2 + ((lon - ${LON}::float8) * cosd(${LAT})) ^ 2)), 0)`;
const PRIOR_COST = `${DISTANCE_COST} - ${IMPORTANCE_WEIGHT} * importance`;
const IS_NEARBY_FULL = `(SELECT count(*) = ${ROW_LIMITS.nearby.returned} FROM nearby)`;

/** GIN skips ahead between separate conditions, but not between the operands of one tsquery. */
function scanPlaces(tsqueries: string[], limit: number): string {
  const conditions = tsqueries.map((tsquery) => `terms @@ ${tsquery}::tsquery`);
  return `(SELECT id, lat, lon, importance FROM places WHERE ${conditions.join(' AND ')} LIMIT ${limit})`;
}

/** Scans the areas in order and then the whole map, and stops as soon as it has `limit` rows. */
function scanOutwards(tsqueries: string[], limit: number, areas: string): string {
  return `(
    SELECT scanned.* FROM unnest(${areas}) AS area, LATERAL ${scanPlaces([...tsqueries, 'area'], limit)} AS scanned
    UNION ALL ${scanPlaces(tsqueries, limit)}
    LIMIT ${limit})`;
}

function selectBestIds(
  source: keyof typeof ROW_LIMITS,
  tsqueries: string[],
  { areas = '', cost = PRIOR_COST, condition = 'true' } = {},
): string {
  const { scanned, returned } = ROW_LIMITS[source];
  const scan = areas ? scanOutwards(tsqueries, scanned, areas) : scanPlaces(tsqueries, scanned);
  return `(
    SELECT id FROM ${scan} AS matches WHERE ${condition}
    GROUP BY id, lat, lon, importance ORDER BY ${cost}, id LIMIT ${returned})`;
}

/**
 * Every scan has a row limit, so the work is bounded however common the text is. PostgreSQL
 * initializes even a scan that it never runs, so the statement omits those without a criterion.
 */
export function buildCandidateStatement(criteria: CandidateCriteria): QueryConfig {
  const { focus, areas, textQueries, exactName, namePair, category, houseNumberKeys } = criteria;
  const values: unknown[] = [focus?.lat, focus?.lon, areas];
  const bindValue = (value: unknown): string => `$${values.push(value)}`;

  const textConditions = textQueries.map(bindValue);
  const nearbyIds = selectBestIds('nearby', textConditions, {
    areas: textConditions.length > 1 ? MEDIUM_AREAS : ALL_AREAS,
  });
  const idSets = [
    'SELECT id FROM nearby',
    selectBestIds('exactName', [bindValue(exactName)]),
    selectBestIds('prominent', [...textConditions, `'${PROMINENT_TERM}'`], {
      areas: REGION_AREA,
      condition: IS_NEARBY_FULL,
    }),
  ];
  if (namePair) {
    idSets.push(
      selectBestIds('namePair', [...textConditions, bindValue(namePair)], {
        areas: CITY_AREA,
        condition: IS_NEARBY_FULL,
      }),
    );
  }
  if (category) {
    idSets.push(
      selectBestIds('category', [bindValue(category)], { areas: ALL_AREAS, cost: DISTANCE_COST }),
    );
  }
  const hasHouseNumber = houseNumberKeys.length > 0;
  const addresses = hasHouseNumber
    ? `(SELECT json_agg(addresses) FROM addresses
        WHERE kind = 'street' AND "streetId" = id AND key = ANY (${bindValue(houseNumberKeys)}))`
    : 'NULL';

  return {
    // Each variant of the SQL is a prepared statement of its own.
    name: [
      'find-candidates',
      textConditions.length,
      Boolean(namePair),
      Boolean(category),
      hasHouseNumber,
    ].join('-'),
    text: `
      WITH nearby AS ${nearbyIds}
      SELECT id, kind, importance, name, street, district, town, lat, lon, keywords, ${addresses} AS addresses
      FROM places WHERE id = ANY (ARRAY(${idSets.join(' UNION ALL ')}))`,
    values,
  };
}
