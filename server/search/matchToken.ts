import { findMinimum } from '../collections';
import { getSpellings } from './abbreviations';
import { joinWords } from './normalize';
import type { Token } from './parseQuery';
import type { Address, Candidate } from './place';

// Costs are in the units of the final score, where 20 km of distance costs about 0.4.
const COSTS = {
  unfinishedLastWord: 0.15,
  unfinishedInnerWord: 0.3,
  category: 0.1,
  locality: 0.05,
  region: 0.5,
  unknownHouseNumber: 0.4,
};
export const CORRECTION_COST = 0.55;

export interface TokenMatch {
  token: Token;
  cost: number;
  isPrefix?: boolean;
  /** The matched words of the name, and how many of their characters the token covers. */
  nameWords?: { start: number; end: number; characterCount: number };
  address?: Address;
}

export interface MatchContext {
  candidate: Candidate;
  /** The words of one of the candidate's names. Those already matched are empty. */
  nameWords: string[];
  queryWordCount: number;
}

type TextToken = Token & { type: 'text' };

/** A quick first test: every spelling of a word starts with the same letter. */
function hasSameInitial(word: string, token: TextToken): boolean {
  return word[0] === token.text[0];
}

function getTextCost(
  token: Token & { isCorrection: boolean },
  isPrefix: boolean,
  context: MatchContext,
): number {
  const isLastWord = token.end === context.queryWordCount;
  const prefixCost = isLastWord ? COSTS.unfinishedLastWord : COSTS.unfinishedInnerWord;
  return (isPrefix ? prefixCost : 0) + (token.isCorrection ? CORRECTION_COST : 0);
}

/** Matches `token` against the name from word `start` on, across spaces where necessary. */
function matchNameAt(
  token: TextToken,
  start: number,
  context: MatchContext,
): TokenMatch | undefined {
  const { text } = token;
  for (let end = start + 1; context.nameWords[end - 1]; end++) {
    const words = context.nameWords.slice(start, end);
    const stem = words.slice(0, -1).join('');
    const spellings = getSpellings(words.at(-1) ?? '').map((word) =>
      stem ? joinWords([stem, word]) : word,
    );
    if (spellings.some((spelling) => spelling.startsWith(text))) {
      const isPrefix = !spellings.includes(text);
      const { length } = words.join('');
      const characterCount = isPrefix ? Math.min(text.length, length) : length;
      const cost = getTextCost(token, isPrefix, context);
      return { token, cost, isPrefix, nameWords: { start, end, characterCount } };
    }
    if (!text.startsWith(spellings[0] ?? '')) {
      break;
    }
  }
  return undefined;
}

function matchContextWords(
  token: TextToken,
  words: string,
  baseCost: number,
  context: MatchContext,
): TokenMatch | undefined {
  const spellings = words
    .split(' ')
    .filter((word) => hasSameInitial(word, token))
    .flatMap(getSpellings);
  if (!spellings.some((spelling) => spelling.startsWith(token.text))) {
    return undefined;
  }
  const isPrefix = !spellings.includes(token.text);
  return { token, isPrefix, cost: baseCost + getTextCost(token, isPrefix, context) };
}

function matchText(token: TextToken, context: MatchContext): TokenMatch | undefined {
  const nameMatches = context.nameWords.map((word, start) =>
    hasSameInitial(word, token) ? matchNameAt(token, start, context) : undefined,
  );
  const { kind, keywords } = context.candidate;
  // A settlement is normally qualified by its region, and any other place by its town.
  const regionCost = kind === 'settlement' ? COSTS.locality : COSTS.region;
  const contextMatches =
    context.queryWordCount > 1 && token.end - token.start === 1
      ? [
          matchContextWords(token, keywords.locality, COSTS.locality, context),
          matchContextWords(token, keywords.region, regionCost, context),
        ]
      : [];
  const matches = [...nameMatches, ...contextMatches].filter((match) => match !== undefined);
  return findMinimum(matches, ({ cost }) => cost);
}

/** The cheapest way in which the candidate accounts for `token`, if there is one. */
export function matchToken(token: Token, context: MatchContext): TokenMatch | undefined {
  const { kind, keywords, addresses } = context.candidate;
  switch (token.type) {
    case 'text':
      return matchText(token, context);
    case 'category': {
      const { isPrefix, phrase } = token;
      const cost = COSTS.category + getTextCost(token, isPrefix, context);
      return keywords.categories.includes(phrase.category) ? { token, cost, isPrefix } : undefined;
    }
    case 'houseNumber': {
      const address = addresses?.find(({ key }) => key === token.key);
      const cost = address ? 0 : COSTS.unknownHouseNumber * (token.end - token.start);
      return kind === 'street' ? { token, cost, address } : undefined;
    }
  }
}
