import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useObservable, useRuntime } from '../appContext';
import { colors, radii, spacing } from '../theme';
import { useLayout } from './useLayout';

interface DialogProps {
  /** Called for Android's back button and a screen reader's escape gesture. */
  onDismiss: () => void;
  /** Usually a `StateMessage` and buttons. */
  children: ReactNode;
}

/** A parent's dialog, shown while it is mounted. It hides while the parent gate is showing. */
export function Dialog({ onDismiss, children }: DialogProps): ReactElement {
  const hasPass = useObservable(useRuntime().parentPass);
  const { insets, pageMargin, isShort } = useLayout();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={hasPass}
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ marginTop: insets.top }}
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: insets.bottom + spacing.l },
          ]}
        >
          <View
            collapsable={false}
            onAccessibilityEscape={onDismiss}
            style={[styles.card, { maxWidth: isShort ? 600 : 440, paddingHorizontal: pageMargin }]}
          >
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.l,
  },
  card: {
    width: '100%',
    gap: spacing.m,
    paddingVertical: spacing.margin,
    borderRadius: radii.board,
    backgroundColor: colors.background,
  },
});
