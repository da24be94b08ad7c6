import { DevSettings } from 'react-native';
import type { LocationFix } from '../../src/domain/locationFix';
import type { Services } from '../../src/services';
import { createSimulatedCar } from '../standIns/simulatedCar';
import { createSimulatedLocation } from '../standIns/simulatedLocation';

// At a higher pace the car would pass 250 km/h, at which the app rejects a fix as implausible.
const PACE_BY_MENU_TITLE = {
  'Drive: simulate on time': 1,
  'Drive: simulate at 4x speed': 4,
  'Drive: simulate parking': 0,
};

type DriveServices = Pick<Services, 'location' | 'placeService' | 'clock'>;

/**
 * Adds developer menu items that switch between the phone's position and a simulated car.
 * In the fake region the car is the default, because the phone is probably far from that region.
 * Permissions always come from the phone.
 */
export function addDriveSimulator<BaseServices extends DriveServices>(
  services: BaseServices,
  { isFakeRegion }: { isFakeRegion: boolean },
): BaseServices {
  const car = createSimulatedCar(services.clock);
  const carLocation = createSimulatedLocation(car, services.clock);
  carLocation.conditions.permission = 'precise';
  let isSimulating = isFakeRegion;
  let lastPhoneFix: LocationFix | null = null;
  car.setPace(isSimulating ? 1 : 0);

  Object.entries(PACE_BY_MENU_TITLE).forEach(([title, pace]) => {
    DevSettings.addMenuItem(title, () => {
      // The car takes its route from the app's next route request.
      if (!isSimulating && !isFakeRegion && lastPhoneFix) car.setPosition(lastPhoneFix);
      isSimulating = true;
      car.setPace(pace);
    });
  });
  DevSettings.addMenuItem("Drive: use the phone's position", () => {
    isSimulating = false;
    car.setPace(0);
  });

  function watchPosition(listener: (fix: LocationFix) => void): () => void {
    const stopPhoneWatch = services.location.watchPosition((fix) => {
      lastPhoneFix = fix;
      if (!isSimulating) listener(fix);
    });
    const stopCarWatch = carLocation.watchPosition((fix) => {
      if (isSimulating) listener(fix);
    });
    return () => {
      stopPhoneWatch();
      stopCarWatch();
    };
  }

  return {
    ...services,
    placeService: car.observeRoutes(services.placeService),
    location: { ...services.location, watchPosition },
  };
}
