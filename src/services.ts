import type { Coordinates } from '@child-travel-time/contract/coordinates';
import type { RouteResponse } from '@child-travel-time/contract/route';
import type { SearchResponse } from '@child-travel-time/contract/search';
import type { LocationFix, LocationPermission } from './domain/locationFix';
import type { ObservableValue, Unsubscribe } from './domain/observableValue';
import type { DistanceUnit } from './domain/preferences';
import type { MediaFiles, PhotoLibrary, VoiceRecorder } from './media/mediaServices';
import type { AudioPlayer, SpeechEngine } from './sound/soundServices';

/** Everything that the app needs from outside. An entry point builds it and hands it to `App`. */
export interface Services {
  placeService: PlaceService;
  location: LocationService;
  database: Database;
  audioPlayer: AudioPlayer;
  speechEngine: SpeechEngine;
  voiceRecorder: VoiceRecorder;
  photoLibrary: PhotoLibrary;
  mediaFiles: MediaFiles;
  /** True while the device has a network connection. */
  connectivity: ObservableValue<boolean>;
  appState: ObservableValue<AppState>;
  /** True while Guided Access or app pinning is on. */
  childLock: ObservableValue<boolean>;
  /** True while the on-screen keyboard is visible. */
  keyboard: ObservableValue<boolean>;
  accessibility: ObservableValue<AccessibilitySettings>;
  /** Android's back button. Only the newest listener gets a press, and the system does not. */
  backButton: { interceptPresses: (listener: () => void) => Unsubscribe };
  keepAwake: { setEnabled: (isEnabled: boolean) => void };
  haptics: { playFeedback: (kind: HapticKind) => void };
  system: SystemService;
  locale: Locale;
  clock: Clock;
  random: Random;
  logger: Logger;
}

/** Both methods reject with a `BackendError` for an HTTP error status, and never retry. */
export interface PlaceService {
  search: (
    query: string,
    focus: Coordinates | null,
    options: { signal: AbortSignal },
  ) => Promise<SearchResponse>;
  route: (
    from: Coordinates,
    to: Coordinates,
    options: { signal: AbortSignal; includeShape: boolean },
  ) => Promise<RouteResponse>;
}

export interface LocationService {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Reports a fix about once a second, also while parked. Silent without permission or signal. */
  watchPosition: (listener: (fix: LocationFix) => void) => Unsubscribe;
}

export type SqlValue = string | number | null;

export interface Database {
  /** Runs exactly one statement, synchronously, and returns its rows. */
  execute: (sql: string, parameters?: SqlValue[]) => Record<string, unknown>[];
}

export type AppState = 'active' | 'inactive' | 'background';

export interface AccessibilitySettings {
  /** The system text size, where 1 is the default. */
  textScale: number;
  isReduceMotionEnabled: boolean;
}

type HapticKind = 'tap' | 'success' | 'warning';

export interface SystemService {
  platform: 'ios' | 'android';
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
  hideSplashScreen: () => void;
}

export interface Locale {
  /** BCP 47 tags, in the user's order of preference. */
  languageTags: string[];
  distanceUnit: DistanceUnit;
  uses24HourClock: boolean;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. The user or the network can change it. */
  getWallTimeMs: () => number;
  /** Never goes back, but may stop in the background, and resets with the process. */
  getMonotonicTimeMs: () => number;
  /** Returns a function that cancels the timeout. */
  scheduleTimeout: (callback: () => void, delayMs: number) => () => void;
}

export interface Random {
  /** Uniform in [0, 1). */
  getFraction: () => number;
  createUuid: () => string;
}

export interface Logger {
  /** `message` must hold no search text, place name or coordinates. */
  logWarning: (message: string, cause?: unknown) => void;
}
