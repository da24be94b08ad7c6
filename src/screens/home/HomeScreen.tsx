import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTrip } from '../../appContext';
import { PageCurve } from '../../components/PageCurve';
import { useLayout } from '../../components/useLayout';
import { useResetNavigation } from '../../components/useResetNavigation';
import { centeredColumn, colors, radii, sizes, spacing } from '../../theme';
import { HomeActions } from './HomeActions';
import { HomeButtons } from './HomeButtons';
import { HERO_ASPECT_RATIO, HomeHero } from './HomeHero';

export function HomeScreen(): ReactElement {
  const hasArrived = useTrip()?.state === 'arrived';
  const { width, height } = useLayout();
  const resetNavigation = useResetNavigation();

  useFocusEffect(
    useCallback(() => {
      if (hasArrived) resetNavigation('Arrival');
    }, [hasArrived, resetNavigation]),
  );

  return width > height ? <LandscapeHome /> : <PortraitHome />;
}

function PortraitHome(): ReactElement {
  const { width, height, insets, pageMargin, isNarrow, isTablet } = useLayout();
  const topMargin = isNarrow || isTablet ? 52 : 44;
  const heroHeight = Math.min(width / HERO_ASPECT_RATIO + topMargin, (height - insets.top) * 0.55);

  return (
    <View style={[styles.portrait, { paddingTop: insets.top }]}>
      <ScrollView bounces={false} style={styles.page}>
        <View>
          <HomeHero width={width} height={heroHeight} topMargin={topMargin} />
          <PageCurve />
          <HomeButtons style={{ top: spacing.s, left: pageMargin, right: pageMargin }} />
        </View>
        <View
          style={[
            styles.actions,
            { paddingHorizontal: pageMargin, paddingBottom: insets.bottom + spacing.m },
          ]}
        >
          <HomeActions />
        </View>
      </ScrollView>
    </View>
  );
}

function LandscapeHome(): ReactElement {
  const { width, height, insets, isTablet } = useLayout();
  const heroWidth = Math.round(width * (isTablet ? 0.6 : 0.52));
  const margin = isTablet ? spacing.xxl : spacing.margin;

  return (
    <View style={styles.landscape}>
      <View style={styles.landscapeHero}>
        <HomeHero width={heroWidth} height={height} topMargin={insets.top + sizes.parentTarget} />
        <HomeButtons
          style={{
            top: insets.top + spacing.m,
            left: Math.max(insets.left, spacing.margin),
            right: spacing.margin,
          }}
        />
      </View>
      <ScrollView
        style={{ marginTop: insets.top }}
        contentContainerStyle={[
          styles.landscapeActions,
          {
            paddingLeft: margin,
            paddingRight: Math.max(insets.right, margin),
            paddingBottom: insets.bottom + spacing.m,
          },
        ]}
      >
        <HomeActions />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: { flex: 1, backgroundColor: colors.sky },
  page: { backgroundColor: colors.background },
  actions: {
    ...centeredColumn,
    gap: spacing.m,
    paddingTop: spacing.s,
  },
  landscape: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  landscapeHero: {
    overflow: 'hidden',
    borderTopRightRadius: radii.board,
    borderBottomRightRadius: radii.board,
  },
  landscapeActions: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.m,
    paddingTop: spacing.l,
  },
});
