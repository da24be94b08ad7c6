import { z } from 'zod';

export const MAX_PHOTO_COUNT = 20;
export const PHOTO_SIZE_PX = 1024;

/** An imported puzzle image. The built-in ones are in the content catalogue. */
export const photoSchema = z.object({
  id: z.string(),
  /** Relative to the app's media directory, whose absolute path changes with an iOS update. */
  path: z.string().min(1),
  createdAt: z.iso.datetime(),
});

export type Photo = z.infer<typeof photoSchema>;
