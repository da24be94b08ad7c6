import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../appContext';
import { Button } from '../../components/Button';
import { MAX_TIMER_MIN } from '../../domain/trip/limits';
import { spacing } from '../../theme';

const EXTENSION_MINUTES = [5, 15];

export function TimerExtensions({ remainingMinutes }: { remainingMinutes: number }): ReactElement {
  const { t } = useTranslation();
  const { tripController } = useRuntime();
  return (
    <View style={styles.row}>
      {EXTENSION_MINUTES.map((minutes) => (
        <Button
          key={minutes}
          variant="secondary"
          icon="timer"
          label={t('menu.extend', { minutes })}
          disabled={remainingMinutes + minutes > MAX_TIMER_MIN}
          style={styles.button}
          onPress={() => tripController.extendTimer(minutes)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
  button: { flexGrow: 1 },
});
