import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../appContext';
import { AppText } from '../../components/AppText';
import { Picture } from '../../components/Picture';
import { useLayout } from '../../components/useLayout';
import { ILLUSTRATION_ASPECT_RATIO, ILLUSTRATIONS } from '../../content/illustrations';
import { radii, spacing, tints } from '../../theme';

const PICTURE_HEIGHT = 72;

export function EmergencyWarning(): ReactElement {
  const { t } = useTranslation('settings');
  const { platform } = useServices().system;
  const { isNarrow, isLargeText, isWide } = useLayout();
  return (
    <View style={styles.warning}>
      {(isWide || !(isNarrow || isLargeText)) && (
        <Picture
          source={ILLUSTRATIONS.emergencyCall}
          width={PICTURE_HEIGHT * ILLUSTRATION_ASPECT_RATIO}
          height={PICTURE_HEIGHT}
        />
      )}
      <View style={styles.text}>
        <AppText variant="rowTitle">{t('lock.warningTitle')}</AppText>
        <AppText>{t(`lock.${platform}.warning`)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    padding: spacing.l,
    borderRadius: radii.panel,
    backgroundColor: tints.yellow.background,
  },
  text: { flex: 1, gap: 2 },
});
