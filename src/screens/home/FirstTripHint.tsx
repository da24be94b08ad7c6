import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import firstTrip from '../../../assets/images/states/first-trip.webp';
import { AppText } from '../../components/AppText';
import { Picture } from '../../components/Picture';
import { colors, radii, spacing } from '../../theme';

/** A speech bubble that points at the start button above it. */
export function FirstTripHint(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bubble}>
      <View style={styles.pointer} />
      <AppText variant="section" align="center">
        {t('home.hintTitle')}
      </AppText>
      <AppText color={colors.textSecondary} align="center">
        {t('home.hintMessage')}
      </AppText>
      <View style={styles.picture}>
        <Picture source={firstTrip} width="100%" height="100%" resizeMode="cover" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: spacing.xs,
    marginTop: spacing.s,
    padding: spacing.m,
    paddingTop: spacing.l,
    borderRadius: radii.panel,
    backgroundColor: colors.advice,
  },
  pointer: {
    position: 'absolute',
    top: -9,
    alignSelf: 'center',
    width: 24,
    height: 24,
    borderRadius: 5,
    backgroundColor: colors.advice,
    transform: [{ rotate: '45deg' }],
  },
  picture: {
    aspectRatio: 330 / 120,
    marginTop: spacing.s,
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
  },
});
