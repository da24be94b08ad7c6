import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import owlAsleep from '../../../assets/images/characters/owl-asleep.webp';
import owlPeeking from '../../../assets/images/characters/owl-peeking.webp';
import { useTrip } from '../../appContext';
import { AppText } from '../../components/AppText';
import { Columns } from '../../components/Columns';
import { ErrorText } from '../../components/ErrorText';
import { Panel } from '../../components/Panel';
import { ParentScreen } from '../../components/ParentScreen';
import { Picture } from '../../components/Picture';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useBackButton } from '../../components/useBackButton';
import { useIdleTimeout } from '../../components/useIdleTimeout';
import { useLayout } from '../../components/useLayout';
import { colors, spacing } from '../../theme';
import { ANSWER_LENGTH, AnswerBoxes } from './AnswerBoxes';
import { Keypad } from './Keypad';
import { useParentGate } from './useParentGate';

/** Covers its parent view, and grants the parent pass for a correct answer. */
export function ParentGate({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const { isShort, isNarrow, isLargeText, height } = useLayout();
  const { challenge, remainingTryCount, lockoutSec, submitAnswer } = useParentGate();
  const [digits, setDigits] = useState('');
  const isLocked = lockoutSec > 0;
  // On a small phone, a prompt in large text would push the keypad's last row out of view.
  const hasPrompt = !(isNarrow && isLargeText);
  // No timeout without a trip: cancelling would discard the covered screen's input.
  const reportActivity = useIdleTimeout(onCancel, useTrip() !== null && !isLocked);
  useBackButton(onCancel);
  useAnnouncement(isLocked ? t('gate.lockedTitle') : null);
  // A text field of the covered screen may still hold the keyboard open over the keypad.
  useEffect(() => Keyboard.dismiss(), []);

  function editDigits(getNextDigits: (current: string) => string): void {
    setDigits(getNextDigits);
    reportActivity();
  }

  function handleSubmit(): void {
    if (digits === '') return;
    submitAnswer(Number(digits));
    setDigits('');
  }

  const question = (
    <Panel contentStyle={[styles.panel, height >= 700 && styles.tallPanel]}>
      {isLocked ? (
        <>
          <AppText variant="figure" color={colors.textDisplay} align="center">
            {t('gate.lockedTitle')}
          </AppText>
          <AppText color={colors.textSecondary} align="center">
            {t('gate.lockedMessage', { count: lockoutSec })}
          </AppText>
        </>
      ) : (
        <>
          {remainingTryCount ? (
            <ErrorText message={t('gate.wrong', { count: remainingTryCount })} />
          ) : (
            hasPrompt && (
              <AppText color={colors.textSecondary} align="center">
                {t('gate.prompt')}
              </AppText>
            )
          )}
          <AppText
            testID="gate-sum"
            variant={isNarrow ? 'figure' : 'title'}
            color={colors.textDisplay}
            align="center"
          >
            {t('gate.sum', {
              first: t(`gate.numbers.n${challenge.first}`),
              second: t(`gate.numbers.n${challenge.second}`),
            })}
          </AppText>
          <AnswerBoxes digits={digits} />
        </>
      )}
    </Panel>
  );
  const keypad = (
    <Keypad
      disabled={isLocked}
      onDigit={(digit) => editDigits((current) => (current + digit).slice(0, ANSWER_LENGTH))}
      onDelete={() => editDigits((current) => current.slice(0, -1))}
      onSubmit={handleSubmit}
    />
  );
  const owl = {
    source: isLocked ? owlAsleep : owlPeeking,
    width: 160,
    height: 130,
    bottomOverflow: 10,
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      <ParentScreen
        title={t('gate.title')}
        hero={height < 600 && !isLocked ? undefined : [owl]}
        isFullWidth={isShort}
        onClose={onCancel}
      >
        {isShort ? (
          <Columns
            first={
              <>
                {!isLargeText && (
                  <Picture source={owl.source} width={136} height={110} style={styles.sideOwl} />
                )}
                {question}
              </>
            }
            second={keypad}
          />
        ) : (
          <>
            {question}
            {keypad}
          </>
        )}
      </ParentScreen>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { minHeight: 152, justifyContent: 'center', gap: spacing.s },
  // Its wings rest on the panel below it.
  sideOwl: { zIndex: 1, alignSelf: 'center', marginBottom: -spacing.xl },
  tallPanel: { minHeight: 204, gap: spacing.m, paddingTop: spacing.xl },
});
