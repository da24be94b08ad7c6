import { screen } from '@testing-library/react-native';
import type { TestServices } from './createTestServices';

/** The number of pieces that Journey's board announces. */
export function getPieceCount(): number {
  return readNumberFromLabel(/^Puzzle: (\d+) of 10 pieces$/);
}

/** The minutes that Journey's clock announces. */
export function getMinutesLeft(): number {
  return readNumberFromLabel(/^(\d+) minutes? left$/);
}

/** The states of the stored trips, oldest first. */
export function listTripStates({ database }: TestServices): unknown[] {
  return database.execute('SELECT state FROM trips ORDER BY rowid').map((row) => row.state);
}

/** The voice clips and recordings that have played, oldest first, without the sound effects. */
export function listVoiceClips({ audioPlayer }: TestServices): string[] {
  return audioPlayer.playedClips
    .map((clip) => clip.name)
    .filter((name) => !name.startsWith('audio/effects/'));
}

function readNumberFromLabel(pattern: RegExp): number {
  const { props } = screen.getByLabelText(pattern);
  return Number(pattern.exec(props['aria-label'] ?? props.accessibilityLabel)?.[1]);
}
