import { systemClock } from '../../src/adapters/systemClock';
import { createObservableValue } from '../../src/domain/observableValue';
import { DEFAULT_PREFERENCES, type Preferences } from '../../src/domain/preferences';
import type { CustomVoiceSet, VoiceSlot } from '../../src/domain/voiceSet';
import { createI18n } from '../../src/i18n/createI18n';
import type { AppState, Locale } from '../../src/services';
import { createSoundController } from '../../src/sound/soundController';
import type { StoredData } from '../../src/storage/store';
import type { TripNotification, TripView } from '../../src/trip/tripTypes';
import { createFakeAudioPlayer } from '../fakes/fakeAudioPlayer';
import { createFakeSpeechEngine } from '../fakes/fakeSpeechEngine';

/** Longer than any message with its chime. */
const MESSAGE_TIMEOUT_SEC = 12;

export function createTripView(overrides: Partial<TripView> = {}): TripView {
  return {
    id: 'trip',
    mode: 'timer',
    state: 'active',
    placeId: null,
    stepsRevealed: 0,
    displayedMinutes: 12,
    remainingFraction: 1,
    nextPieceFraction: 0,
    isOfflineIconVisible: false,
    isArrivalPromptVisible: false,
    isTrafficSlow: false,
    isNightMode: false,
    rewardCardId: null,
    isCardFlipped: false,
    ...overrides,
  };
}

export function advanceTime(durationSec: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationSec * 1000);
}

export function waitForMessageEnd(): Promise<void> {
  return advanceTime(MESSAGE_TIMEOUT_SEC);
}

/** A sound controller on a visible Journey, four songs from the end. Turns on fake timers. */
export async function createSoundHarness({
  languageTags = ['en-GB'],
  offlineLanguages = [] as string[],
  customVoiceSet = null as CustomVoiceSet | null,
} = {}) {
  jest.useFakeTimers();
  const audioPlayer = createFakeAudioPlayer(systemClock);
  const speechEngine = createFakeSpeechEngine(systemClock);
  speechEngine.offlineLanguages = new Set(offlineLanguages);
  const appState = createObservableValue<AppState>('active');
  const logger = { logWarning: jest.fn() };
  const locale: Locale = { languageTags, distanceUnit: 'km', uses24HourClock: true };
  const voiceSetId = customVoiceSet?.id ?? DEFAULT_PREFERENCES.voiceSetId;
  const store = createObservableValue<StoredData>({
    preferences: { ...DEFAULT_PREFERENCES, unit: 'km', voiceSetId },
    places: [],
    searchEntries: [],
    photos: [],
    customVoiceSet,
  });
  const trip = createObservableValue<TripView | null>(createTripView());
  const listeners = new Set<(notification: TripNotification) => void>();

  const sound = createSoundController({
    services: { audioPlayer, speechEngine, appState, logger, locale, clock: systemClock },
    store,
    i18n: createI18n(languageTags),
    tripController: {
      ...trip,
      subscribeToNotifications(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
  });
  sound.setChildScreenVisible(true);
  await advanceTime(0);

  function queueVoice(slot: VoiceSlot): void {
    listeners.forEach((listener) => listener({ type: 'voiceQueued', slot }));
  }

  function updateTrip(changes: Partial<TripView>): void {
    trip.setValue(createTripView({ ...trip.getSnapshot(), ...changes }));
  }

  /** Publishes the view and then the notifications, in the trip controller's order. */
  function revealPiece(stepsRevealed: number, slot: VoiceSlot | null = 'progress'): void {
    updateTrip({ stepsRevealed, state: slot === 'arrived' ? 'arrived' : 'active' });
    listeners.forEach((listener) => listener({ type: 'pieceRevealed' }));
    if (slot) queueVoice(slot);
  }

  function listClipNames(): string[] {
    return audioPlayer.playedClips.map(({ name }) => name.replace(/^audio\/|\.mp3$/g, ''));
  }

  return {
    sound,
    audioPlayer,
    speechEngine,
    appState,
    trip,
    queueVoice,
    updateTrip,
    revealPiece,
    listClipNames,
    listVoiceClipNames: () => listClipNames().filter((name) => !name.startsWith('effects/')),
    updatePreferences(changes: Partial<Preferences>): void {
      const data = store.getSnapshot();
      store.setValue({ ...data, preferences: { ...data.preferences, ...changes } });
    },
  };
}
