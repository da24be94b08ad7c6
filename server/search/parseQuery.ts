import {
  findCategoryPhrase,
  findCategoryPhrasesByPrefix,
  type CategoryPhrase,
} from './categories/categories';
import { getHouseNumberKey, joinWords, splitWords } from './normalize';

const MAX_WORD_COUNT = 20;
const MAX_JOINED_WORD_COUNT = 3;
const MAX_CATEGORY_WORD_COUNT = 4;

// Words that a query may contain although the place's name does not.
const CONNECTING_WORDS = new Set(
  splitWords(
    'the a of in at on to and near nearest closest der die das dem den am an im bei und zum zur nächste nächster ' +
      'le la les l de du des d au et près el los las del en y cerca no nr',
  ),
);
const PROXIMITY_PHRASE =
  / (near me|nearby|in (der|meiner) nahe|(pres|autour) de moi|a proximite|cerca( de mi)?)$/;
const HOUSE_NUMBER = /^\d+\p{L}?(?: (?:\d{1,3}|\p{L}|bis|ter))?$/u;

/** The query's words from index `start` up to, but excluding, `end`. */
interface Span {
  start: number;
  end: number;
}

/** One possible meaning of a span. */
export type Token = Span &
  (
    | { type: 'text'; text: string; isCorrection: boolean }
    | { type: 'category'; phrase: CategoryPhrase; isPrefix: boolean; isCorrection: boolean }
    | { type: 'houseNumber'; key: string }
  );

export interface Query {
  words: string[];
  tokens: Token[];
  /** The indexes of the words that a result must match. */
  requiredIndexes: number[];
}

function listSpans(words: string[], maxLength: number): Span[] {
  return words.flatMap((_, start) =>
    words.slice(start, start + maxLength).map((_, offset) => ({ start, end: start + offset + 1 })),
  );
}

function listCategoryTokens(words: string[], span: Span): Token[] {
  const key = joinWords(words.slice(span.start, span.end));
  const phrase = findCategoryPhrase(key);
  if (phrase) {
    return [{ ...span, type: 'category', phrase, isPrefix: false, isCorrection: false }];
  }
  const completions = span.end === words.length ? findCategoryPhrasesByPrefix(key) : [];
  return completions.map((phrase) => ({
    ...span,
    type: 'category',
    phrase,
    isPrefix: true,
    isCorrection: false,
  }));
}

function listWordTokens(words: string[], span: Span): Token[] {
  const spanWords = words.slice(span.start, span.end);
  const tokens: Token[] = [
    { ...span, type: 'text', text: joinWords(spanWords), isCorrection: false },
  ];
  if (HOUSE_NUMBER.test(spanWords.join(' '))) {
    tokens.push({ ...span, type: 'houseNumber', key: getHouseNumberKey(spanWords) });
  }
  return tokens;
}

export function parseQuery(text: string): Query {
  const allWords = splitWords(splitWords(text).join(' ').replace(PROXIMITY_PHRASE, ''));
  const words = allWords.slice(0, MAX_WORD_COUNT);
  return {
    words,
    tokens: [
      // Spans of several words let "Übersee Museum" find "Überseemuseum".
      ...listSpans(words, MAX_JOINED_WORD_COUNT).flatMap((span) => listWordTokens(words, span)),
      ...listSpans(words, MAX_CATEGORY_WORD_COUNT).flatMap((span) =>
        listCategoryTokens(words, span),
      ),
    ],
    // The last word may be the start of a longer one, so it is never a connecting word.
    requiredIndexes: words.flatMap((word, index) =>
      CONNECTING_WORDS.has(word) && index < words.length - 1 ? [] : [index],
    ),
  };
}

/** The category token that makes up the whole query, as in "playground" or "nearest zoo". */
export function findCategoryOnlyToken({
  tokens,
  requiredIndexes,
}: Query): (Token & { type: 'category' }) | undefined {
  return tokens
    .filter((token) => token.type === 'category')
    .find(
      ({ isPrefix, start, end }) =>
        !isPrefix && requiredIndexes.every((index) => index >= start && index < end),
    );
}
