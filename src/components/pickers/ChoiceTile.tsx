import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { RaisedPressable } from '../RaisedPressable';
import { useLayout } from '../useLayout';
import type { PickerSize } from './pickerProps';

const BORDER_WIDTH = 3;

interface ChoiceTileProps {
  label: string;
  size: PickerSize;
  isSelected: boolean;
  /** Text under the picture. */
  caption?: string;
  /** The mark of a selected tile. */
  markIcon?: IconName;
  onPress: () => void;
  /** A picture that fills a square. */
  children: ReactNode;
}

export function ChoiceTile({
  label,
  size,
  isSelected,
  caption,
  markIcon = 'check',
  onPress,
  children,
}: ChoiceTileProps): ReactElement {
  const { isLargeText } = useLayout();
  const isLarge = size === 'large';
  const radius = isLarge ? radii.card : radii.thumbnail;
  const padding = isLarge || caption !== undefined ? BORDER_WIDTH : 0;
  const markSize = isLarge ? 36 : 26;

  return (
    <RaisedPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      radius={radius}
      edgeColor={isSelected ? colors.linkEdge : colors.surfaceEdge}
      faceStyle={[styles.face, { padding }, isSelected && styles.selectedFace]}
    >
      <View style={[styles.picture, { borderRadius: radius - BORDER_WIDTH - padding }]}>
        <View style={StyleSheet.absoluteFill}>{children}</View>
      </View>
      {caption !== undefined && (
        <AppText
          variant="caption"
          fixedSize={isLargeText ? 22 : undefined}
          align="center"
          style={styles.caption}
        >
          {caption}
        </AppText>
      )}
      {isSelected && (
        <View style={[styles.mark, { width: markSize, height: markSize }]}>
          <Icon name={markIcon} size={markSize * 0.55} color={colors.textOnDark} />
        </View>
      )}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: { borderWidth: BORDER_WIDTH, borderColor: colors.surface },
  selectedFace: { borderColor: colors.link },
  picture: { aspectRatio: 1, overflow: 'hidden', backgroundColor: colors.surfaceEdge },
  caption: { paddingTop: spacing.xs, paddingBottom: 2 },
  mark: {
    position: 'absolute',
    top: -10,
    right: -10,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.link,
  },
});
