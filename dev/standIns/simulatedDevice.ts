import { createObservableValue, type WritableValue } from '../../src/domain/observableValue';
import type {
  AccessibilitySettings,
  AppState,
  Clock,
  PlaceService,
  Services,
} from '../../src/services';
import { createSimulatedBackButton, type SimulatedBackButton } from './simulatedBackButton';
import { createSimulatedCar, type SimulatedCar } from './simulatedCar';
import { createSimulatedLocation, type SimulatedLocation } from './simulatedLocation';
import { createSimulatedNetwork, type SimulatedNetwork } from './simulatedNetwork';

/** The services that the preview and the tests control, and the car that carries the device. */
export interface SimulatedDevice {
  car: SimulatedCar;
  location: SimulatedLocation;
  placeService: SimulatedNetwork;
  connectivity: WritableValue<boolean>;
  appState: WritableValue<AppState>;
  childLock: WritableValue<boolean>;
  keyboard: WritableValue<boolean>;
  accessibility: WritableValue<AccessibilitySettings>;
  backButton: SimulatedBackButton;
  keepAwake: Services['keepAwake'] & WritableValue<boolean>;
}

export function createSimulatedDevice(clock: Clock, backend: PlaceService): SimulatedDevice {
  const car = createSimulatedCar(clock);
  const connectivity = createObservableValue(true);
  const isScreenAwake = createObservableValue(false);

  return {
    car,
    location: createSimulatedLocation(car, clock),
    placeService: createSimulatedNetwork(car.observeRoutes(backend), connectivity),
    connectivity,
    appState: createObservableValue<AppState>('active'),
    childLock: createObservableValue(false),
    keyboard: createObservableValue(false),
    accessibility: createObservableValue<AccessibilitySettings>({
      textScale: 1,
      isReduceMotionEnabled: false,
    }),
    backButton: createSimulatedBackButton(),
    keepAwake: { ...isScreenAwake, setEnabled: isScreenAwake.setValue },
  };
}
