import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { ValueSlider } from '../../components/ValueSlider';
import type { PickedPhoto, SquareCrop } from '../../media/mediaServices';
import { getMaxZoom, getZoom, moveCrop, zoomCrop } from '../../media/squareCrop';
import { colors, spacing } from '../../theme';

/** The fraction of the crop's side that one press moves it. */
const STEP_FRACTION = 0.1;

// `direction` is that of the photo; the crop moves the opposite way.
const MOVES = [
  { direction: 'left', stepX: 1, stepY: 0 },
  { direction: 'up', stepX: 0, stepY: 1 },
  { direction: 'down', stepX: 0, stepY: -1 },
  { direction: 'right', stepX: -1, stepY: 0 },
] as const;

interface CropControlsProps {
  photo: PickedPhoto;
  crop: SquareCrop;
  onCropChange: (crop: SquareCrop) => void;
}

/** Does what dragging and pinching do, for a screen reader or a single tap. */
export function CropControls({ photo, crop, onCropChange }: CropControlsProps): ReactElement {
  const { t } = useTranslation('settings');
  const stepPx = crop.size * STEP_FRACTION;

  return (
    <Panel contentStyle={styles.panel}>
      <AppText color={colors.textSecondary} align="center">
        {t('crop.hint')}
      </AppText>
      {getMaxZoom(photo) > 1 && (
        <ValueSlider
          label={t('crop.zoom')}
          minimumIcon="magnifying-glass-minus"
          maximumIcon="magnifying-glass-plus"
          minimumValue={1}
          maximumValue={getMaxZoom(photo)}
          value={getZoom(photo, crop)}
          onValueChange={(zoom) => onCropChange(zoomCrop(photo, crop, zoom))}
        />
      )}
      <View style={styles.arrows}>
        {MOVES.map(({ direction, stepX, stepY }) => {
          const movedCrop = moveCrop(photo, crop, stepX * stepPx, stepY * stepPx);
          return (
            <IconButton
              key={direction}
              icon={`arrow-${direction}`}
              tint="blue"
              label={t(`crop.move.${direction}`)}
              disabled={movedCrop.x === crop.x && movedCrop.y === crop.y}
              onPress={() => onCropChange(movedCrop)}
            />
          );
        })}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingVertical: spacing.m },
  arrows: { flexDirection: 'row', justifyContent: 'center', gap: spacing.l },
});
