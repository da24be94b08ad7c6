import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes } from '../theme';

export interface SurfaceAppearance {
  color?: string;
  edgeColor?: string;
  edgeHeight?: number;
  radius?: number;
  /**
   * Grows the face to a height that the layout gives from outside. It is off by default, because
   * Yoga would otherwise stretch a surface whose height comes from its content.
   */
  isStretched?: boolean;
  /** The layout of the children. */
  faceStyle?: StyleProp<ViewStyle>;
}

interface RaisedSurfaceProps extends SurfaceAppearance {
  isPressed?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A face above a solid lower edge. While `isPressed`, the face moves down by `edgeHeight`. */
export function RaisedSurface({
  color = colors.surface,
  edgeColor = colors.surfaceEdge,
  edgeHeight = sizes.edge,
  radius = radii.panel,
  isPressed = false,
  isStretched = false,
  faceStyle,
  style,
  children,
}: RaisedSurfaceProps): ReactElement {
  return (
    <View style={[{ paddingBottom: edgeHeight }, style]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          { top: edgeHeight, backgroundColor: edgeColor, borderRadius: radius },
        ]}
      />
      <View
        style={[
          { flexGrow: isStretched ? 1 : 0, backgroundColor: color, borderRadius: radius },
          { transform: [{ translateY: isPressed ? edgeHeight : 0 }] },
          faceStyle,
        ]}
      >
        {children}
      </View>
    </View>
  );
}
