import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import type { WritableValue } from './domain/observableValue';
import type { GateAttempts } from './domain/parentGate';
import { createParentPass, type ParentPass } from './domain/parentPass';
import type { Services } from './services';
import { createSoundController, type SoundController } from './sound/soundController';
import { createGateAttempts } from './storage/gateAttempts';
import { migrateDatabase } from './storage/migrations';
import { createStore, type Store } from './storage/store';
import { createQueryClient } from './trip/backendQueries';
import { createTripController } from './trip/tripController';
import type { TripController } from './trip/tripTypes';

/** The state that lives outside React, and so survives a render error. */
export interface AppRuntime {
  store: Store;
  queryClient: QueryClient;
  tripController: TripController;
  soundController: SoundController;
  parentPass: ParentPass;
  gateAttempts: WritableValue<GateAttempts>;
  dispose: () => void;
}

/** Throws when the database cannot be opened or migrated. */
export function createAppRuntime(services: Services, i18n: I18n): AppRuntime {
  migrateDatabase(services.database);
  const store = createStore(services);
  const queryClient = createQueryClient();
  const tripController = createTripController(services, queryClient);
  const soundController = createSoundController({ services, store, tripController, i18n });
  const parentPass = createParentPass(services.clock.getWallTimeMs);
  const unsubscribeFromAppState = services.appState.subscribe(() => {
    if (services.appState.getSnapshot() === 'background') parentPass.handleBackground();
  });

  return {
    store,
    queryClient,
    tripController,
    soundController,
    parentPass,
    gateAttempts: createGateAttempts(services),
    dispose() {
      unsubscribeFromAppState();
      soundController.dispose();
      tripController.dispose();
      queryClient.clear();
    },
  };
}
