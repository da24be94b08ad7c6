import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that replaces the whole navigation stack with the screen `name`. */
export function useResetNavigation(): (name: 'Home' | 'Journey' | 'Arrival') => void {
  const navigation = useNavigation();
  return useCallback((name) => navigation.reset({ index: 0, routes: [{ name }] }), [navigation]);
}
