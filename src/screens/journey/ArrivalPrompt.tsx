import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { spacing } from '../../theme';
import type { JourneyLayout } from './journeyLayout';

interface ArrivalPromptProps {
  layout: JourneyLayout;
  onPress: () => void;
}

/** A button for a probable but unconfirmed arrival. It covers neither a piece nor the car. */
export function ArrivalPrompt({ layout, onPress }: ArrivalPromptProps): ReactElement {
  const { t } = useTranslation();
  const { header, board } = layout;
  const isBesideBoard = header.left >= board.left + board.width;
  const frameAbove = isBesideBoard ? header : board;
  const top = frameAbove.top + frameAbove.height + (isBesideBoard ? spacing.xs : -spacing.m);

  return (
    <View style={[styles.prompt, { top, left: frameAbove.left, width: frameAbove.width }]}>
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
