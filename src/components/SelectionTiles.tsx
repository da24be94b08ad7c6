import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStoredData } from '../appContext';
import { getBackground } from '../content/backgrounds';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { BackgroundThumbnail } from './BackgroundThumbnail';
import { Picture } from './Picture';
import { RaisedPressable } from './RaisedPressable';
import { Section } from './Section';
import { useLayout } from './useLayout';
import { useSelectedPuzzle, useSelectedVoice } from './useSelection';

/** The chosen puzzle, voice and background. Each tile opens its chooser. */
export function SelectionTiles(): ReactElement {
  const { t } = useTranslation(['app', 'content']);
  const navigation = useNavigation();
  const { isLargeText } = useLayout();
  const puzzle = useSelectedPuzzle();
  const voice = useSelectedVoice();
  const background = getBackground(useStoredData().preferences.backgroundId);

  const tiles = [
    {
      kind: 'puzzle',
      name: puzzle.name,
      picture: <Picture source={puzzle.image} width="100%" height="100%" />,
    },
    {
      kind: 'voice',
      name: voice.name,
      picture: <Picture source={voice.image} width="100%" height="100%" />,
    },
    {
      kind: 'background',
      name: t(`content:backgrounds.${background.id}`),
      picture: <BackgroundThumbnail background={background} />,
    },
  ] as const;
  const align = isLargeText ? 'left' : 'center';

  return (
    <Section title={t('preview.selectionTitle')}>
      <View style={[styles.tiles, !isLargeText && styles.row]}>
        {tiles.map(({ kind, name, picture }) => (
          <RaisedPressable
            key={kind}
            aria-label={`${t(`preview.${kind}`)}: ${name}`}
            radius={radii.card}
            style={!isLargeText && styles.equalWidth}
            faceStyle={[styles.face, isLargeText && styles.wideFace]}
            onPress={() => navigation.navigate('Chooser', { kind })}
          >
            <View style={[styles.picture, isLargeText && styles.smallPicture]}>{picture}</View>
            <View style={isLargeText && styles.equalWidth}>
              <AppText variant="small" color={colors.textSecondary} align={align} numberOfLines={1}>
                {t(`preview.${kind}`)}
              </AppText>
              <AppText variant="strong" align={align} numberOfLines={1}>
                {name}
              </AppText>
            </View>
          </RaisedPressable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.s },
  row: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
  face: { gap: spacing.xs, padding: 6 },
  wideFace: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  picture: { aspectRatio: 1, borderRadius: radii.thumbnail + 1, overflow: 'hidden' },
  smallPicture: { width: 88 },
});
