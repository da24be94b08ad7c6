import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ILLUSTRATION_ASPECT_RATIO,
  ILLUSTRATIONS,
  type IllustrationName,
} from '../content/illustrations';
import { colors, spacing } from '../theme';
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
  const { isShort, isNarrow } = useLayout();
  useAnnouncement(title);
  const pictureHeight = isShort || isNarrow ? 104 : 148;
  return (
    <View style={styles.container}>
      <Picture
        source={ILLUSTRATIONS[illustration]}
        width={pictureHeight * ILLUSTRATION_ASPECT_RATIO}
        height={pictureHeight}
        style={styles.picture}
      />
      <View style={styles.text}>
        <AppText variant={isNarrow ? 'section' : 'figure'} role="heading" align="center">
          {title}
        </AppText>
        <AppText color={colors.textSecondary} align="center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.m },
  picture: { alignSelf: 'center' },
  text: { gap: spacing.xs },
});
