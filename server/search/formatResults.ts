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
  const maxDistanceKm = first.candidate.name
    ? NAMED_DUPLICATE_DISTANCE_KM
    : UNNAMED_DUPLICATE_DISTANCE_KM;
  return firstName === secondName && getDistanceKm(first.position, second.position) < maxDistanceKm;
}

/** The labels that `result` can have, shortest first. */
function listLabels({ title, candidate: { street, district, town } }: Result): string[] {
  return [
    [title, street, town],
    [title, street, district, town],
  ].map((parts) => removeDuplicates(parts.filter((part) => part !== null)).join(', '));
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

/** Moves a settlement that was typed exactly up to the last listed rank, if it is below it. */
function promoteExactSettlement(results: Result[], size: number): Result[] {
  const index = results.findIndex(
    ({ candidate, match }) => candidate.kind === 'settlement' && match.isExact,
  );
  const settlement = results[index];
  return settlement && index >= size && size > 1
    ? results.toSpliced(size - 1, 0, settlement)
    : results;
}

/** Merges duplicates and gives each result a label of its own. */
export function formatResults(rankedCandidates: RankedCandidate[], size: number): Feature[] {
  const labels = new Map<Result, string>();
  for (const result of rankedCandidates.map(createResult)) {
    const usedLabels = [...labels.values()];
    const label = listLabels(result).find((candidate) => !usedLabels.includes(candidate));
    if (label !== undefined && ![...labels.keys()].some((other) => isDuplicate(other, result))) {
      labels.set(result, label);
    }
  }
  return promoteExactSettlement([...labels.keys()], size)
    .slice(0, size)
    .map((result) => createFeature(result, labels.get(result) ?? result.title));
}
