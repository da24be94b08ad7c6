import { Keyboard } from 'react-native';
import { createObservableValue, type ObservableValue } from '../domain/observableValue';

export function createKeyboard(): ObservableValue<boolean> {
  const isVisible = createObservableValue(Keyboard.isVisible());
  // Android sends only the `Did` events.
  Keyboard.addListener('keyboardDidShow', () => isVisible.setValue(true));
  Keyboard.addListener('keyboardDidHide', () => isVisible.setValue(false));
  return isVisible;
}
