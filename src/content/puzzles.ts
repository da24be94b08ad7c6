import type { ImageRequireSource } from 'react-native';
import construction from '../../assets/images/puzzles/construction.webp';
import dinosaurs from '../../assets/images/puzzles/dinosaurs.webp';
import farm from '../../assets/images/puzzles/farm.webp';
import garden from '../../assets/images/puzzles/garden.webp';
import jungle from '../../assets/images/puzzles/jungle.webp';
import space from '../../assets/images/puzzles/space.webp';
import train from '../../assets/images/puzzles/train.webp';
import whale from '../../assets/images/puzzles/whale.webp';
import { DEFAULT_PREFERENCES } from '../domain/preferences';
import type { content } from '../i18n/en/content';

export interface Puzzle {
  id: keyof typeof content.puzzles;
  image: ImageRequireSource;
}

const DEFAULT_PUZZLE: Puzzle = { id: DEFAULT_PREFERENCES.puzzleImageId, image: whale };

export const PUZZLES: Puzzle[] = [
  DEFAULT_PUZZLE,
  { id: 'farm', image: farm },
  { id: 'space', image: space },
  { id: 'jungle', image: jungle },
  { id: 'dinosaurs', image: dinosaurs },
  { id: 'construction', image: construction },
  { id: 'train', image: train },
  { id: 'garden', image: garden },
];

/** The built-in puzzle with `puzzleId`, or the default one. */
export function getPuzzle(puzzleId: string): Puzzle {
  return PUZZLES.find((puzzle) => puzzle.id === puzzleId) ?? DEFAULT_PUZZLE;
}
