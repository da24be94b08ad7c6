import type { Coordinates } from '@child-travel-time/contract/coordinates';
import type { SearchResponse } from '@child-travel-time/contract/search';
import { removeDuplicates } from '../collections';
import { getDistanceKm } from '../geometry';
import type { RankedCandidate } from './rankCandidates';

// A venue is often mapped as both a point and an area, and a bus stop once per direction.
const NAMED_DUPLICATE_DISTANCE_KM = 0.3;
const UNNAMED_DUPLICATE_DISTANCE_KM = 0.05;

type Feature = SearchResponse['features'][number];

interface Result extends RankedCandidate {
  title: string;
  position: Coordinates;
}

function createResult(ranked: RankedCandidate): Result {
  const { candidate, match } = ranked;
  const addressMatch = match.tokenMatches.find(({ address }) => address);
  if (addressMatch?.address) {
    const { address, token } = addressMatch;
    // Countries differ on where the number goes, so it stays where the user typed it.
    const isNumberFirst = !match.tokenMatches.some(
      (other) => other.nameWords && other.token.start < token.start,
    );
    const parts = isNumberFirst
      ? [address.houseNumber, candidate.name]
      : [candidate.name, address.houseNumber];
    return { ...ranked, title: parts.join(' '), position: address };
  }
  const category = match.tokenMatches
    .map(({ token }) => token)
    .find((token) => token.type === 'category');
  return { ...ranked, title: candidate.name ?? category?.phrase.label ?? '', position: candidate };
}

function isDuplicate(first: Result, second: Result): boolean {
  const [firstName] = first.candidate.keywords.names;
  const [secondName] = second.candidate.keywords.names;
  if (firstName === undefined || secondName === undefined) {
    return getDistanceKm(first.position, second.position) < UNNAMED_DUPLICATE_DISTANCE_KM;
  }
  return (
    firstName === secondName &&
    getDistanceKm(first.position, second.position) < NAMED_DUPLICATE_DISTANCE_KM
  );
}

/** The first unused label: the plain one, one with the district, then one with a number. */
function findUnusedLabel({ title, candidate }: Result, usedLabels: string[]): string | undefined {
  const { street, district, town, keywords } = candidate;
  // Two playgrounds on one street are both useful; two stretches of one street are not.
  const numberedTitles =
    keywords.categories.length > 0 ? usedLabels.map((_, index) => `${title} (${index + 2})`) : [];
  return [
    [title, street, town],
    [title, street, district, town],
    ...numberedTitles.map((numberedTitle) => [numberedTitle, street, town]),
  ]
    .map((parts) => removeDuplicates(parts.filter((part) => part !== null)).join(', '))
    .find((label) => !usedLabels.includes(label));
}

function createFeature({ title, position, candidate }: Result, label: string): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [position.lon, position.lat] },
    properties: {
      label,
      name: title,
      locality: (candidate.kind === 'settlement' ? title : candidate.town) ?? undefined,
    },
  };
}

/** Merges duplicates and gives each of up to `size` results a label of its own. */
export function formatResults(rankedCandidates: RankedCandidate[], size: number): Feature[] {
  const results: Result[] = [];
  const features: Feature[] = [];
  const exactSettlementIndex = rankedCandidates.findIndex(
    ({ candidate, match }) => candidate.kind === 'settlement' && match.isExact,
  );
  for (const [index, ranked] of rankedCandidates.entries()) {
    // However far away it is, a town that was typed exactly gets at least the last rank.
    const isLastRankReserved = size > 1 && index < exactSettlementIndex;
    if (features.length >= (isLastRankReserved ? size - 1 : size)) {
      continue;
    }
    const result = createResult(ranked);
    const label = findUnusedLabel(
      result,
      features.map(({ properties }) => properties.label),
    );
    if (label !== undefined && !results.some((other) => isDuplicate(other, result))) {
      results.push(result);
      features.push(createFeature(result, label));
    }
  }
  return features;
}
