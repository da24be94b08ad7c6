import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LEVEL_HISTORY_LENGTH } from '../../media/recordingController';
import { colors, radii } from '../../theme';

const BAR_WIDTH = 5;
const MAX_BAR_HEIGHT = 60;

interface LevelMeterProps {
  /** From 0 to 1, newest first. Empty while nothing is recorded. */
  levels: number[];
  direction: 'row' | 'row-reverse';
}

/** One bar for each of `levels`, scaled down by its age. */
export function LevelMeter({ levels, direction }: LevelMeterProps): ReactElement {
  const backgroundColor = levels.length > 0 ? colors.coral : colors.surfaceMutedEdge;
  return (
    <View aria-hidden style={[styles.meter, { flexDirection: direction }]}>
      {Array.from({ length: LEVEL_HISTORY_LENGTH }, (_, index) => {
        const ageFactor = 1 - index / (LEVEL_HISTORY_LENGTH + 2);
        const height = Math.max(BAR_WIDTH, (levels[index] ?? 0) * ageFactor * MAX_BAR_HEIGHT);
        return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flex: 1, maxWidth: 84, alignItems: 'center', justifyContent: 'space-between' },
  bar: { width: BAR_WIDTH, borderRadius: radii.round },
});
