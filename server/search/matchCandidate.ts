import { findMinimum } from '../collections';
import { matchToken, type TokenMatch } from './matchToken';
import type { Query } from './parseQuery';
import type { Candidate } from './place';

const COSTS = {
  unmatchedWord: 1,
  unmatchedConnectingWord: 0.1,
  /** For a name of which nothing was typed; proportionally less for part of a name. */
  untypedName: 0.5,
  alternativeName: 0.05,
};

// A token of more words is preferred even when it is unfinished or a category.
const LONGER_TOKEN_BONUS = 0.35;

export interface TextMatch {
  cost: number;
  tokenMatches: TokenMatch[];
  unmatchedWordCount: number;
  /** The query contains one of the candidate's names in full, and no unfinished word. */
  isExact: boolean;
}

/** Assigns the query's words from left to right, preferring cheap and long tokens. */
function matchTokens(query: Query, candidate: Candidate, name: string): TokenMatch[] {
  const context = { candidate, nameWords: name.split(' '), queryWordCount: query.words.length };
  const tokenMatches: TokenMatch[] = [];
  for (let index = 0; index < query.words.length;) {
    const alternatives = query.tokens
      .filter(({ start }) => start === index)
      .map((token) => matchToken(token, context))
      .filter((match) => match !== undefined);
    const best = findMinimum(
      alternatives,
      ({ cost, token }) => cost - (token.end - token.start) * LONGER_TOKEN_BONUS,
    );
    if (best) {
      tokenMatches.push(best);
    }
    if (best?.nameWords) {
      context.nameWords.fill('', best.nameWords.start, best.nameWords.end);
    }
    index = best?.token.end ?? index + 1;
  }
  return tokenMatches;
}

function matchName(
  query: Query,
  candidate: Candidate,
  name: string,
  isPrimary: boolean,
): TextMatch | undefined {
  const tokenMatches = matchTokens(query, candidate, name);
  if (!tokenMatches.some(({ nameWords, token }) => nameWords || token.type === 'category')) {
    return undefined;
  }
  const unmatchedIndexes = [...query.words.keys()].filter(
    (index) => !tokenMatches.some(({ token }) => index >= token.start && index < token.end),
  );
  const unmatchedWordCount = unmatchedIndexes.filter((index) =>
    query.requiredIndexes.includes(index),
  ).length;
  const typedLength = tokenMatches.reduce(
    (sum, match) => sum + (match.nameWords?.characterCount ?? 0),
    0,
  );
  const typedFraction = typedLength / Math.max(1, name.replaceAll(' ', '').length);
  const cost =
    tokenMatches.reduce((sum, match) => sum + match.cost, 0) +
    COSTS.unmatchedWord * unmatchedWordCount +
    COSTS.unmatchedConnectingWord * (unmatchedIndexes.length - unmatchedWordCount) +
    COSTS.untypedName * (1 - typedFraction) +
    (isPrimary ? 0 : COSTS.alternativeName);
  const isExact =
    typedFraction === 1 &&
    unmatchedWordCount === 0 &&
    !tokenMatches.some(({ isPrefix }) => isPrefix);
  return { cost, tokenMatches, unmatchedWordCount, isExact };
}

/** How well the best of the candidate's names, with its location and categories, fits `query`. */
export function matchCandidate(query: Query, candidate: Candidate): TextMatch | undefined {
  const { names } = candidate.keywords;
  const matches = (names.length > 0 ? names : [''])
    .map((name, index) => matchName(query, candidate, name, index === 0))
    .filter((match) => match !== undefined);
  return findMinimum(matches, ({ cost }) => cost);
}
