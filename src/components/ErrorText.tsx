import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { colors } from '../theme';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

/** An error beside the control that it concerns. A screen reader speaks it when it appears. */
export function ErrorText({
  message,
  align = 'center',
}: {
  message: string;
  align?: TextStyle['textAlign'];
}): ReactElement {
  useAnnouncement(message);
  return (
    <AppText role="alert" color={colors.danger} align={align}>
      {message}
    </AppText>
  );
}
