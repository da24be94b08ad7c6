import { AppState, Platform } from 'react-native';
import { AudioContext, AudioManager } from 'react-native-audio-api';
import { createObservableValue } from '../domain/observableValue';
import type { MediaFiles } from '../media/mediaServices';
import type { AudioPlayer } from '../sound/soundServices';
import { enterPlaybackSession } from './audioSession';
import { createWebAudioPlayer } from './webAudioPlayer';

export function createAudioPlayer(mediaFiles: MediaFiles): AudioPlayer {
  enterPlaybackSession();
  const context = new AudioContext();
  const isInterrupted = createObservableValue(false);

  // On Android this call requests the audio focus, which would stop other apps' audio.
  if (Platform.OS === 'ios') AudioManager.observeAudioInterruptions(true);
  AudioManager.addSystemEventListener('interruption', ({ type }) => {
    isInterrupted.setValue(type === 'began');
  });

  AppState.addEventListener('change', (state) => {
    // iOS does not report the end of every interruption.
    if (state === 'active') isInterrupted.setValue(false);
    // A running context keeps the output stream open, which drains the battery.
    if (state === 'background') void context.suspend();
  });

  return {
    isInterrupted,
    ...createWebAudioPlayer({
      context,
      decodeSource: (source) =>
        context.decodeAudioData('path' in source ? mediaFiles.getUri(source.path) : source.assetId),
      setEndedListener(node, listener) {
        node.onEnded = listener;
      },
    }),
  };
}
