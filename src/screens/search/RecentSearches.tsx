import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStoredData } from '../../appContext';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RaisedPressable } from '../../components/RaisedPressable';
import { Section } from '../../components/Section';
import { colors, sizes, spacing } from '../../theme';

const VISIBLE_ENTRY_COUNT = 6;

export function RecentSearches({
  onPick,
}: {
  onPick: (query: string) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { searchEntries } = useStoredData();
  if (searchEntries.length === 0) return null;

  return (
    <Section title={t('search.recentSearches')}>
      <View style={styles.chips}>
        {searchEntries.slice(0, VISIBLE_ENTRY_COUNT).map(({ id, query }) => (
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
