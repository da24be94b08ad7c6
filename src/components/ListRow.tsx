import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityProps } from 'react-native';
import { colors, spacing, type Tint } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { useLayout } from './useLayout';

export interface ListRowProps extends AccessibilityProps {
  icon: IconName;
  tint: Tint;
  title: string;
  detail?: string;
  /** Shortens a long title and detail. Set it for text of any length, such as a place's name. */
  isTruncated?: boolean;
  isDestructive?: boolean;
  /** A short value at the end of the row. */
  value?: string;
  /** Controls at the end of the row. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  icon,
  tint,
  title,
  detail,
  isTruncated = false,
  isDestructive = false,
  value,
  accessory,
  hasChevron = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { isLargeText, isTablet } = useLayout();
  // Large text on a phone needs the row's whole width.
  const isStacked = isLargeText && !isTablet;
  const valueText = value !== undefined && (
    <AppText variant="strong" color={colors.textSecondary} style={styles.value}>
      {value}
    </AppText>
  );
  const content = (
    <>
      {!isStacked && <IconBadge icon={icon} tint={tint} />}
      <View style={[styles.text, isStacked && styles.stackedText]}>
        <AppText
          variant="rowTitle"
          color={isDestructive ? colors.danger : colors.textPrimary}
          numberOfLines={isTruncated ? 2 : undefined}
        >
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText
            variant="small"
            color={colors.textSecondary}
            numberOfLines={isTruncated ? 2 : undefined}
          >
            {detail}
          </AppText>
        )}
        {isStacked && valueText}
      </View>
      {!isStacked && valueText}
      {accessory}
      {hasChevron && <Icon name="caret-right" size={18} color={colors.textSecondary} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={[title, detail, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingVertical: spacing.s,
    paddingLeft: spacing.m,
    paddingRight: spacing.l,
  },
  pressedRow: { backgroundColor: colors.surfaceEdge },
  text: { flex: 1 },
  stackedText: { paddingLeft: spacing.xs },
  value: { flexShrink: 0 },
});
