import { removeDuplicates } from '../collections';
import type { Query, Token } from './parseQuery';
import { getCategoryTerm, getContextTerm, getNameTerm, STREET_TERM } from './terms';

// Builds tsquery expressions. A term cannot contain a quote or a backslash, because user text
// reaches it only through splitWords.

export function matchAnyTerm(terms: string[]): string {
  return `(${removeDuplicates(terms)
    .map((term) => `'${term}'`)
    .join('|')})`;
}

export function matchAll(expressions: string[]): string {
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

/** Matches places that account for every word in `indexes`, one or more by name or category. */
export function buildTextQuery({ tokens }: Query, indexes: number[]): string {
  const tokensByWord = indexes.map((index) =>
    tokens.filter(({ start, end }) => index >= start && index < end),
  );
  const identityExpression = matchAnyTerm(tokensByWord.flat().flatMap(getIdentityTerms));
  if (indexes.length === 1) {
    return identityExpression;
  }
  const wordExpressions = tokensByWord.map((wordTokens) =>
    matchAnyTerm([
      ...wordTokens.flatMap(getIdentityTerms),
      ...wordTokens.flatMap(getLocationTerms),
    ]),
  );
  return matchAll([identityExpression, ...wordExpressions]);
}
