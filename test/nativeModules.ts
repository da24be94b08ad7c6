import { NativeModules } from 'react-native';
import type { OfflineVoice } from '../src/adapters/specs/NativeOfflineSpeech';

// Importing this file registers fakes of the native side only, so that each library's own
// JavaScript runs in the test. It must be imported before the libraries.

const eventEmitterMethods = { addListener() {}, removeListeners() {} };

export const nativeModules = {
  ChildLock: { isEnabled: jest.fn(async () => false) },
  DevSettings: { ...eventEmitterMethods, addMenuItem() {} },
  OfflineSpeech: {
    listVoices: jest.fn(async (): Promise<OfflineVoice[]> => []),
    speakText: jest.fn(async () => {}),
    stopSpeech: jest.fn(),
  },
  RNBootSplash: { hide: jest.fn(async () => {}) },
  RNCGeolocation: {
    ...eventEmitterMethods,
    setConfiguration: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
  },
  RNCNetInfo: {
    ...eventEmitterMethods,
    configure() {},
    getCurrentState: jest.fn(async () => ({ type: 'cellular', isConnected: true })),
  },
  RNCImageEditor: {},
  RNHapticFeedback: { trigger: jest.fn() },
  RNLocalize: {
    getLocales: jest.fn(() => [{ languageTag: 'en-GB' }]),
    getCountry: jest.fn(() => 'GB'),
    uses24HourClock: jest.fn(() => true),
  },
  RNPermissions: { check: jest.fn(async () => 'denied') },
};

Object.assign(NativeModules, nativeModules);
