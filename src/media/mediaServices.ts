import type { RecordedClip } from '../domain/voiceSet';

/** The app's private directory for photos and recordings. Paths are relative to it. */
export interface MediaFiles {
  getUri: (path: string) => string;
  deleteFile: (path: string) => Promise<void>;
}

export interface Recording {
  stop: () => Promise<RecordedClip>;
  cancel: () => Promise<void>;
}

export interface VoiceRecorder {
  requestPermission: () => Promise<boolean>;
  /** `onLevel` receives the input level from 0 to 1. */
  startRecording: (path: string, onLevel: (level: number) => void) => Promise<Recording>;
}

export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoLibrary {
  /** Resolves to null when the parent cancels. */
  pickPhoto: () => Promise<PickedPhoto | null>;
  saveSquareCrop: (
    photo: PickedPhoto,
    crop: { x: number; y: number; size: number },
    path: string,
  ) => Promise<void>;
  discardPhoto: (photo: PickedPhoto) => Promise<void>;
}
