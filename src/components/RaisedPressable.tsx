import type { ReactElement, ReactNode } from 'react';
import { Pressable, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../appContext';
import { RaisedSurface, type SurfaceAppearance } from './RaisedSurface';

export interface RaisedPressableProps extends SurfaceAppearance, AccessibilityProps {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every button: a `RaisedSurface` with a pressed state and haptic feedback. */
export function RaisedPressable({
  onPress,
  disabled = false,
  color,
  edgeColor,
  edgeHeight,
  radius,
  isStretched,
  faceStyle,
  style,
  children,
  ...accessibilityProps
}: RaisedPressableProps): ReactElement {
  const { haptics } = useServices();

  function handlePress(): void {
    haptics.playFeedback('tap');
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={style}
      {...accessibilityProps}
    >
      {({ pressed }) => (
        <RaisedSurface
          color={color}
          edgeColor={edgeColor}
          edgeHeight={edgeHeight}
          radius={radius}
          isPressed={pressed}
          faceStyle={faceStyle}
          isStretched={isStretched}
          style={isStretched && { flexGrow: 1 }}
        >
          {children}
        </RaisedSurface>
      )}
    </Pressable>
  );
}
