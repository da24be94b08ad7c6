import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import car from '../../../assets/images/car/whole.webp';
import flag from '../../../assets/images/scenery/flag.webp';
import { useRuntime } from '../../appContext';
import { Button } from '../../components/Button';
import { ChildLockReminder } from '../../components/ChildLockReminder';
import { SelectionTiles } from '../../components/SelectionTiles';
import { Columns } from '../../components/Columns';

import { StateMessage } from '../../components/StateMessage';
import { TripSetupScreen } from '../../components/TripSetupScreen';
import { useLayout } from '../../components/useLayout';
import type { Place } from '../../domain/place';
import type { ScreenProps } from '../../routes';
import type { Store } from '../../storage/store';
import { DestinationPanel } from './DestinationPanel';
import { PlanAdvice } from './PlanAdvice';

import { useTripPlan } from './useTripPlan';

const HERO = [
  { source: car, width: 132, height: 99, bottomOverflow: 6 },
  { source: flag, width: 40, height: 60 },
];

function getPlace(store: Store, placeId: string): Place {
  const place = store.getSnapshot().places.find(({ id }) => id === placeId);
  if (!place) throw new Error(`No saved place has placeId ${placeId}`);
  return place;
}

export function TripPreviewScreen({ navigation, route }: ScreenProps<'TripPreview'>): ReactElement {
  const { t } = useTranslation();
  const { placeId, purpose } = route.params;
  const { store, tripController } = useRuntime();
  const { isWide } = useLayout();
  // Read once: every write reloads the places, and a new object would restart the planning.
  const [place] = useState(() => getPlace(store, placeId));
  const { plan, isApproximate, retryPlanning } = useTripPlan(place);
  const canFollowLocation = ['locating', 'routing', 'ready'].includes(plan.status);

  const actions =
    plan.status === 'ready'
      ? {
          startTrip: () => tripController.startLocationTrip(place, plan.estimate),
          redirectTrip: () => tripController.changeDestination(place, plan.estimate),
        }
      : null;

  function openTimer(): void {
    navigation.navigate('Timer', { placeId, purpose });
  }

  const destination = (
    <>
      <DestinationPanel
        place={place}
        plan={plan}
        onChange={() => navigation.popTo('Search', { purpose })}
      />
      <PlanAdvice plan={plan} isApproximate={isApproximate} onRetry={retryPlanning} />
      {purpose === 'changeDestination' && plan.status === 'ready' && (
        <StateMessage
          illustration="searchPrompt"
          title={t('preview.keepTitle')}
          message={t('preview.keepMessage')}
        />
      )}
    </>
  );
  const hasTwoColumns = canFollowLocation && purpose === 'newTrip';

  return (
    <TripSetupScreen
      title={purpose === 'newTrip' ? t('preview.title') : t('preview.changeTitle')}
      hero={HERO}
      isFullWidth={hasTwoColumns && isWide}
      purpose={purpose}
      placeId={placeId}
      actions={actions}
      footer={
        canFollowLocation ? undefined : (
          <Button icon="timer" label={t('preview.setTimer')} onPress={openTimer} />
        )
      }
    >
      {hasTwoColumns ? (
        <Columns
          header={destination}
          first={<SelectionTiles />}
          second={
            <>
              <ChildLockReminder />
              <Button
                variant="secondary"
                icon="timer"
                label={t('common.useTimer')}
                onPress={openTimer}
              />
            </>
          }
        />
      ) : (
        destination
      )}
    </TripSetupScreen>
  );
}
