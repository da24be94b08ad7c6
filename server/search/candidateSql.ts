import { KM_PER_DEGREE } from '../geometry';
import { DISTANCE_SCALE_KM, DISTANCE_WEIGHT, IMPORTANCE_WEIGHT } from './rankCandidates';
import { PROMINENT_TERM } from './terms';

/** The statement's parameters in order. One tsquery per text condition follows them. */
export const PARAMETER_NAMES = [
  'lat',
  'lon',
  'houseNumbers',
  'areas',
  'namePair',
  'exactName',
  'category',
] as const;

const NEARBY_SCAN_LIMIT = 200;
const NEARBY_RESULT_LIMIT = 30;

function getPlaceholder(name: (typeof PARAMETER_NAMES)[number]): string {
  return `$${PARAMETER_NAMES.indexOf(name) + 1}`;
}

const [LAT, LON] = [getPlaceholder('lat'), getPlaceholder('lon')];
const ALL_AREAS = `(${getPlaceholder('areas')}::tsquery[])`;
// Each area costs one index scan, so a selective scan uses only some of CELL_SIZES_DEGREES.
const MEDIUM_AREAS = `${ALL_AREAS}[2:3]`;
const CITY_AREA = `${ALL_AREAS}[3:3]`;
const REGION_AREA = `${ALL_AREAS}[4:4]`;
const DISTANCE_COST = `coalesce(${DISTANCE_WEIGHT} * ln(1 + ${KM_PER_DEGREE / DISTANCE_SCALE_KM} *
  sqrt((lat - ${LAT}::float8) ^ 2 + ((lon - ${LON}::float8) * cosd(${LAT})) ^ 2)), 0)`;
const PRIOR_COST = `${DISTANCE_COST} - ${IMPORTANCE_WEIGHT} * importance`;

/** GIN skips ahead between separate conditions, but not between the operands of one tsquery. */
function scanPlaces(tsqueries: string[], limit: number): string {
  const conditions = tsqueries.map((tsquery) => `terms @@ ${tsquery}::tsquery`);
  return `(SELECT id, lat, lon, importance FROM places WHERE ${conditions.join(' AND ')} LIMIT ${limit})`;
}

/** Scans the areas in order and then the whole map, and stops as soon as it has `limit` rows. */
function scanOutwards(tsqueries: string[], limit: number, areas = ALL_AREAS): string {
  return `(
    SELECT scanned.* FROM unnest(${areas}) AS area, LATERAL ${scanPlaces([...tsqueries, 'area'], limit)} AS scanned
    UNION ALL ${scanPlaces(tsqueries, limit)}
    LIMIT ${limit})`;
}

function selectBestIds(scan: string, cost: string, limit: number, condition = 'true'): string {
  return `(
    SELECT id FROM ${scan} AS matches WHERE ${condition}
    GROUP BY id, lat, lon, importance ORDER BY ${cost}, id LIMIT ${limit})`;
}

/** Every scan has a row limit, so the work is bounded however common the text is. */
export function buildCandidateSql(textConditionCount: number): string {
  const text = Array.from(
    { length: textConditionCount },
    (_, index) => `$${PARAMETER_NAMES.length + index + 1}`,
  );

  const isNearbyIncomplete = `(
    SELECT count(*) = ${NEARBY_SCAN_LIMIT} OR count(DISTINCT id) > ${NEARBY_RESULT_LIMIT} FROM nearby)`;
  const idSets = [
    selectBestIds('nearby', PRIOR_COST, NEARBY_RESULT_LIMIT),
    selectBestIds(
      scanOutwards([...text, `'${PROMINENT_TERM}'`], 60, REGION_AREA),
      PRIOR_COST,
      10,
      isNearbyIncomplete,
    ),
    selectBestIds(
      scanOutwards([...text, getPlaceholder('namePair')], 100, CITY_AREA),
      PRIOR_COST,
      15,
      isNearbyIncomplete,
    ),
    selectBestIds(scanPlaces([getPlaceholder('exactName')], 60), PRIOR_COST, 10),
    selectBestIds(scanOutwards([getPlaceholder('category')], 600), DISTANCE_COST, 30),
  ];
  return `
    WITH nearby AS ${scanOutwards(text, NEARBY_SCAN_LIMIT, text.length > 1 ? MEDIUM_AREAS : ALL_AREAS)}
    SELECT id, kind, importance, name, street, district, town, lat, lon, keywords, (
      SELECT json_agg(addresses) FROM addresses
      WHERE kind = 'street' AND "streetId" = id AND key = ANY (${getPlaceholder('houseNumbers')})
    ) AS addresses
    FROM places WHERE id = ANY (ARRAY(${idSets.join(' UNION ')}))`;
}
