import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface OfflineVoice {
  id: string;
  /** BCP 47. */
  languageTag: string;
  /** Higher is better. Each platform has its own scale. */
  quality: number;
}

export interface Spec extends TurboModule {
  /** The installed voices for `languageCode` (ISO 639-1) that need no network, in any order. */
  listVoices(languageCode: string): Promise<OfflineVoice[]>;
  /** Replaces any current speech. Resolves when it ends or is stopped. A `pitch` of 1 is normal. */
  speakText(text: string, voiceId: string, pitch: number): Promise<void>;
  stopSpeech(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('OfflineSpeech');
