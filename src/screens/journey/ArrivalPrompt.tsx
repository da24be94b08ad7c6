import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { sizes } from '../../theme';
import type { Frame } from './journeyLayout';

/** A button on the board's lower edge, shown for a probable but unconfirmed arrival. */
export function ArrivalPrompt({
  board,
  onPress,
}: {
  board: Frame;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      style={[
        styles.prompt,
        {
          left: board.left,
          width: board.width,
          top: board.top + board.height - sizes.parentTarget * 0.75,
        },
      ]}
    >
      <Button
        variant="plain"
        icon="flag-checkered"
        label={t('journey.arrivalPrompt')}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({ prompt: { position: 'absolute', alignItems: 'center' } });
