// Indexed names and queries pass through the same functions.

// Letters that Unicode does not decompose into a base letter and a mark.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  ى: 'ي',
  ة: 'ه',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

// In other scripts, such as Devanagari and Thai, marks are vowels and must stay.
const OPTIONAL_MARKS =
  /(?<=[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Hebrew}])\p{M}+/gu;
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
const POSSESSIVE_APOSTROPHE = /['’‘`ʼ](?=s(?!\p{L}))/gu;

// Shorter runs of letters belong to codes, such as "A1" and "SW1A".
const MISSING_SPACE_BEFORE_NUMBER = /(?<=\p{L}{3})(?=\d)/gu;

// Scripts without spaces are split into characters, so a search can start anywhere in a name.
const UNSPACED_SCRIPTS = ['Han', 'Hiragana', 'Katakana', 'Thai', 'Lao', 'Khmer', 'Myanmar']
  .map((script) => `\\p{sc=${script}}`)
  .join('');
const WORD = new RegExp(
  `(?=[\\p{L}\\p{N}])(?:[${UNSPACED_SCRIPTS}]\\p{M}*|(?:(?![${UNSPACED_SCRIPTS}])[\\p{L}\\p{N}]\\p{M}*)+)`,
  'gu',
);

/** Lower-case words without accents. They contain only letters, marks and digits. */
export function splitWords(text: string): string[] {
  const plainText = text
    .replaceAll('´', "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(OPTIONAL_MARKS, '')
    .replace(POSSESSIVE_APOSTROPHE, '')
    .replace(MISSING_SPACE_BEFORE_NUMBER, ' ')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
  return plainText.match(WORD) ?? [];
}

/** Gives transliterated vowels the form of unaccented ones: "zuerich" becomes "zurich". */
export function foldVowels(word: string): string {
  return word.replace(/a[ae]+|[ou]e+/g, (vowels) => vowels.charAt(0));
}

/** The stored form of a name: folded words, separated by spaces. */
export function normalizeName(name: string): string {
  return splitWords(name).map(foldVowels).join(' ');
}

/** The form in which names are compared regardless of spacing. */
export function joinWords(words: string[]): string {
  return foldVowels(words.join(''));
}

export function getNameKey(name: string): string {
  return joinWords(splitWords(name));
}

/** "12 A" becomes "12a" and "12/14" becomes "12-14". */
export function getHouseNumberKey(words: string[]): string {
  return words.join('-').replace(/-(?=\D)/g, '');
}
