import type { Coordinates } from '@child-travel-time/contract/coordinates';
import { getDistanceKm } from '../geometry';
import { matchCandidate, type TextMatch } from './matchCandidate';
import { CORRECTION_COST } from './matchToken';
import { findCategoryOnlyToken, type Query } from './parseQuery';
import type { Candidate } from './place';

export const IMPORTANCE_WEIGHT = 1;
export const DISTANCE_WEIGHT = 0.16;
export const DISTANCE_SCALE_KM = 2;

// A category that was typed correctly outranks every name; one with a typo competes with names.
const CATEGORY_RELEVANCE = { literal: IMPORTANCE_WEIGHT, corrected: 0.5 - CORRECTION_COST };

export interface RankedCandidate {
  candidate: Candidate;
  match: TextMatch;
  score: number;
}

function getDistanceCost(candidate: Candidate, focus: Coordinates | undefined): number {
  return focus
    ? DISTANCE_WEIGHT * Math.log1p(getDistanceKm(focus, candidate) / DISTANCE_SCALE_KM)
    : 0;
}

/** Scores candidates by text match, importance and distance, best first. */
export function rankCandidates(
  query: Query,
  candidates: Candidate[],
  focus: Coordinates | undefined,
): RankedCandidate[] {
  const categoryToken = focus && findCategoryOnlyToken(query);
  return candidates
    .flatMap((candidate) => {
      const match = matchCandidate(query, candidate);
      if (!match) {
        return [];
      }
      // A query for a category asks for the nearest members, whatever their names and importance.
      const relevance =
        categoryToken && candidate.keywords.categories.includes(categoryToken.phrase.category)
          ? CATEGORY_RELEVANCE[categoryToken.isCorrection ? 'corrected' : 'literal']
          : IMPORTANCE_WEIGHT * candidate.importance - match.cost;
      return [{ candidate, match, score: relevance - getDistanceCost(candidate, focus) }];
    })
    .sort(
      (first, second) => second.score - first.score || first.candidate.id - second.candidate.id,
    );
}
