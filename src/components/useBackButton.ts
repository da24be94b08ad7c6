import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** While the screen has focus, Android's back button calls `onPress` and does nothing else. */
export function useBackButton(onPress?: () => void): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress?.();
        return true;
      });
      return () => subscription.remove();
    }, [onPress]),
  );
}
