import type { Coordinates } from '@child-travel-time/contract/coordinates';
import type { RouteRequest, RouteResponse } from '@child-travel-time/contract/route';
import type { SearchResponse } from '@child-travel-time/contract/search';

/** Shorter than the app's 8 s timeout, so that the app receives the 503. */
export const ENGINE_TIMEOUT_MS = 5000;

export interface SearchRequest {
  text: string;
  focus?: Coordinates;
  size: number;
}

export interface SearchEngine {
  search(request: SearchRequest): Promise<SearchResponse>;
  checkHealth(): Promise<void>;
}

export interface RoutingEngine {
  route(request: RouteRequest): Promise<RouteResponse>;
  checkHealth(): Promise<void>;
}

export interface Engines {
  searchEngine: SearchEngine;
  routingEngine: RoutingEngine;
  close(): Promise<void>;
}
