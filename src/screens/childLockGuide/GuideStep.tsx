import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import android1 from '../../../assets/images/guide/android-1.webp';
import android2 from '../../../assets/images/guide/android-2.webp';
import android3 from '../../../assets/images/guide/android-3.webp';
import ios1 from '../../../assets/images/guide/ios-1.webp';
import ios2 from '../../../assets/images/guide/ios-2.webp';
import ios3 from '../../../assets/images/guide/ios-3.webp';
import { useServices } from '../../appContext';
import { AppText } from '../../components/AppText';
import { Picture } from '../../components/Picture';
import { RaisedSurface } from '../../components/RaisedSurface';
import { colors, radii, spacing } from '../../theme';

export const STEP_NUMBERS = [1, 2, 3] as const;

const STEP_PICTURES = {
  ios: { 1: ios1, 2: ios2, 3: ios3 },
  android: { 1: android1, 2: android2, 3: android3 },
};

interface GuideStepProps {
  number: (typeof STEP_NUMBERS)[number];
  style?: StyleProp<ViewStyle>;
}

export function GuideStep({ number, style }: GuideStepProps): ReactElement {
  const { t } = useTranslation('settings');
  const { platform } = useServices().system;
  return (
    <RaisedSurface isStretched style={style} faceStyle={styles.face}>
      <View style={styles.instruction}>
        <View style={styles.number}>
          <AppText variant="section" fixedSize={20} aria-label={t('lock.step', { number })}>
            {number}
          </AppText>
        </View>
        <AppText variant="strong">{t(`lock.${platform}.steps.step${number}`)}</AppText>
      </View>
      <Picture source={STEP_PICTURES[platform][number]} width="100%" height={160} />
    </RaisedSurface>
  );
}

const styles = StyleSheet.create({
  face: { justifyContent: 'space-between', gap: spacing.s, padding: spacing.l },
  instruction: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.m },
  number: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.buttonPrimary,
  },
});
