import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText, useFontStyle } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { ErrorText } from '../../components/ErrorText';
import { useStoreWriter } from '../../components/useStoreWriter';
import type { Place } from '../../domain/place';
import { collapseWhitespace } from '../../domain/whitespace';
import { renamePlace } from '../../storage/places';
import { colors, radii, spacing } from '../../theme';

const MAX_LABEL_LENGTH = 200;

interface RenamePlaceDialogProps {
  place: Place;
  onClose: () => void;
}

export function RenamePlaceDialog({ place, onClose }: RenamePlaceDialogProps): ReactElement {
  const { t } = useTranslation(['settings', 'app']);
  const { writeData } = useStoreWriter();
  const { fontFamily, fontSize } = useFontStyle('placeName');
  const [text, setText] = useState(place.label);
  const [error, setError] = useState<string | null>(null);

  function handleChangeText(newText: string): void {
    setText(newText);
    setError(null);
  }

  function handleSave(): void {
    // The name is the part before the first comma, so a leading comma would leave it empty.
    const label = collapseWhitespace(text).replace(/^[, ]+/, '');
    if (label === '') return setError(t('places.nameMissing'));
    if (writeData((context) => renamePlace(context, place.id, label))) onClose();
    // This dialog covers the notice that `writeData` shows.
    else setError(t('app:notices.saveFailed'));
  }

  function handleDismiss(): void {
    // Only Cancel discards typed text: Android's back button is also pressed to hide the keyboard.
    if (text === place.label) onClose();
  }

  return (
    <Dialog onDismiss={handleDismiss}>
      <AppText variant="section" role="heading">
        {t('places.nameLabel')}
      </AppText>
      <TextInput
        aria-label={t('places.nameLabel')}
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSave}
        autoFocus
        selectTextOnFocus
        disableFullscreenUI
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="submit"
        maxLength={MAX_LABEL_LENGTH}
        allowFontScaling={false}
        style={[styles.input, { fontFamily, fontSize }, error !== null && styles.invalidInput]}
      />
      {error !== null && <ErrorText message={error} align="left" />}
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('places.save')}
          onPress={handleSave}
          style={styles.action}
        />
        <Button
          variant="plain"
          label={t('app:common.cancel')}
          onPress={onClose}
          style={styles.action}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 56,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.s,
    borderWidth: 2,
    borderRadius: radii.thumbnail,
    borderColor: colors.link,
    outlineWidth: 0,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
  },
  invalidInput: { borderColor: colors.danger },
  // Reversed, so that Save comes first when large text stacks the buttons.
  actions: { flexDirection: 'row-reverse', flexWrap: 'wrap', gap: spacing.m },
  action: { flexGrow: 1 },
});
