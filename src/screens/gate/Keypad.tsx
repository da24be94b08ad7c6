import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RaisedPressable } from '../../components/RaisedPressable';
import { useLayout } from '../../components/useLayout';
import { colors, radii, sizes, spacing } from '../../theme';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  disabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onSubmit: () => void;
}

export function Keypad({ disabled, onDigit, onDelete, onSubmit }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useLayout();
  const isCompact = height < 760;
  const gapStyle = { gap: isCompact ? spacing.xs : spacing.s };
  const keyProps = {
    disabled,
    isStretched: true,
    radius: radii.card,
    style: styles.key,
    faceStyle: styles.keyFace,
  };

  function renderDigit(digit: string): ReactElement {
    return (
      <RaisedPressable key={digit} aria-label={digit} onPress={() => onDigit(digit)} {...keyProps}>
        <AppText variant="title">{digit}</AppText>
      </RaisedPressable>
    );
  }

  return (
    <View style={[styles.keypad, gapStyle, disabled && styles.disabled]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join()} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <RaisedPressable
          aria-label={t('gate.deleteDigit')}
          color={colors.surfaceEdge}
          edgeColor={colors.surfaceMutedEdge}
          onPress={onDelete}
          {...keyProps}
        >
          <Icon name="backspace" size={28} />
        </RaisedPressable>
        {renderDigit('0')}
        <RaisedPressable
          aria-label={t('gate.submit')}
          color={colors.buttonPrimary}
          edgeColor={colors.buttonPrimaryEdge}
          onPress={onSubmit}
          {...keyProps}
        >
          <Icon name="check" size={28} />
        </RaisedPressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexGrow: 1, maxHeight: 380 },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.s },
  key: { flex: 1 },
  keyFace: { minHeight: sizes.parentTarget, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
