import { z } from 'zod';
import { latitudeSchema, longitudeSchema, type Coordinates } from './coordinates';

export const SEARCH_PATH = '/places/search';
export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;
export const MAX_RESULT_COUNT = 10;

// Number('') is 0, which would turn an empty parameter into a valid coordinate.
const numericParameterSchema = z.string().regex(/\S/, 'Expected a number').pipe(z.coerce.number());

export const searchRequestSchema = z
  .object({
    text: z.string().trim().min(MIN_QUERY_LENGTH).max(MAX_QUERY_LENGTH),
    'focus.point.lat': numericParameterSchema
      .pipe(latitudeSchema)
      .optional()
      .describe('Latitude, -90 to 90. Results near the focus point rank first'),
    'focus.point.lon': numericParameterSchema
      .pipe(longitudeSchema)
      .optional()
      .describe('Longitude, -180 to 180'),
    size: numericParameterSchema
      .pipe(z.int().min(1).max(MAX_RESULT_COUNT))
      .default(MAX_RESULT_COUNT)
      .describe(`Maximum result count, 1 to ${MAX_RESULT_COUNT} (the default)`),
  })
  .refine(
    (query) =>
      (query['focus.point.lat'] === undefined) === (query['focus.point.lon'] === undefined),
    'focus.point.lat and focus.point.lon must be given together',
  );

/** The query parameters for `focus`, of which there are none without one. */
export function createFocusParameters(focus?: Coordinates | null): Record<string, string> {
  return focus
    ? { 'focus.point.lat': String(focus.lat), 'focus.point.lon': String(focus.lon) }
    : {};
}

const featureSchema = z.object({
  type: z.literal('Feature'),
  geometry: z.object({
    type: z.literal('Point'),
    coordinates: z.tuple([longitudeSchema, latitudeSchema]),
  }),
  properties: z.object({
    label: z.string().min(1),
    name: z.string().optional(),
    locality: z.string().optional(),
  }),
});

export const searchResponseSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(featureSchema),
});

export type SearchResponse = z.infer<typeof searchResponseSchema>;
