import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../appContext';

/** While the screen has focus, Android's back button calls `onPress` and does nothing else. */
export function useBackButton(onPress?: () => void): void {
  const { backButton } = useServices();
  useFocusEffect(
    useCallback(() => backButton.interceptPresses(() => onPress?.()), [backButton, onPress]),
  );
}
