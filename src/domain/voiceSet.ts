import { z } from 'zod';

export const VOICE_SLOTS = ['start', 'progress', 'almostThere', 'arrived'] as const;
export const MAX_RECORDING_SEC = 8;

const recordedClipSchema = z.object({
  /** Relative to the app's media directory, whose absolute path changes with an iOS update. */
  path: z.string().min(1),
  durationSec: z.number().nonnegative(),
});

/** A voice set that the family recorded. The built-in sets are in the content catalogue. */
export const customVoiceSetSchema = z.object({
  id: z.string(),
  clips: z.partialRecord(z.enum(VOICE_SLOTS), recordedClipSchema),
});

export type VoiceSlot = (typeof VOICE_SLOTS)[number];
export type RecordedClip = z.infer<typeof recordedClipSchema>;
export type CustomVoiceSet = z.infer<typeof customVoiceSetSchema>;
