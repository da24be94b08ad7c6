import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ParentScreen } from '../../components/ParentScreen';
import { BackgroundPicker } from '../../components/pickers/BackgroundPicker';
import { PuzzlePicker } from '../../components/pickers/PuzzlePicker';
import { VoicePicker } from '../../components/pickers/VoicePicker';
import { useLayout } from '../../components/useLayout';
import type { ScreenProps } from '../../routes';

export function ChooserScreen({ navigation, route }: ScreenProps<'Chooser'>): ReactElement {
  const { t } = useTranslation('settings');
  const { isWide } = useLayout();
  const { kind } = route.params;

  return (
    <ParentScreen
      title={t(`chooser.titles.${kind}`)}
      isFullWidth={kind !== 'voice'}
      footer={<Button icon="check" label={t('chooser.done')} onPress={navigation.goBack} />}
    >
      {kind === 'puzzle' && <PuzzlePicker size="large" columnCount={isWide ? 4 : 2} />}
      {kind === 'background' && <BackgroundPicker size="large" columnCount={isWide ? 6 : 3} />}
      {kind === 'voice' && <VoicePicker size="large" />}
    </ParentScreen>
  );
}
