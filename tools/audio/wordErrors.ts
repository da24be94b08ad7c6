const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten'.split(' ');

export function splitWords(text: string): string[] {
  const words = text.toLowerCase().match(/[a-z']+|\d+/g) ?? [];
  return words.map((word) => NUMBER_WORDS[Number(word)] ?? word);
}

/** Substitutions, insertions and deletions: the Levenshtein distance over words. */
export function countWordErrors(expectedText: string, recognizedText: string): number {
  const recognizedWords = splitWords(recognizedText);
  let distances = Array.from({ length: recognizedWords.length + 1 }, (_, index) => index);
  for (const [expectedIndex, expectedWord] of splitWords(expectedText).entries()) {
    const previous = distances;
    distances = [expectedIndex + 1];
    for (const [index, recognizedWord] of recognizedWords.entries()) {
      const substitution = (previous[index] ?? 0) + (expectedWord === recognizedWord ? 0 : 1);
      const deletion = (previous[index + 1] ?? 0) + 1;
      const insertion = (distances[index] ?? 0) + 1;
      distances.push(Math.min(substitution, deletion, insertion));
    }
  }
  return distances.at(-1) ?? 0;
}
