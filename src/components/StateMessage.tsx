import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ILLUSTRATION_ASPECT_RATIO,
  ILLUSTRATIONS,
  type IllustrationName,
} from '../content/illustrations';
import { centeredColumn, colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Picture } from './Picture';
import { useAnnouncement } from './useAnnouncement';
import { useLayout } from './useLayout';

export interface StateMessageProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** The next step: one or more buttons. */
  children?: ReactNode;
}

/** An empty, error or denied state: an illustration, a message and the next action. */
export function StateMessage({
  illustration,
  title,
  message,
  children,
}: StateMessageProps): ReactElement {
  const { isShort, isNarrow, isTablet, isLargeText } = useLayout();
  const isSmallScreen = isShort || isNarrow;
  const regularPictureHeight = isTablet ? 190 : 148;
  const pictureHeight = isSmallScreen ? 104 : regularPictureHeight;
  // With large text on a small screen, the picture would push the message out of view.
  const hasPicture = !(isSmallScreen && isLargeText);
  useAnnouncement(title);

  return (
    <View style={[styles.container, isShort && styles.row]}>
      {hasPicture && (
        <Picture
          source={ILLUSTRATIONS[illustration]}
          width={pictureHeight * ILLUSTRATION_ASPECT_RATIO}
          height={pictureHeight}
          style={styles.picture}
        />
      )}
      <View style={[styles.content, isShort && styles.rowContent]}>
        <View style={styles.text}>
          <AppText variant={isSmallScreen ? 'section' : 'figure'} role="heading" align="center">
            {title}
          </AppText>
          <AppText color={colors.textSecondary} align="center">
            {message}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...centeredColumn, gap: spacing.m },
  row: { flexDirection: 'row', alignItems: 'center' },
  picture: { alignSelf: 'center' },
  content: { gap: spacing.m },
  rowContent: { flex: 1 },
  text: { gap: spacing.xs },
});
