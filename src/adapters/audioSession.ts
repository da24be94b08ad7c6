import { AudioManager } from 'react-native-audio-api';

// These options configure the iOS audio session. The library ignores them on Android.

/** Plays with the silent switch on, and mixes with other audio such as a navigation app's. */
export function enterPlaybackSession(): void {
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: ['mixWithOthers'],
  });
}

/** Until the first activation the options are not applied, and iOS's default category holds. */
export async function activateSession(): Promise<void> {
  await AudioManager.setAudioSessionActivity(true);
}

/** Activates the microphone's session. Call `enterPlaybackSession` when the recording ends. */
export async function enterRecordingSession(): Promise<void> {
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    // Without 'mixWithOthers', other apps' audio stops and stays out of the recording.
    iosOptions: ['defaultToSpeaker'],
  });
  await activateSession();
}
