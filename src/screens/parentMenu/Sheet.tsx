import type { ReactElement, ReactNode } from 'react';
import { Animated, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useFadeIn } from '../../components/useFadeIn';
import { useIdleTimeout } from '../../components/useIdleTimeout';
import { useLayout } from '../../components/useLayout';
import { colors, radii, spacing } from '../../theme';

const WIDE_SHEET_WIDTH = 760;

interface SheetProps {
  header: ReactNode;
  onDismiss: () => void;
  children: ReactNode;
}

/** A bottom sheet on a phone, a centred one on a tablet. It calls `onDismiss` when idle. */
export function Sheet({ header, onDismiss, children }: SheetProps): ReactElement {
  const { insets, pageMargin, isTablet } = useLayout();
  const opacity = useFadeIn();
  const reportActivity = useIdleTimeout(onDismiss);
  const horizontalPadding = { paddingHorizontal: pageMargin };

  return (
    <Animated.View
      onAccessibilityEscape={onDismiss}
      onTouchStart={reportActivity}
      style={[
        StyleSheet.absoluteFill,
        styles.scrim,
        isTablet && styles.centeredScrim,
        {
          opacity,
          paddingTop: insets.top + spacing.s,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <Pressable
        accessible={false}
        aria-hidden
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.sheet, isTablet && styles.centeredSheet]}>
        <View style={[styles.header, horizontalPadding]}>{header}</View>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.scroll}
          contentContainerStyle={[
            horizontalPadding,
            { paddingBottom: Math.max(insets.bottom, spacing.margin) },
          ]}
        >
          {children}
        </ScrollView>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centeredScrim: { justifyContent: 'center', paddingBottom: spacing.xl },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: WIDE_SHEET_WIDTH,
    overflow: 'hidden',
    borderTopLeftRadius: radii.board,
    borderTopRightRadius: radii.board,
    backgroundColor: colors.background,
  },
  centeredSheet: { width: '94%', borderRadius: radii.board },
  header: { paddingTop: spacing.l, paddingBottom: spacing.m },
  scroll: { flexGrow: 0 },
});
