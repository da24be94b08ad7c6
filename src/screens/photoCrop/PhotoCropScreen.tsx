import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { ParentScreen } from '../../components/ParentScreen';
import { RaisedSurface } from '../../components/RaisedSurface';
import { useLayout, type Layout } from '../../components/useLayout';
import { useMediaContext } from '../../components/useMediaContext';
import { getInitialCrop, roundCrop } from '../../media/squareCrop';
import { addPhoto } from '../../media/storedMedia';
import type { ScreenProps } from '../../routes';
import { radii, spacing } from '../../theme';
import { CropControls } from './CropControls';
import { CropFrame } from './CropFrame';

const FRAME_PADDING = 10;

/** Leaves room beside or below the frame, where a swipe scrolls and does not drag the photo. */
function getFrameSize({ width, height, isWide }: Layout): number {
  const outerSize = isWide
    ? Math.min(width * 0.48, height * 0.7, 560)
    : Math.min(width - 2 * spacing.margin, height * 0.42);
  return Math.floor(outerSize) - 2 * FRAME_PADDING;
}

export function PhotoCropScreen({ navigation, route }: ScreenProps<'PhotoCrop'>): ReactElement {
  const { photo } = route.params;
  const { t } = useTranslation('settings');
  const layout = useLayout();
  const context = useMediaContext();
  const { photoLibrary, logger } = context;
  const [crop, setCrop] = useState(() => getInitialCrop(photo));
  const [isDragging, setIsDragging] = useState(false);
  const [saveStatus, setSaveStatus] = useState<'idle' | 'saving' | 'failed'>('idle');
  const isSaving = saveStatus === 'saving';

  useEffect(() => {
    return navigation.addListener('beforeRemove', () => {
      photoLibrary
        .discardPhoto(photo)
        .catch((error: unknown) => logger.logWarning('Failed to delete a picked photo', error));
    });
  }, [navigation, photoLibrary, photo, logger]);

  async function savePhoto(): Promise<void> {
    setSaveStatus('saving');
    try {
      await addPhoto(context, photo, roundCrop(crop));
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      logger.logWarning('Failed to save a photo', error);
      setSaveStatus('failed');
    }
  }

  const saveAction = (
    <>
      {saveStatus === 'failed' && <ErrorText message={t('crop.failed')} />}
      <Button
        label={isSaving ? t('crop.saving') : t('crop.save')}
        disabled={isSaving}
        onPress={savePhoto}
      />
    </>
  );

  return (
    <ParentScreen
      title={t('crop.title')}
      isFullWidth
      isScrollEnabled={!isDragging}
      onClose={navigation.goBack}
      footer={!layout.isWide && saveAction}
    >
      <View style={layout.isWide ? styles.row : styles.column}>
        <RaisedSurface radius={radii.board} style={styles.board} faceStyle={styles.boardFace}>
          <CropFrame
            photo={photo}
            crop={crop}
            size={getFrameSize(layout)}
            onCropChange={setCrop}
            onDraggingChange={setIsDragging}
          />
        </RaisedSurface>
        <View style={[styles.column, layout.isWide && styles.sideColumn]}>
          <CropControls photo={photo} crop={crop} onCropChange={setCrop} />
          {layout.isWide && saveAction}
        </View>
      </View>
    </ParentScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl },
  column: { gap: spacing.m },
  sideColumn: { flex: 1, maxWidth: 420, justifyContent: 'center' },
  board: { alignSelf: 'center' },
  boardFace: { padding: FRAME_PADDING },
});
