import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { useLayout } from '../../components/useLayout';
import type { VoiceSlot } from '../../domain/voiceSet';
import { spacing, type Tint } from '../../theme';

const SLOT_BADGES: Record<VoiceSlot, { icon: IconName; tint: Tint }> = {
  start: { icon: 'car', tint: 'green' },
  progress: { icon: 'puzzle-piece', tint: 'violet' },
  almostThere: { icon: 'hourglass-medium', tint: 'yellow' },
  arrived: { icon: 'flag-checkered', tint: 'blue' },
};

/** In a narrower column, the badge and three buttons leave too little room for the text. */
const BADGE_MIN_COLUMN_WIDTH = 380;

interface SlotHeaderProps {
  slot: VoiceSlot;
  status: string;
  statusColor: string;
  /** The buttons, which move to a row of their own when large text needs the width. */
  children: ReactNode;
}

export function SlotHeader({ slot, status, statusColor, children }: SlotHeaderProps): ReactElement {
  const { t } = useTranslation('settings');
  const { width, isWide, isLargeText } = useLayout();
  const hasBadge = !isLargeText && (isWide ? width / 2 : width) >= BADGE_MIN_COLUMN_WIDTH;
  return (
    <View style={styles.header}>
      {hasBadge && <IconBadge {...SLOT_BADGES[slot]} />}
      <View style={[styles.text, isLargeText && styles.largeText]}>
        <AppText variant="rowTitle" role="heading">
          {t(`recorder.slots.${slot}.name`)}
        </AppText>
        <AppText variant="small" color={statusColor}>
          {status}
        </AppText>
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.s },
  text: { flex: 1, paddingLeft: spacing.xs },
  largeText: { minWidth: '70%' },
  buttons: { flexDirection: 'row', gap: spacing.xs },
});
