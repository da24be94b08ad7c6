import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useLayout } from '../../components/useLayout';
import { colors, radii, sizes, spacing } from '../../theme';

export const SCALLOP_RADIUS = 15;

/** The title bar, with the Home button and `cardCount`. Its scalloped edge overlaps the list. */
export function AlbumHeader({ cardCount }: { cardCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, insets, pageMargin, isShort, isNarrow } = useLayout();
  const scallopCount = Math.round(width / (2 * SCALLOP_RADIUS));
  const scallop = `a${SCALLOP_RADIUS} ${SCALLOP_RADIUS} 0 0 0 ${width / scallopCount} 0`;

  return (
    <View style={styles.header}>
      <View
        style={[
          styles.bar,
          { paddingTop: insets.top + spacing.s, paddingBottom: isShort ? 0 : spacing.xs },
          { paddingLeft: insets.left + pageMargin, paddingRight: insets.right + pageMargin },
        ]}
      >
        <IconButton
          icon="house"
          size={sizes.childTarget}
          label={t('common.home')}
          onPress={navigation.goBack}
        />
        <AppText
          variant={isNarrow ? 'section' : 'childTitle'}
          role="heading"
          align="center"
          numberOfLines={2}
          style={styles.title}
        >
          {t('album.title')}
        </AppText>
        <View accessible aria-label={t('album.count', { count: cardCount })} style={styles.count}>
          <Icon name="star" color={colors.buttonPrimaryEdge} />
          <AppText variant="figure" fixedSize={cardCount < 100 ? 24 : 18}>
            {cardCount}
          </AppText>
        </View>
      </View>
      <Svg width={width} height={SCALLOP_RADIUS + 2} style={styles.scallops}>
        <Path d={`M0 0V1${scallop.repeat(scallopCount)}V0Z`} fill={colors.teal} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1, marginBottom: -SCALLOP_RADIUS - 1 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.s, backgroundColor: colors.teal },
  title: { flex: 1 },
  count: {
    height: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.m,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  scallops: { marginTop: -1 },
});
