import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoredData } from '../../appContext';
import { BACKGROUNDS, getBackground } from '../../content/backgrounds';
import { BackgroundThumbnail } from '../BackgroundThumbnail';
import { useStoreWriter } from '../useStoreWriter';
import { ChoiceGrid } from './ChoiceGrid';
import { ChoiceTile } from './ChoiceTile';
import type { PickerProps } from './pickerProps';

export function BackgroundPicker({ size, columnCount }: PickerProps): ReactElement {
  const { t } = useTranslation(['settings', 'content']);
  const { updatePreferences } = useStoreWriter();
  const selectedBackground = getBackground(useStoredData().preferences.backgroundId);

  return (
    <ChoiceGrid label={t('sections.background')} size={size} columnCount={columnCount}>
      {BACKGROUNDS.map((background) => (
        <ChoiceTile
          key={background.id}
          label={t(`content:backgrounds.${background.id}`)}
          size={size}
          isSelected={background === selectedBackground}
          onPress={() => updatePreferences({ backgroundId: background.id })}
        >
          <BackgroundThumbnail background={background} />
        </ChoiceTile>
      ))}
    </ChoiceGrid>
  );
}
