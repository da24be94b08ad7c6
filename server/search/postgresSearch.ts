import type { Pool } from 'pg';
import { createBoundedQueue } from '../boundedQueue';
import type { SearchEngine, SearchRequest } from '../engineTypes';
import { POOL_SIZE } from '../mapDatabase';
import { findCorrections } from './corrections';
import { findCandidates } from './findCandidates';
import { formatResults } from './formatResults';
import { parseQuery, type Query } from './parseQuery';
import { rankCandidates, type RankedCandidate } from './rankCandidates';

const MIN_ACCEPTED_SCORE = -0.7;
const MAX_ACCEPTED_COST = 0.7;
const MIN_AMBIGUOUS_WORD_LENGTH = 5;
const MIN_LONG_QUERY_WORD_COUNT = 4;
const MAX_RELAXED_WORD_COUNT = 10;

/** The required words without any one or, in a long query, any two in a row ("United Kingdom"). */
function listRelaxedIndexSets({ requiredIndexes }: Query): number[][] {
  const { length } = requiredIndexes;
  if (length < 2 || length > MAX_RELAXED_WORD_COUNT) {
    return [];
  }
  const omittedCount = length >= MIN_LONG_QUERY_WORD_COUNT ? 2 : 1;
  return Array.from({ length: length - omittedCount + 1 }, (_, start) =>
    requiredIndexes.toSpliced(start, omittedCount),
  );
}

/** A mistyped word can match a poor or distant name by accident. Several words rarely do. */
function isTypoLikely({ words }: Query, bestLiteralMatch: RankedCandidate | undefined): boolean {
  if (!bestLiteralMatch || bestLiteralMatch.match.cost > MAX_ACCEPTED_COST) {
    return true;
  }
  const isOneLongWord = words.length === 1 && words.join('').length >= MIN_AMBIGUOUS_WORD_LENGTH;
  return (
    isOneLongWord && !bestLiteralMatch.match.isExact && bestLiteralMatch.score < MIN_ACCEPTED_SCORE
  );
}

/** Searches for the text as typed, then with typos corrected, then with a word left out. */
async function findMatches(pool: Pool, { text, focus }: SearchRequest): Promise<RankedCandidate[]> {
  async function findCompleteMatches(query: Query): Promise<RankedCandidate[]> {
    const candidates = await findCandidates(pool, query, query.requiredIndexes, focus);
    return rankCandidates(query, candidates, focus).filter(
      ({ match }) => match.unmatchedWordCount === 0,
    );
  }

  async function findPartialMatches(query: Query): Promise<RankedCandidate[]> {
    const candidates = [];
    for (const wordIndexes of listRelaxedIndexSets(query)) {
      candidates.push(...(await findCandidates(pool, query, wordIndexes, focus)));
    }
    return rankCandidates(query, candidates, focus);
  }

  const query = parseQuery(text);
  if (query.words.length === 0) {
    return [];
  }
  const literalMatches = await findCompleteMatches(query);
  if (!isTypoLikely(query, literalMatches[0])) {
    return literalMatches;
  }

  const corrections = await findCorrections(pool, query, literalMatches.length === 0);
  const correctedQuery = { ...query, tokens: [...query.tokens, ...corrections] };
  const correctedMatches = corrections.length > 0 ? await findCompleteMatches(correctedQuery) : [];
  const matches = [...literalMatches, ...correctedMatches];
  return matches.length > 0
    ? matches.sort((first, second) => second.score - first.score)
    : findPartialMatches(correctedQuery);
}

export function createPostgresSearch(pool: Pool): SearchEngine {
  const enqueue = createBoundedQueue(POOL_SIZE);
  return {
    async search(request) {
      const matches = await enqueue(() => findMatches(pool, request));
      return { type: 'FeatureCollection', features: formatResults(matches, request.size) };
    },
    async checkHealth() {
      await pool.query('SELECT FROM places WHERE id = 1');
    },
  };
}
