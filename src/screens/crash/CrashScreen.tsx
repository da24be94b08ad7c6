import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { StateMessage } from '../../components/StateMessage';
import { useLayout } from '../../components/useLayout';
import { colors, spacing } from '../../theme';

export type CrashCause = 'storage' | 'render';

export function CrashScreen({
  cause,
  onRetry,
}: {
  cause: CrashCause;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { insets } = useLayout();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <StateMessage
          illustration="crash"
          title={t('crash.title')}
          message={cause === 'storage' ? t('crash.storageMessage') : t('crash.message')}
        />
        <Button
          icon="play"
          label={cause === 'storage' ? t('common.tryAgain') : t('crash.action')}
          onPress={onRetry}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.margin,
  },
});
