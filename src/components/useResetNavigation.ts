import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that makes a screen the only one in the stack, so that nothing lies behind it. */
export function useResetNavigation(): (name: 'Home' | 'Journey' | 'Arrival') => void {
  const navigation = useNavigation();
  return useCallback((name) => navigation.reset({ index: 0, routes: [{ name }] }), [navigation]);
}
