import { useIsFocused, useNavigation, StackActions } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useObservable, useRuntime } from '../../appContext';
import { ParentGate } from './ParentGate';

/**
 * Puts the parent gate in front of a parent screen. When the pass is revoked while the screen is
 * open, the screen stays mounted behind the gate, so that nothing typed is lost.
 */
export function GuardedScreen({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const hasPass = useObservable(useRuntime().parentPass);
  const isFocused = useIsFocused();
  const [wasOpened, setWasOpened] = useState(hasPass);
  if (hasPass && !wasOpened) setWasOpened(true);

  return (
    <View style={styles.screen}>
      <View aria-hidden={!hasPass} style={[styles.screen, !hasPass && styles.inert]}>
        {wasOpened && children}
      </View>
      {!hasPass && (isFocused || !wasOpened) && (
        <ParentGate onCancel={() => navigation.dispatch(StackActions.popToTop())} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
