import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../appContext';
import { colors, radii } from '../theme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface ToggleRowProps extends Pick<ListRowProps, 'icon' | 'tint' | 'title' | 'detail'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is one switch, so that the whole row is its touch target. */
export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  const { haptics } = useServices();

  function handlePress(): void {
    haptics.playFeedback('tap');
    onChange(!isOn);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={handlePress}
      accessory={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb}>
            {isOn && <Icon name="check" size={14} color={colors.link} />}
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: radii.round, backgroundColor: colors.controlOff },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.link },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
