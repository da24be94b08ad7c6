import NetInfo from '@react-native-community/netinfo';
import { createObservableValue, type ObservableValue } from '../domain/observableValue';
import type { AppState } from '../services';

export function createConnectivity(appState: ObservableValue<AppState>): ObservableValue<boolean> {
  // By default NetInfo polls a Google address, and the app makes no third-party request.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // An unknown state counts as connected, so that a request is at least attempted.
  const connectivity = createObservableValue(true);
  NetInfo.addEventListener(({ isConnected }) => connectivity.setValue(isConnected ?? true));

  // iOS does not deliver the changes that happen while the app is in the background.
  appState.subscribe(() => {
    if (appState.getSnapshot() === 'active') void NetInfo.refresh();
  });
  return connectivity;
}
