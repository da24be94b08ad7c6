import { useEffect, useState } from 'react';
import { useObservable, useRuntime, useServices } from '../../appContext';
import type { LocationPermission } from '../../domain/locationFix';
import type { Place } from '../../domain/place';
import type { TripPlan } from '../../trip/tripTypes';

export type PreviewPlan = TripPlan | { status: 'denied' };

interface TripPlanState {
  plan: PreviewPlan;
  isApproximate: boolean;
  retry: () => void;
}

/** Asks for the location permission once, then finds the first estimate to `place`. */
export function useTripPlan(place: Place): TripPlanState {
  const { tripController } = useRuntime();
  const permission = useLocationPermission();
  const [plan, setPlan] = useState<TripPlan>({ status: 'locating' });
  const [attemptCount, setAttemptCount] = useState(1);
  const isGranted = permission === 'precise' || permission === 'approximate';

  useEffect(() => {
    if (isGranted) return tripController.planTrip(place, setPlan);
  }, [tripController, place, isGranted, attemptCount]);

  return {
    plan: isGranted || permission === null ? plan : { status: 'denied' },
    isApproximate: permission === 'approximate',
    retry: () => setAttemptCount((count) => count + 1),
  };
}

/** Null until the first request has been answered. */
function useLocationPermission(): LocationPermission | null {
  const { location, appState } = useServices();
  const { parentPass } = useRuntime();
  const isActive = useObservable(appState) === 'active';
  const [permission, setPermission] = useState<LocationPermission | null>(null);
  const hasAsked = permission !== null;

  useEffect(() => {
    void parentPass.keepDuring(location.requestPermission).then(setPermission);
  }, [location, parentPass]);

  // The parent may have changed the permission in the system settings.
  useEffect(() => {
    if (hasAsked && isActive) void location.getPermission().then(setPermission);
  }, [location, hasAsked, isActive]);

  return permission;
}
