import type { i18n as I18n } from 'i18next';
import type { SoundEffectId } from '../content/soundEffects';
import type { ObservableValue } from '../domain/observableValue';
import type { Services } from '../services';
import type { StoredData } from '../storage/store';
import type { TripController, TripNotification, TripView } from '../trip/tripTypes';
import { waitForAbort } from './abortSignals';
import { createBuiltInSpeaker } from './builtInSpeaker';
import { createEffectPlayer } from './effectPlayer';
import { createMessageQueue } from './messageQueue';
import { createMusicPlayer } from './musicPlayer';
import { createVoicePlayer } from './voicePlayer';

const MUSIC_DUCKING_DB = -10;
const MUSIC_DUCKING_GAIN = 10 ** (MUSIC_DUCKING_DB / 20);

export interface SoundController {
  /** True while a message or a preview is spoken. */
  isSpeaking: ObservableValue<boolean>;
  /** The app's language if the speech engine has an offline voice for it, otherwise 'en'. */
  builtInVoiceLanguage: ObservableValue<string>;
  /** Answers "How much longer?". Does nothing while a message plays or waits. */
  announceRemainingTime: () => void;
  playEffect: (effectId: SoundEffectId) => void;
  /** Resolves when the sample ends, `signal` aborts or another preview starts. */
  previewVoice: (voiceSetId: string, signal: AbortSignal) => Promise<void>;
  /** Like `previewVoice`, but rejects when the recording is unreadable. */
  previewRecording: (path: string, signal: AbortSignal) => Promise<void>;
  /** Plays music at the current volume, even with `musicOn` false, until `signal` aborts. */
  previewMusic: (signal: AbortSignal) => Promise<void>;
  /** The trip's music, chimes and voice play only while Journey or Arrival is visible. */
  setChildScreenVisible: (isVisible: boolean) => void;
  dispose: () => void;
}

interface SoundDependencies {
  services: Pick<
    Services,
    'audioPlayer' | 'speechEngine' | 'appState' | 'locale' | 'clock' | 'logger'
  >;
  store: ObservableValue<StoredData>;
  tripController: Pick<TripController, 'getSnapshot' | 'subscribe' | 'subscribeToNotifications'>;
  i18n: I18n;
}

