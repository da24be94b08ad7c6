import { z } from 'zod';

const distanceUnitSchema = z.enum(['km', 'mi']);

export const preferencesSchema = z.object({
  puzzleImageId: z.string(),
  backgroundId: z.string(),
  voiceSetId: z.string(),
  voiceOn: z.boolean(),
  musicOn: z.boolean(),
  musicVolume: z.number().min(0).max(1),
  unit: distanceUnitSchema,
});

export type DistanceUnit = z.infer<typeof distanceUnitSchema>;
export type Preferences = z.infer<typeof preferencesSchema>;

/** `unit` has no fixed default: it follows the device's region. */
export const DEFAULT_PREFERENCES = {
  puzzleImageId: 'whale',
  backgroundId: 'meadow',
  voiceSetId: 'bunny',
  voiceOn: true,
  musicOn: true,
  musicVolume: 0.7,
} as const satisfies Omit<Preferences, 'unit'>;
