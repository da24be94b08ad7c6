import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, sizes } from '../theme';
import { AppText } from './AppText';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function TextLink({ label, onPress, style }: TextLinkProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.link, pressed && styles.pressed, style]}
    >
      <AppText variant="strong" color={colors.link}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.parentTarget, minWidth: sizes.parentTarget, justifyContent: 'center' },
  pressed: { opacity: 0.5 },
});
