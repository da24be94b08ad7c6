import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime, useTrip } from '../appContext';
import type { DestinationPurpose } from '../routes';
import { markPlaceUsed } from '../storage/places';
import { centeredColumn } from '../theme';
import { Button } from './Button';
import { ParentScreen, type ParentScreenProps } from './ParentScreen';
import { ReplaceTripDialog } from './ReplaceTripDialog';
import { useResetNavigation } from './useResetNavigation';
import { useStoreWriter } from './useStoreWriter';

/** The two ways to use what the screen has set up. */
interface TripActions {
  /** Starts a new trip, which ends the open one. */
  startTrip: () => void;
  /** Continues the open trip with its pieces. */
  redirectTrip: () => void;
}

interface TripSetupScreenProps extends ParentScreenProps {
  purpose: DestinationPurpose;
  placeId: string | null;
  /** Null while the trip cannot start. */
  actions: TripActions | null;
}

/** A parent screen that leads to Journey. Without a `footer`, it shows the buttons for `actions`. */
export function TripSetupScreen({
  purpose,
  placeId,
  actions,
  footer,
  children,
  ...screenProps
}: TripSetupScreenProps): ReactElement {
  const { t } = useTranslation();
  const { parentPass } = useRuntime();
  const { writeData } = useStoreWriter();
  const resetNavigation = useResetNavigation();
  const tripState = useTrip()?.state;
  const hasOpenTrip = tripState === 'active' || tripState === 'paused';

  const [isConfirming, setIsConfirming] = useState(false);

  function openJourney(actionName: keyof TripActions): void {
    // Journey revokes the pass, so a second tap during the cross-fade finds none.
    if (!actions || !parentPass.getSnapshot()) return;
    setIsConfirming(false);
    if (placeId !== null) writeData((context) => markPlaceUsed(context, placeId));
    actions[actionName]();
    resetNavigation('Journey');
  }

  function requestStart(): void {
    if (tripState) setIsConfirming(true);
    else openJourney('startTrip');
  }

  // The trip may have arrived while the parent was choosing, which leaves no puzzle to keep.
  const canKeepPuzzle = purpose === 'changeDestination' && hasOpenTrip;
  const mainButton = canKeepPuzzle ? (
    <Button
      icon="puzzle-piece"
      label={t('preview.keepPuzzle')}
      disabled={!actions}
      onPress={() => openJourney('redirectTrip')}
    />
  ) : (
    <Button icon="play" label={t('common.start')} disabled={!actions} onPress={requestStart} />
  );

  return (
    <ParentScreen {...screenProps} footer={footer ?? mainButton} isFooterCompact>
      {children}
      {canKeepPuzzle && actions && (
        <Button
          variant="secondary"
          label={t('preview.newPuzzle')}
          style={centeredColumn}
          onPress={() => openJourney('startTrip')}
        />
      )}
      {isConfirming && (
        <ReplaceTripDialog
          hasArrived={tripState === 'arrived'}
          onConfirm={() => openJourney('startTrip')}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ParentScreen>
  );
}