export function createSoundController(dependencies: SoundDependencies): SoundController {
  const { services, store, tripController, i18n } = dependencies;
  const { audioPlayer, appState, clock } = services;
  const builtInSpeaker = createBuiltInSpeaker(services, i18n);
  const voicePlayer = createVoicePlayer(services, store, builtInSpeaker);
  const musicPlayer = createMusicPlayer(services);
  const effectPlayer = createEffectPlayer(services);
  const messageQueue = createMessageQueue({
    clock,
    playChime: () => playEffect('message'),
    async playMessage(kind, signal) {
      const trip = tripController.getSnapshot();
      if (trip) await voicePlayer.playMessage(kind, trip, signal);
    },
  });

  let previousTrip = tripController.getSnapshot();
  let isChildScreenVisible = false;
  let isArrivalEffectPending = false;
  let musicPreviewCount = 0;
  let isDisposed = false;

  function isOutputAvailable(): boolean {
    // 'inactive' is a system prompt or Control Center over the app, which keeps playing.
    const isInBackground = appState.getSnapshot() === 'background';
    return !isDisposed && !isInBackground && !audioPlayer.isInterrupted.getSnapshot();
  }

  function isNightMode(): boolean {
    return tripController.getSnapshot()?.isNightMode ?? false;
  }

  function isTripAudible(): boolean {
    const hasTrip = tripController.getSnapshot() !== null;
    return hasTrip && isChildScreenVisible && isOutputAvailable() && !isNightMode();
  }

  function isVoiceEnabled(): boolean {
    return store.getSnapshot().preferences.voiceOn && !isNightMode();
  }

  function playEffect(effectId: SoundEffectId): void {
    if (isOutputAvailable() && !isNightMode()) effectPlayer.playEffect(effectId);
  }

  function playPieceEffect(effectId: 'newPiece' | 'arrival'): void {
    playEffect(effectId);
    messageQueue.delayForAnimation();
  }

  function updateMusic(): void {
    const { musicOn, musicVolume } = store.getSnapshot().preferences;
    const duckingGain = voicePlayer.isSpeaking.getSnapshot() ? MUSIC_DUCKING_GAIN : 1;
    const isPreviewAudible = musicPreviewCount > 0 && isOutputAvailable();
    audioPlayer.setMusicGain(musicVolume * duckingGain);
    musicPlayer.setPlaying(isPreviewAudible || (musicOn && isTripAudible()));
  }

  /** Synchronises every player with the trip, the preferences and the device's state. */
  function updatePlayback(): void {
    if (isArrivalEffectPending && isTripAudible()) {
      isArrivalEffectPending = false;
      playPieceEffect('arrival');
    }
    if (!isVoiceEnabled()) messageQueue.clearMessages();
    messageQueue.setSuspended(!isTripAudible());
    if (!isOutputAvailable()) voicePlayer.stopVoice();
    if (!isOutputAvailable() || isNightMode()) effectPlayer.stopEffects();
    updateMusic();
  }

  function handleTripChange(): void {
    const trip = tripController.getSnapshot();
    if (hasTripStateChanged(previousTrip, trip)) {
      // The arrival's message waits for the clip that is playing.
      if (trip?.state === 'arrived') messageQueue.discardWaitingMessage();
      else messageQueue.clearMessages();
      isArrivalEffectPending = trip?.state === 'arrived' && !trip.isNightMode;
    }
    previousTrip = trip;
    updatePlayback();
  }

  function handleNotification(notification: TripNotification): void {
    if (notification.type === 'voiceQueued' && isVoiceEnabled()) {
      messageQueue.enqueueMessage(notification.slot);
    }
    // The arrival effect replaces the tenth piece's chime.
    const hasArrived = tripController.getSnapshot()?.state === 'arrived';
    if (notification.type === 'pieceRevealed' && !hasArrived && isTripAudible()) {
      playPieceEffect('newPiece');
    }
  }

  function handleAppStateChange(): void {
    // A voice may have been installed or removed in the system settings.
    if (appState.getSnapshot() === 'active') void builtInSpeaker.refreshEngineVoice();
    updatePlayback();
  }

  const subscriptions = [
    tripController.subscribe(handleTripChange),
    tripController.subscribeToNotifications(handleNotification),
    store.subscribe(updatePlayback),
    appState.subscribe(handleAppStateChange),
    audioPlayer.isInterrupted.subscribe(updatePlayback),
    voicePlayer.isSpeaking.subscribe(updateMusic),
  ];
  void builtInSpeaker.refreshEngineVoice();

  return {
    isSpeaking: voicePlayer.isSpeaking,
    builtInVoiceLanguage: builtInSpeaker.spokenLanguage,
    playEffect,
    previewVoice: voicePlayer.playSample,
    previewRecording: voicePlayer.playRecording,
    announceRemainingTime() {
      const hasArrived = tripController.getSnapshot()?.state === 'arrived';
      if (isTripAudible() && !hasArrived && isVoiceEnabled() && messageQueue.isIdle()) {
        messageQueue.enqueueMessage('remainingTime');
      }
    },
    async previewMusic(signal) {
      musicPreviewCount += 1;
      updateMusic();
      await waitForAbort(signal);
      musicPreviewCount -= 1;
      updateMusic();
    },
    setChildScreenVisible(isVisible) {
      isChildScreenVisible = isVisible;
      updatePlayback();
    },
    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      isDisposed = true;
      updatePlayback();
    },
  };
}

/** True on a start, pause, resume, arrival or end, each of which makes earlier messages stale. */
function hasTripStateChanged(previous: TripView | null, current: TripView | null): boolean {
  return previous?.id !== current?.id || previous?.state !== current?.state;
}
