import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStoredData } from '../../appContext';
import { Icon } from '../../components/Icon';
import { RoundButton } from '../../components/RoundButton';
import { useStoreWriter } from '../../components/useStoreWriter';
import { colors, radii, sizes } from '../../theme';

/** `isSilenced` shows the music as off, whatever the preference, and disables the button. */
export function MusicButton({ isSilenced }: { isSilenced: boolean }): ReactElement {
  const { t } = useTranslation();
  const { updatePreferences } = useStoreWriter();
  const isOn = useStoredData().preferences.musicOn && !isSilenced;

  return (
    <RoundButton
      role="switch"
      aria-label={t('journey.music')}
      aria-checked={isOn}
      disabled={isSilenced}
      size={sizes.childTarget}
      onPress={() => updatePreferences({ musicOn: !isOn })}
    >
      <Icon name="music-notes" size={32} color={isOn ? colors.textDisplay : colors.controlOff} />
      {!isOn && <View style={styles.slash} />}
    </RoundButton>
  );
}

const styles = StyleSheet.create({
  slash: {
    position: 'absolute',
    width: 48,
    height: 8,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.round,
    backgroundColor: colors.textDisplay,
    transform: [{ rotate: '45deg' }],
  },
});
