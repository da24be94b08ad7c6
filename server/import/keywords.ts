import { removeDuplicates } from '../collections';
import type { Keywords } from '../search/place';
import type { Location } from './gazetteer';

function listWords(normalizedNames: string[]): string[] {
  return removeDuplicates(normalizedNames.flatMap((name) => name.split(' '))).filter(
    (word) => word !== '',
  );
}

export function createKeywords(
  names: string[],
  { localityNames, regionNames }: Pick<Location, 'localityNames' | 'regionNames'>,
  categories: string[] = [],
): Keywords {
  const localityWords = listWords(localityNames);
  const regionWords = listWords(regionNames).filter((word) => !localityWords.includes(word));
  return { names, categories, locality: localityWords.join(' '), region: regionWords.join(' ') };
}
