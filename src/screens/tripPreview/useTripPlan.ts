import { useEffect, useState } from 'react';
import { useObservable, useRuntime, useServices } from '../../appContext';
import type { LocationPermission } from '../../domain/locationFix';
import type { Unsubscribe } from '../../domain/observableValue';
import type { Place } from '../../domain/place';
import type { TripPlan } from '../../trip/tripTypes';

const REFRESH_INTERVAL_MS = 60_000;

export type PreviewPlan = TripPlan | { status: 'denied' };

interface TripPlanState {
  plan: PreviewPlan;
  isApproximate: boolean;
  retryPlanning: () => void;
}

/** Asks for the location permission once, then keeps an estimate to `place` up to date. */
export function useTripPlan(place: Place): TripPlanState {
  const { tripController } = useRuntime();
  const { appState, clock, connectivity } = useServices();
  const isOnline = useObservable(connectivity);
  const isForeground = useObservable(appState) !== 'background';
  const permission = useLocationPermission();
  const [plan, setPlan] = useState<TripPlan>({ status: 'locating' });
  const [attemptCount, setAttemptCount] = useState(1);
  const isGranted = permission === 'precise' || permission === 'approximate';

  const canPlan = isGranted && isForeground;
  const isRouted = plan.status === 'ready' && !plan.estimate.isRough;

  useEffect(() => {
    if (canPlan) return tripController.planTrip(place, setPlan);
  }, [tripController, place, canPlan, isOnline, attemptCount]);

  // The car may already be moving, and a stale first estimate would reveal pieces at once.
  useEffect(() => {
    if (!canPlan || !isRouted) return;
    let stopPlanning: Unsubscribe | undefined;
    const cancelTimeout = clock.scheduleTimeout(() => {
      stopPlanning = tripController.planTrip(place, (nextPlan) => {
        if (nextPlan.status === 'ready') setPlan(nextPlan);
      });
    }, REFRESH_INTERVAL_MS);
    return () => {
      cancelTimeout();
      stopPlanning?.();
    };
  }, [tripController, clock, place, plan, canPlan, isRouted]);

  return {
    plan: isGranted || permission === null ? plan : { status: 'denied' },
    isApproximate: permission === 'approximate',
    retryPlanning: () => setAttemptCount((count) => count + 1),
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
    void parentPass.keepPassDuring(location.requestPermission).then(setPermission);
  }, [location, parentPass]);

  // The parent may have changed the permission in the system settings.
  useEffect(() => {
    if (hasAsked && isActive) void location.getPermission().then(setPermission);
  }, [location, hasAsked, isActive]);

  return permission;
}
