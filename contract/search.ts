import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from './coordinates';

export const SEARCH_PATH = '/places/search';
export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;
export const MAX_RESULT_COUNT = 10;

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
