import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import emptyAlbum from '../../../assets/images/states/empty-album.webp';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Picture } from '../../components/Picture';
import { useLayout } from '../../components/useLayout';
import { colors, spacing } from '../../theme';

export function EmptyAlbum(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, height, insets, isWide, isShort } = useLayout();
  const pictureSize = Math.min(width - 2 * spacing.margin, height * (isShort ? 0.62 : 0.44));

  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        isWide && styles.wideContent,
        { paddingBottom: insets.bottom + spacing.m },
      ]}
    >
      <Picture source={emptyAlbum} width={pictureSize} height={pictureSize} />
      <View style={[styles.text, isWide && styles.wideText]}>
        <AppText variant="figure" role="heading" align="center">
          {t('album.emptyTitle')}
        </AppText>
        <AppText color={colors.textSecondary} align="center">
          {t('album.emptyMessage')}
        </AppText>
        <Button
          icon="play"
          label={t('common.startTrip')}
          style={styles.button}
          onPress={() => navigation.navigate('Search', { purpose: 'newTrip' })}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.l,
    padding: spacing.margin,
  },
  wideContent: { flexDirection: 'row', gap: spacing.xxl },
  text: { width: '100%', gap: spacing.xs },
  wideText: { width: 350, flexShrink: 1 },
  button: { marginTop: spacing.margin },
});
