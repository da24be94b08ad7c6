import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../appContext';
import { Button } from '../../components/Button';
import { StartTripButton } from '../../components/StartTripButton';
import { useResetNavigation } from '../../components/useResetNavigation';
import { useStoreWriter } from '../../components/useStoreWriter';
import type { Place } from '../../domain/place';
import type { DestinationPurpose } from '../../routes';
import { markPlaceUsed } from '../../storage/places';
import type { TripController } from '../../trip/tripTypes';
import type { PreviewPlan } from './useTripPlan';

interface PreviewActionsProps {
  place: Place;
  plan: PreviewPlan;
  purpose: DestinationPurpose;
  onOpenTimer: () => void;
}

export function PreviewActions({
  place,
  plan,
  purpose,
  onOpenTimer,
}: PreviewActionsProps): ReactElement {
  const { t } = useTranslation();
  const { tripController } = useRuntime();
  const { writeData } = useStoreWriter();
  const resetNavigation = useResetNavigation();

  if (plan.status === 'denied' || plan.status === 'noFix' || plan.status === 'noRoute') {
    return <Button icon="timer" label={t('preview.setTimer')} onPress={onOpenTimer} />;
  }
  if (plan.status !== 'ready') return <StartTripButton startTrip={undefined} />;
  const { estimate } = plan;

  function driveToPlace(applyDestination: TripController['changeDestination']): void {
    writeData((context) => markPlaceUsed(context, place.id));
    applyDestination(place, estimate);
  }

  function redirectTrip(applyDestination: TripController['changeDestination']): void {
    driveToPlace(applyDestination);
    resetNavigation('Journey');
  }

  if (purpose === 'newTrip') {
    return <StartTripButton startTrip={() => driveToPlace(tripController.startLocationTrip)} />;
  }
  return (
    <>
      <Button
        icon="puzzle-piece"
        label={t('preview.keepPuzzle')}
        onPress={() => redirectTrip(tripController.changeDestination)}
      />
      <Button
        variant="secondary"
        label={t('preview.freshPuzzle')}
        onPress={() => redirectTrip(tripController.startLocationTrip)}
      />
    </>
  );
}
