import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../appContext';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { useResetNavigation } from './useResetNavigation';

interface StartTripButtonProps {
  /** Undefined while the trip cannot start. */
  startTrip: (() => void) | undefined;
}

/** Starts a trip and opens Journey, after asking to end the open trip if there is one. */
export function StartTripButton({ startTrip }: StartTripButtonProps): ReactElement {
  const { t } = useTranslation();
  const { tripController, parentPass } = useRuntime();
  const resetNavigation = useResetNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  function startAndOpenJourney(): void {
    setIsConfirming(false);
    startTrip?.();
    resetNavigation('Journey');
  }

  function handlePress(): void {
    // Opening Journey ends the pass, so a second tap during the cross-fade finds none.
    if (!parentPass.getSnapshot()) return;
    const state = tripController.getSnapshot()?.state;
    if (state === 'active' || state === 'paused') setIsConfirming(true);
    else startAndOpenJourney();
  }

  return (
    <>
      <Button icon="play" label={t('common.start')} disabled={!startTrip} onPress={handlePress} />
      {isConfirming && (
        <ConfirmDialog
          illustration="endTrip"
          title={t('replaceTrip.title')}
          message={t('replaceTrip.message')}
          confirmLabel={t('replaceTrip.confirm')}
          onConfirm={startAndOpenJourney}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
