import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime, useStoredData } from '../../appContext';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListPanel } from '../../components/ListPanel';
import { ListRow } from '../../components/ListRow';
import { ToggleRow } from '../../components/ToggleRow';
import { useLayout } from '../../components/useLayout';
import { useResetNavigation } from '../../components/useResetNavigation';
import { useStoreWriter } from '../../components/useStoreWriter';
import type { TripView } from '../../trip/tripTypes';
import { MenuHeader } from './MenuHeader';
import { Sheet } from './Sheet';
import { TimerExtensions } from './TimerExtensions';

export function ParentMenu({
  trip,
  onClose,
}: {
  trip: TripView;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resetNavigation = useResetNavigation();
  const { tripController } = useRuntime();
  const { preferences } = useStoredData();
  const { updatePreferences } = useStoreWriter();
  const { isWide } = useLayout();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);

  function createClosingHandler(action: () => void): () => void {
    return () => {
      action();
      onClose();
    };
  }

  const confirmArrival = createClosingHandler(tripController.confirmArrival);

  const switches = (
    <ListPanel>
      <ToggleRow
        icon="speaker-high"
        tint="green"
        title={t('menu.voice')}
        isOn={preferences.voiceOn}
        onChange={(voiceOn) => updatePreferences({ voiceOn })}
      />
      <ToggleRow
        icon="moon"
        tint="violet"
        title={t('menu.nightMode')}
        detail={t('menu.nightModeDetail')}
        isOn={trip.isNightMode}
        onChange={tripController.setNightMode}
      />
    </ListPanel>
  );
  const primaryControls = (
    <>
      <Button icon="flag-checkered" label={t('menu.arrived')} onPress={confirmArrival} />
      {trip.mode === 'timer' && <TimerExtensions remainingMinutes={trip.displayedMinutes} />}
      {isWide && switches}
    </>
  );
  const secondaryControls = (
    <ListPanel>
      {trip.state === 'paused' ? (
        <ListRow
          icon="play"
          tint="blue"
          title={t('menu.resume')}
          detail={t('menu.resumeDetail')}
          onPress={createClosingHandler(tripController.resumeTrip)}
        />
      ) : (
        <ListRow
          icon="pause"
          tint="blue"
          title={t('menu.pause')}
          detail={t('menu.pauseDetail')}
          onPress={createClosingHandler(tripController.pauseTrip)}
        />
      )}
      <ListRow
        icon="signpost"
        tint="violet"
        title={t('menu.changeDestination')}
        detail={t('menu.changeDestinationDetail')}
        hasChevron
        onPress={() => navigation.navigate('Search', { purpose: 'changeDestination' })}
      />
      <ListRow
        icon="house"
        tint="yellow"
        title={t('menu.goHome')}
        detail={t('menu.goHomeDetail')}
        onPress={() => resetNavigation('Home')}
      />
      <ListRow
        icon="stop-circle"
        tint="red"
        title={t('menu.end')}
        detail={t('menu.endDetail')}
        isDestructive
        onPress={() => setIsConfirmingEnd(true)}
      />
    </ListPanel>
  );

  return (
    <Sheet header={<MenuHeader trip={trip} onClose={onClose} />} onDismiss={onClose}>
      <Columns
        first={primaryControls}
        second={
          <>
            {secondaryControls}
            {!isWide && switches}
          </>
        }
      />
      {isConfirmingEnd && (
        <ConfirmDialog
          illustration="endTrip"
          title={t('menu.endTitle')}
          message={t('menu.endMessage')}
          confirmLabel={t('menu.end')}
          cancelLabel={t('menu.endCancel')}
          onConfirm={createClosingHandler(tripController.endTrip)}
          onCancel={() => setIsConfirmingEnd(false)}
        >
          <Button
            variant="secondary"
            icon="flag-checkered"
            label={t('menu.arrived')}
            onPress={confirmArrival}
          />
        </ConfirmDialog>
      )}
    </Sheet>
  );
}
