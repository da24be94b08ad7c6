import { z } from 'zod';
import { coordinatesSchema } from './coordinates';

export const ROUTE_PATH = '/routes/eta';

export const routeRequestSchema = z.object({
  locations: z.tuple([coordinatesSchema, coordinatesSchema]),
  costing: z.literal('auto'),
  includeShape: z.boolean().optional(),
});

const maneuverSchema = z.object({
  time: z.number().nonnegative(),
  begin_shape_index: z.int().nonnegative(),
  end_shape_index: z.int().nonnegative(),
});

export const routeResponseSchema = z.object({
  trip: z.object({
    summary: z.object({
      time: z.number().nonnegative().describe('Seconds'),
      length: z.number().nonnegative().describe('Kilometres'),
    }),
    legs: z
      .array(
        z.object({ shape: z.string().describe('polyline6'), maneuvers: z.array(maneuverSchema) }),
      )
      .optional(),
  }),
});

export type RouteRequest = z.infer<typeof routeRequestSchema>;
export type RouteResponse = z.infer<typeof routeResponseSchema>;
