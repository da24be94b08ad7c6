import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices, useStoredData } from '../../appContext';
import { getPuzzle, PUZZLES } from '../../content/puzzles';
import type { Photo } from '../../domain/photo';
import { removePhoto } from '../../media/storedMedia';
import { centeredColumn, spacing } from '../../theme';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { Picture } from '../Picture';
import { useFailureReporter } from '../useFailureReporter';
import { useMediaContext } from '../useMediaContext';
import { useStoreWriter } from '../useStoreWriter';
import { AddPhotoButton } from './AddPhotoButton';
import { ChoiceGrid } from './ChoiceGrid';
import { ChoiceTile } from './ChoiceTile';
import type { PickerProps } from './pickerProps';

export function PuzzlePicker({ size, columnCount }: PickerProps): ReactElement {
  const { t } = useTranslation(['settings', 'content']);
  const { mediaFiles } = useServices();
  const { preferences, photos } = useStoredData();
  const { updatePreferences } = useStoreWriter();

  const selectedPhoto = photos.find(({ id }) => id === preferences.puzzleImageId);
  const selectedId = (selectedPhoto ?? getPuzzle(preferences.puzzleImageId)).id;
  const choices = [
    ...PUZZLES.map(({ id, image }) => ({ id, image, label: t(`content:puzzles.${id}`) })),
    // Oldest first, so that a new photo appears next to the button that added it.
    ...[...photos].reverse().map(({ id, path }, index) => ({
      id,
      image: { uri: mediaFiles.getUri(path) },
      label: t('photos.label', { number: index + 1 }),
    })),
  ];

  return (
    <View style={styles.picker}>
      <ChoiceGrid label={t('sections.puzzle')} size={size} columnCount={columnCount}>
        {choices.map(({ id, image, label }) => (
          <ChoiceTile
            key={id}
            label={label}
            size={size}
            isSelected={id === selectedId}
            onPress={() => updatePreferences({ puzzleImageId: id })}
          >
            <Picture source={image} width="100%" height="100%" resizeMode="cover" />
          </ChoiceTile>
        ))}
      </ChoiceGrid>
      <View style={styles.actions}>
        <AddPhotoButton />
        {selectedPhoto && <DeletePhotoButton photo={selectedPhoto} />}
      </View>
    </View>
  );
}

function DeletePhotoButton({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation('settings');
  const context = useMediaContext();
  const reportFailure = useFailureReporter();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    removePhoto(context, photo).catch(reportFailure);
  }

  return (
    <>
      <Button
        variant="plain"
        icon="trash"
        label={t('photos.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          illustration="deletion"
          title={t('photos.deleteTitle')}
          message={t('photos.deleteMessage')}
          confirmLabel={t('delete')}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.m },
  actions: { ...centeredColumn, gap: spacing.s },
});
