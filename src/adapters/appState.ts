import { AppState as NativeAppState } from 'react-native';
import { createObservableValue, type ObservableValue } from '../domain/observableValue';
import type { AppState } from '../services';

export function createAppState(): ObservableValue<AppState> {
  const appState = createObservableValue(toAppState(NativeAppState.currentState));
  NativeAppState.addEventListener('change', (status) => appState.setValue(toAppState(status)));
  return appState;
}

/** iOS can report `unknown` during launch, and follows it with a change event. */
function toAppState(status: string | null | undefined): AppState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}
