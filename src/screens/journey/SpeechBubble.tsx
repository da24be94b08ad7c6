import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../components/Icon';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useFadeIn } from '../../components/useFadeIn';
import { colors, spacing, tints } from '../../theme';

const MAX_NOTE_COUNT = 10;
const MAX_NOTES_PER_ROW = 5;
const NOTE_COLORS = [
  colors.clockWedge,
  colors.link,
  colors.success,
  tints.violet.foreground,
  colors.buttonPrimaryEdge,
];

interface SpeechBubbleProps {
  /** Null shows a loudspeaker: a message is playing. */
  songCount: number | null;
  scale: number;
  /** The side of the bubble from which its tail points down. */
  tailSide: 'left' | 'right';
  style: StyleProp<ViewStyle>;
}

/** The visible counterpart of the voice, and the answer to "How much longer?" as one note a song. */
export function SpeechBubble({
  songCount,
  scale,
  tailSide,
  style,
}: SpeechBubbleProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useFadeIn();
  const answer = songCount === null ? null : t('journey.songsLeft', { count: songCount });
  useAnnouncement(answer);
  const noteCount = Math.min(songCount ?? 0, MAX_NOTE_COUNT);
  const rowCount = noteCount > MAX_NOTES_PER_ROW ? 2 : 1;
  const iconSize = (rowCount === 2 ? 26 : 30) * scale;
  const rowWidth = Math.ceil(iconSize * Math.ceil(noteCount / rowCount)) + 1;

  return (
    <Animated.View
      accessible={answer !== null}
      aria-label={answer ?? undefined}
      testID="speech-bubble"
      style={[
        styles.bubble,
        { opacity, borderRadius: 24 * scale, padding: spacing.s * scale },
        style,
      ]}
    >
      <View style={[styles.tail, { [tailSide]: 16 * scale }]} />
      {songCount === null && (
        <Icon name="speaker-high" size={iconSize} color={colors.textDisplay} />
      )}
      <View style={[styles.notes, { maxWidth: rowWidth }]}>
        {Array.from({ length: noteCount }, (_, index) => (
          <Icon
            key={index}
            name="music-note"
            size={iconSize}
            color={NOTE_COLORS[index % NOTE_COLORS.length]}
          />
        ))}
      </View>
      {songCount !== null && songCount > MAX_NOTE_COUNT && (
        <Icon name="plus" size={iconSize} color={colors.textDisplay} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    // The border separates the bubble from white clouds and snow behind it.
    borderWidth: 2.5,
    borderColor: colors.slotNext,
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  tail: {
    position: 'absolute',
    bottom: -8,
    borderRightWidth: 2.5,
    borderBottomWidth: 2.5,
    borderColor: colors.slotNext,
    width: 14,
    height: 14,
    borderRadius: 3,
    backgroundColor: colors.surface,
    transform: [{ rotate: '45deg' }],
  },
  notes: { flexDirection: 'row', flexWrap: 'wrap' },
});
