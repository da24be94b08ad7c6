import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** Small text at the end of the heading's row. */
  note?: string;
  children: ReactNode;
}

export function Section({ title, note, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText variant="section" role="heading">
          {title}
        </AppText>
        {note !== undefined && (
          <AppText variant="small" color={colors.textSecondary}>
            {note}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.s },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.m,
    paddingHorizontal: spacing.xs,
  },
});
