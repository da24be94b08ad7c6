import { removeDuplicates } from '../collections';
import type { Query, Token } from './parseQuery';
import { getCategoryTerm, getContextTerm, getNameTerm, STREET_TERM } from './terms';

// Builds tsquery expressions. A term cannot contain a quote or a backslash, because user text
// reaches it only through splitWords.

function matchAny(expressions: string[]): string {
  return `(${expressions.join('|')})`;
}

export function matchAnyTerm(terms: string[]): string {
  return matchAny(removeDuplicates(terms).map((term) => `'${term}'`));
}

function matchAll(expressions: string[]): string {
  return `(${expressions.join('&')})`;
}

/** The terms by which `token` says what a place is. */
function getIdentityTerms(token: Token): string[] {
  if (token.type === 'houseNumber') {
    return [];
  }
  return [token.type === 'text' ? getNameTerm(token.text) : getCategoryTerm(token.phrase.category)];
}

/** The terms by which `token` says where a place is. */
function getLocationTerms(token: Token): string[] {
  if (token.type === 'houseNumber') {
    return [STREET_TERM];
  }
  return token.type === 'text' && token.end - token.start === 1 ? [getContextTerm(token.text)] : [];
}

function listWordTokens({ tokens }: Query, wordIndex: number): Token[] {
  return tokens.filter(({ start, end }) => wordIndex >= start && wordIndex < end);
}

/** Together these match places that account for every word, one or more by name or category. */
export function buildTextQueries(query: Query, indexes: number[]): string[] {
  const tokensByWord = indexes.map((index) => listWordTokens(query, index));
  const identityExpression = matchAnyTerm(tokensByWord.flat().flatMap(getIdentityTerms));
  if (indexes.length === 1) {
    return [identityExpression];
  }
  const wordExpressions = tokensByWord.map((tokens) =>
    matchAnyTerm([...tokens.flatMap(getIdentityTerms), ...tokens.flatMap(getLocationTerms)]),
  );
  return [identityExpression, ...wordExpressions];
}

/**
 * Matches places with two consecutive words in their name. This tells "York Road" from
 * all the roads of York. Undefined for a query of one word.
 */
export function buildNamePairQuery(query: Query, indexes: number[]): string | undefined {
  const wordExpressions = indexes.map((index) =>
    matchAnyTerm(
      listWordTokens(query, index)
        .filter(({ type }) => type === 'text')
        .flatMap(getIdentityTerms),
    ),
  );
  const pairs = wordExpressions
    .slice(1)
    .map((_, index) => matchAll(wordExpressions.slice(index, index + 2)));
  return pairs.length > 0 ? matchAny(pairs) : undefined;
}
