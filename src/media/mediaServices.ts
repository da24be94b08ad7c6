import type { RecordedClip } from '../domain/voiceSet';

/** The app's private directory for photos and recordings. Paths are relative to it. */
export interface MediaFiles {
  getUri: (path: string) => string;
  listPaths: () => Promise<string[]>;
  /** Also resolves when there is no file at `path`. */
  deleteFile: (path: string) => Promise<void>;
}

/** Call exactly one of the two methods. Both release the microphone, even if they reject. */
export interface Recording {
  /** Writes the clip to the path given to `startRecording`. */
  stop: () => Promise<RecordedClip>;
  /** Leaves no file. */
  cancel: () => Promise<void>;
}

export interface VoiceRecorder {
  /** Resolves to true when the microphone may be used. */
  requestPermission: () => Promise<boolean>;
  /** `onSamples` receives the latest mono samples, from -1 to 1, about ten times a second. */
  startRecording: (path: string, onSamples: (samples: Float32Array) => void) => Promise<Recording>;
}

/** A temporary copy of a photo. Its size is in pixels, after applying the EXIF orientation. */
export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

/** A square inside a `PickedPhoto`, in its pixels. `x` and `y` are the top left corner. */
export interface SquareCrop {
  x: number;
  y: number;
  size: number;
}

export interface PhotoLibrary {
  /** Resolves to null when the parent cancels. Rejects when the file is not a readable image. */
  pickPhoto: () => Promise<PickedPhoto | null>;
  /** Writes `crop` to `path` as a JPEG of `PHOTO_SIZE_PX` a side, without the photo's metadata. */
  saveSquareCrop: (photo: PickedPhoto, crop: SquareCrop, path: string) => Promise<void>;
  /** Deletes the temporary copy. */
  discardPhoto: (photo: PickedPhoto) => Promise<void>;
}
