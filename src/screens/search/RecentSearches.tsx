import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStoredData } from '../../appContext';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RaisedPressable } from '../../components/RaisedPressable';
import { Section } from '../../components/Section';
import { useLayout } from '../../components/useLayout';
import { colors, sizes, spacing } from '../../theme';

export function RecentSearches({ onPick }: { onPick: (query: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { searchEntries } = useStoredData();
  // In one column, more entries would push the saved places off the screen.
  const visibleEntryCount = useLayout().isWide ? 10 : 4;

  return (
    <Section title={t('search.recentSearches')}>
      <View style={styles.chips}>
        {searchEntries.slice(0, visibleEntryCount).map(({ id, query }) => (
          <RaisedPressable
            key={id}
            aria-label={query}
            onPress={() => onPick(query)}
            style={styles.chip}
            faceStyle={styles.chipFace}
          >
            <Icon name="clock-counter-clockwise" size={18} color={colors.textSecondary} />
            <AppText variant="strong" numberOfLines={1}>
              {query}
            </AppText>
          </RaisedPressable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
  chip: { maxWidth: '100%' },
  chipFace: {
    minHeight: sizes.parentTarget - sizes.edge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.l,
  },
});
