import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useObservable, useServices } from '../../appContext';
import { Callout } from '../../components/Callout';
import { ParentScreen } from '../../components/ParentScreen';
import { useLayout } from '../../components/useLayout';
import { spacing } from '../../theme';
import { EmergencyWarning } from './EmergencyWarning';
import { GuideStep, STEP_NUMBERS } from './GuideStep';

export function ChildLockGuideScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { childLock, system } = useServices();
  const isChildLockOn = useObservable(childLock);
  const { isWide, isLargeText, isTablet } = useLayout();
  const hasStepRow = isWide && (isTablet || !isLargeText);
  const unlockText = t(`lock.${system.platform}.unlock`);

  return (
    <ParentScreen title={t('lock.title')} isFullWidth>
      <View aria-live="polite">
        <Callout
          icon={isChildLockOn ? 'lock' : 'lock-open'}
          tint={isChildLockOn ? 'green' : 'blue'}
          title={isChildLockOn ? t('lock.onTitle') : t('lock.offTitle')}
          message={isChildLockOn ? unlockText : t('lock.offMessage')}
        />
      </View>
      <EmergencyWarning />
      <View style={[styles.steps, hasStepRow && styles.stepRow]}>
        {STEP_NUMBERS.map((number) => (
          <GuideStep key={number} number={number} style={hasStepRow && styles.stepInRow} />
        ))}
      </View>
      {!isChildLockOn && (
        <Callout icon="lock-open" tint="blue" title={t('lock.unlockTitle')} message={unlockText} />
      )}
    </ParentScreen>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.m },
  stepRow: { flexDirection: 'row' },
  stepInRow: { flex: 1 },
});
