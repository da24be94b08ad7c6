import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ErrorText } from '../../components/ErrorText';
import { IconButton } from '../../components/IconButton';
import { useLayout } from '../../components/useLayout';
import { stepTimerMinutes } from '../../domain/timerDuration';
import { MAX_TIMER_MIN, MIN_TIMER_MIN } from '../../domain/trip/limits';
import { colors, radii, spacing, textVariants } from '../../theme';

interface MinuteStepperProps {
  text: string;
  /** Shown directly under the field, where the keyboard does not cover it. */
  errorMessage: string | null;
  onChangeText: (text: string) => void;
}

/** The minutes as a large field, between buttons that step them. */
export function MinuteStepper({
  text,
  errorMessage,
  onChangeText,
}: MinuteStepperProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow, isShort } = useLayout();
  const minutes = Number.parseInt(text, 10) || 0;

  function stepMinutes(direction: 1 | -1): void {
    onChangeText(String(stepTimerMinutes(minutes, direction)));
  }

  return (
    <View style={styles.stepper}>
      <View style={styles.row}>
        <IconButton
          icon="minus"
          tint="blue"
          size={56}
          label={t('timer.decrease')}
          disabled={minutes <= MIN_TIMER_MIN}
          onPress={() => stepMinutes(-1)}
        />
        <View style={styles.field}>
          <TextInput
            aria-label={t('timer.fieldLabel')}
            value={text}
            onChangeText={onChangeText}
            inputMode="numeric"
            enterKeyHint="done"
            maxLength={4}
            selectTextOnFocus

            allowFontScaling={false}
            disableFullscreenUI
            style={[styles.input, { fontSize: isNarrow || isShort ? 52 : 68 }]}
          />
        </View>
        <IconButton
          icon="plus"
          tint="blue"
          size={56}
          label={t('timer.increase')}
          disabled={minutes >= MAX_TIMER_MIN}
          onPress={() => stepMinutes(1)}
        />
      </View>
      {errorMessage ? (
        <ErrorText message={errorMessage} />
      ) : (
        <AppText variant="strong" color={colors.textSecondary} align="center">
          {t('timer.minutes')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.m },
  field: { flex: 1, maxWidth: 200 },
  input: {
    width: '100%',
    padding: 0,
    textAlign: 'center',
    fontFamily: textVariants.wordmark.fontFamily,
    color: colors.textDisplay,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
});
