import type { Pool } from 'pg';
import { removeDuplicates } from '../collections';
import { findCategoryPhrase } from './categories/categories';
import { foldVowels } from './normalize';
import type { Query, Token } from './parseQuery';

const MIN_WORD_LENGTH = 3;
const MAX_WORD_LENGTH = 30;
const MIN_UNFINISHED_WORD_LENGTH = 5;
const MIN_CATEGORY_WORD_LENGTH = 5;
const MAX_CORRECTED_WORD_COUNT = 6;
const MAX_CORRECTIONS_PER_WORD = 8;

// Lower-case Latin, Greek, Cyrillic, Armenian, Hebrew, Arabic and Georgian.
const ALPHABETS = ['az', 'αω', 'аџ', 'աֆ', 'את', 'ءي', 'აჰ'].map((range) => {
  const firstCode = range.charCodeAt(0);
  const length = range.charCodeAt(1) - firstCode + 1;
  return Array.from({ length }, (_, offset) => String.fromCharCode(firstCode + offset));
});

/** Every spelling that is one deletion, transposition, substitution or insertion from `letters`. */
function listLetterEdits(letters: string[], alphabet: string[]): string[] {
  const edits = alphabet.map((letter) => letters.join('') + letter);
  letters.forEach((current, index) => {
    const head = letters.slice(0, index).join('');
    const [next = '', ...rest] = letters.slice(index + 1);
    const tail = next + rest.join('');
    edits.push(head + tail, head + next + current + rest.join(''));
    for (const letter of alphabet) {
      edits.push(head + letter + tail, head + letter + current + tail);
    }
  });
  return edits;
}

function listEdits(word: string): string[] {
  const alphabet = ALPHABETS.find((letters) => letters.includes(word.charAt(0))) ?? [...word];
  // "ß" is one keystroke but is normalized to two letters.
  const edits = [
    ...listLetterEdits([...word], alphabet),
    ...listLetterEdits(word.match(/ss|./gu) ?? [], ['ss']),
  ];
  const foldedWord = foldVowels(word);
  return removeDuplicates(edits.map(foldVowels)).filter((edit) => edit !== foldedWord);
}

/** The words that the map does not contain or, if it contains them all, every word. */
async function findWordsToCorrect(pool: Pool, words: string[]): Promise<string[]> {
  if (words.length <= 1) {
    return words;
  }
  const { rows } = await pool.query<{ prefix: string }>({
    name: 'find-known-prefixes',
    text: 'SELECT prefix FROM word_prefixes WHERE prefix = ANY ($1)',
    values: [words.map(foldVowels)],
  });
  const unknownWords = words.filter((word) => {
    const foldedWord = foldVowels(word);
    return !findCategoryPhrase(foldedWord) && !rows.some(({ prefix }) => prefix === foldedWord);
  });
  return unknownWords.length > 0 ? unknownWords : words;
}

async function findKnownEdits(
  pool: Pool,
  edits: string[],
  allowsPrefix: boolean,
): Promise<string[]> {
  const { rows } = await pool.query<{ prefix: string }>({
    name: 'find-known-edits',
    text: `SELECT prefix FROM word_prefixes
           WHERE prefix = ANY (string_to_array($1, ' ')) AND (word_count > 0 OR $2)
           ORDER BY word_count DESC, length(prefix) DESC, prefix LIMIT ${MAX_CORRECTIONS_PER_WORD}`,
    values: [edits.join(' '), allowsPrefix],
  });
  return rows.map(({ prefix }) => prefix);
}

/** Tokens for the known words and categories that are one typo away from a word of `query`. */
export async function findCorrections(
  pool: Pool,
  { words, requiredIndexes }: Query,
  correctsUnfinishedWord: boolean,
): Promise<Token[]> {
  const correctableWords = [...words.entries()]
    .filter(([index, word]) => requiredIndexes.includes(index) && !/\d/.test(word))
    .filter(([, { length }]) => length >= MIN_WORD_LENGTH && length <= MAX_WORD_LENGTH)
    .slice(0, MAX_CORRECTED_WORD_COUNT);
  const wordsToCorrect = await findWordsToCorrect(
    pool,
    correctableWords.map(([, word]) => word),
  );
  const tokens: Token[] = [];
  for (const [index, word] of correctableWords.filter(([, word]) =>
    wordsToCorrect.includes(word),
  )) {
    const correction = { start: index, end: index + 1, isCorrection: true };
    const edits = listEdits(word);
    const allowsPrefix =
      correctsUnfinishedWord &&
      index === words.length - 1 &&
      word.length >= MIN_UNFINISHED_WORD_LENGTH;
    for (const text of await findKnownEdits(pool, edits, allowsPrefix)) {
      tokens.push({ ...correction, type: 'text', text });
    }
    const phrases = word.length < MIN_CATEGORY_WORD_LENGTH ? [] : edits.map(findCategoryPhrase);
    for (const phrase of removeDuplicates(phrases).filter((phrase) => phrase !== undefined)) {
      tokens.push({ ...correction, type: 'category', phrase, isPrefix: false });
    }
  }
  return tokens;
}
