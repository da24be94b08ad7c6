import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useObservable, useServices } from '../appContext';
import { centeredColumn, colors, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { HeaderScenery, type HeroPicture } from './HeaderScenery';
import { IconButton } from './IconButton';
import { useLayout } from './useLayout';

export interface ParentScreenProps {
  title: string;
  /** Shown in place of the title. */
  titleControl?: ReactNode;
  /** Pictures above the first child, which should then be a panel. */
  hero?: HeroPicture[];
  /** The main action. It stays in view, except where that would leave too little room to scroll. */
  footer?: ReactNode;
  /** The footer is one button, so it stays in view at any text size and in a short screen's title bar. */
  isFooterCompact?: boolean;
  /** Lets the content use a wide screen's width: for `Columns` and grids. */
  isFullWidth?: boolean;
  isScrollEnabled?: boolean;
  /** Replaces the back button with a close button. */
  onClose?: () => void;
  children: ReactNode;
}

/** The frame of every parent screen: title bar, scenery, scrolling content and main action. */
export function ParentScreen({
  title,
  titleControl,
  hero,
  footer,
  isFooterCompact = false,
  isFullWidth = false,
  isScrollEnabled = true,
  onClose,
  children,
}: ParentScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { insets, pageMargin, isShort, isWide, isNarrow, isLargeText, isTablet } = useLayout();
  const isKeyboardVisible = useObservable(useServices().keyboard);
  const horizontalPadding = {
    paddingLeft: insets.left + pageMargin,
    paddingRight: insets.right + pageMargin,
  };
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, spacing.m) };
  const maxWidth = isFullWidth ? sizes.twoColumnWidth : sizes.columnWidth;
  const isFooterInTitleBar = isFooterCompact && isShort && isWide;
  const hasFooter = Boolean(footer) && !isFooterInTitleBar;
  const hasRoomForFooter = !isShort && (isTablet || !isLargeText || isFooterCompact);
  const isFooterPinned = hasFooter && hasRoomForFooter && !isKeyboardVisible;
  // A long title in large text needs the room that would balance the back button.
  const isTitleCentered = !isLargeText || isWide || title.length <= 10;
  const footerContent = hasFooter && <View style={styles.footer}>{footer}</View>;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.titleBar, horizontalPadding, { paddingTop: insets.top + spacing.s }]}>
        <IconButton
          icon={onClose ? 'x' : 'arrow-left'}
          label={onClose ? t('common.close') : t('common.back')}
          onPress={onClose ?? navigation.goBack}
        />
        {titleControl ? (
          <View style={styles.title}>{titleControl}</View>
        ) : (
          <AppText
            variant={isNarrow ? 'section' : 'title'}
            role="heading"
            align={isFooterInTitleBar ? 'left' : 'center'}
            style={[styles.title, isTitleCentered && styles.centeredTitle]}
          >
            {title}
          </AppText>
        )}
        {isFooterInTitleBar && <View style={styles.titleAction}>{footer}</View>}
      </View>
      <ScrollView
        scrollEnabled={isScrollEnabled}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View style={styles.overscrollSky} />
        <HeaderScenery hero={hero} isCollapsed={isShort || isKeyboardVisible} />
        <View style={[styles.body, horizontalPadding, !isFooterPinned && bottomPadding]}>
          <View style={[styles.content, { maxWidth }]}>{children}</View>
          {!isFooterPinned && footerContent}
        </View>
      </ScrollView>
      {isFooterPinned && <View style={[horizontalPadding, bottomPadding]}>{footerContent}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    paddingBottom: spacing.xs,
    backgroundColor: colors.sky,
  },
  title: { flex: 1 },
  titleAction: { width: '48%' },
  centeredTitle: { marginRight: sizes.parentTarget + spacing.s },
  scrollContent: { flexGrow: 1 },
  // iOS shows what lies above the content while the scroll view bounces.
  overscrollSky: {
    position: 'absolute',
    top: -999,
    left: 0,
    right: 0,
    height: 1000,
    backgroundColor: colors.sky,
  },
  body: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    gap: spacing.l,
    paddingBottom: spacing.s,
  },
  footer: {
    ...centeredColumn,
    gap: spacing.s,
    paddingTop: spacing.s,
  },
});
