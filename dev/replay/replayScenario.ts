import { getCurrentEtaSec } from '../../src/domain/trip/countdown';
import type { StoredTrip } from '../../src/domain/trip/trip';
import type { VoiceSlot } from '../../src/domain/voiceSet';
import { listEarnedCards } from '../../src/storage/earnedCards';
import { loadLatestTrip } from '../../src/storage/trips';
import type { TripController } from '../../src/trip/tripTypes';
import type { ReplayServices } from './replayServices';
import { createReplaySession } from './replaySession';
import type { ReplayEvent, Scenario } from './scenario';

interface TripStatus {
  state: StoredTrip['state'] | 'planned';
  stepsRevealed: number;
  currentEtaSec: number;
  displayedMinutes: number;
  isOfflineIconVisible: boolean;
}

export interface ReplayFrame extends TripStatus {
  atSec: number;
  voiceSlots: VoiceSlot[];
  routeRequestCount: number;
  earnedCardCount: number;
}

/** Yields what the child sees and hears in each second of `scenario`. */
export async function* replayScenario(
  scenario: Scenario,
  services: ReplayServices,
): AsyncGenerator<ReplayFrame> {
  const session = createReplaySession(services);
  const eventsBySecond = new Map<number, ReplayEvent[]>();
  for (const event of scenario.events) {
    eventsBySecond.set(event.atSec, [...(eventsBySecond.get(event.atSec) ?? []), event]);
  }

  for (let atSec = 0; atSec <= scenario.durationSec; atSec++) {
    const events = eventsBySecond.get(atSec) ?? [];
    await (atSec === 0 ? session.startTrip(scenario.trip, events) : session.advanceSecond(events));
    yield {
      atSec,
      ...getTripStatus(session.getController(), services),
      voiceSlots: session.notifications
        .splice(0)
        .flatMap((notification) => (notification.type === 'voiceQueued' ? notification.slot : [])),
      routeRequestCount: services.placeService.requests.length,
      earnedCardCount: listEarnedCards(services).length,
    };
  }
}

function getTripStatus(controller: TripController, services: ReplayServices): TripStatus {
  const view = controller.getSnapshot();
  // The controller shows no ended trip, and none exists before the first estimate.
  const storedTrip = view ? null : loadLatestTrip(services);
  const trip = view ?? storedTrip;
  return {
    state: trip?.state ?? 'planned',
    stepsRevealed: trip?.stepsRevealed ?? 0,
    currentEtaSec: storedTrip ? getCurrentEtaSec(storedTrip) : controller.getCurrentEtaSec(),
    displayedMinutes: trip?.displayedMinutes ?? 0,
    isOfflineIconVisible: trip?.isOfflineIconVisible ?? false,
  };
}
