import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ParentScreen } from '../../components/ParentScreen';
import { BackgroundPicker } from '../../components/pickers/BackgroundPicker';
import { PuzzlePicker } from '../../components/pickers/PuzzlePicker';
import { VoicePicker } from '../../components/pickers/VoicePicker';
import { useLayout } from '../../components/useLayout';
import type { ScreenProps } from '../../routes';

/** Below this, a second row of voices would push the record button out of view. */
const TWO_VOICE_ROWS_MIN_HEIGHT = 800;

export function ChooserScreen({ navigation, route }: ScreenProps<'Chooser'>): ReactElement {
  const { t } = useTranslation('settings');
  const { isWide, isTablet, height } = useLayout();
  const isTallPhone = !isWide && height >= TWO_VOICE_ROWS_MIN_HEIGHT;
  const { kind } = route.params;

  return (
    <ParentScreen
      title={t(`chooser.titles.${kind}`)}
      isFullWidth={isTablet || kind !== 'voice'}
      isFooterCompact
      footer={<Button icon="check" label={t('chooser.done')} onPress={navigation.goBack} />}
    >
      <View style={isTablet && styles.centered}>
        {kind === 'puzzle' && <PuzzlePicker size="large" columnCount={isWide ? 5 : 2} />}
        {kind === 'background' && <BackgroundPicker size="large" columnCount={isWide ? 6 : 3} />}
        {kind === 'voice' && <VoicePicker size="large" columnCount={isTallPhone ? 2 : 3} />}
      </View>
    </ParentScreen>
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } });
