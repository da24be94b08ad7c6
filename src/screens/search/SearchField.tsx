import { MAX_QUERY_LENGTH } from '@child-travel-time/contract/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, TextInput } from 'react-native';
import { useFontStyle } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RaisedSurface } from '../../components/RaisedSurface';
import { useLayout } from '../../components/useLayout';
import { colors, sizes, spacing } from '../../theme';

interface SearchFieldProps {
  text: string;
  isSearching: boolean;
  autoFocus: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField({
  text,
  isSearching,
  autoFocus,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText, isNarrow } = useLayout();
  // A line height misplaces the text of a single-line input on iOS.
  const { fontFamily, fontSize } = useFontStyle('rowTitle');
  return (
    <RaisedSurface radius={28} faceStyle={styles.field}>
      {isSearching ? (
        <ActivityIndicator
          aria-label={t('search.loading')}
          color={colors.link}
          style={styles.spinner}
        />
      ) : (
        <Icon name="magnifying-glass" />
      )}
      <TextInput
        aria-label={t('search.fieldLabel')}
        value={text}
        onChangeText={onChangeText}
        placeholder={isLargeText || isNarrow ? t('search.fieldLabel') : t('search.placeholder')}
        placeholderTextColor={colors.textSecondary}

        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCorrect={false}
        allowFontScaling={false}
        enterKeyHint="search"
        disableFullscreenUI
        style={[styles.input, { fontFamily, fontSize }]}
      />
      {text !== '' && (
        <Pressable
          role="button"
          aria-label={t('search.clear')}
          onPress={() => onChangeText('')}
          style={({ pressed }) => [styles.clearButton, pressed && styles.pressed]}
        >
          <Icon name="x-circle" color={colors.textSecondary} />
        </Pressable>
      )}
    </RaisedSurface>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    paddingLeft: spacing.l,
    paddingRight: spacing.xs,
  },
  spinner: { width: 24 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 56,
    paddingVertical: spacing.s,
    color: colors.textPrimary,
  },
  clearButton: {
    width: sizes.parentTarget,
    height: sizes.parentTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.5 },
});
