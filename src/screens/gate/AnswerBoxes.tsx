import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useLayout } from '../../components/useLayout';
import { colors, radii, spacing } from '../../theme';

/** Every sum has two digits. */
export const ANSWER_LENGTH = 2;

export function AnswerBoxes({ digits }: { digits: string }): ReactElement {
  const { t } = useTranslation();
  const { height } = useLayout();
  const boxHeight = height < 700 ? 52 : 72;
  return (
    <View accessible aria-label={`${t('gate.answer')}: ${digits}`} style={styles.row}>
      {Array.from({ length: ANSWER_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.box, { height: boxHeight }, index === digits.length && styles.activeBox]}
        >
          {index === digits.length ? (
            <View style={styles.caret} />
          ) : (
            <AppText variant="childTitle">{digits[index]}</AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.m },
  box: {
    width: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.thumbnail,
    borderColor: colors.controlOff,
    backgroundColor: colors.background,
  },
  activeBox: { borderWidth: 3, borderColor: colors.link, backgroundColor: colors.surface },
  caret: { width: 2.5, height: '45%', borderRadius: 2, backgroundColor: colors.link },
});
