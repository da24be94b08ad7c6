import type { Coordinates } from '@child-travel-time/contract/coordinates';

/** A row of the `places` table. */
export interface Place extends Coordinates {
  id: number;
  kind: 'settlement' | 'venue' | 'street' | 'postcode';
  /** From 0 (a bus stop) to 1 (a metropolis). */
  importance: number;
  name: string | null;
  street: string | null;
  district: string | null;
  town: string | null;
  keywords: Keywords;
}

/** What a place can be found by. All but `categories` are normalized. */
export interface Keywords {
  /** The primary name comes first. */
  names: string[];
  categories: string[];
  /** Space-separated words of the place's street, postcode, district and town. */
  locality: string;
  /** Space-separated words of the county, state and country, and of neighbouring settlements. */
  region: string;
}

/** A row of the `addresses` table. Addresses are found through their street. */
export interface Address extends Coordinates {
  streetId: number;
  key: string;
  houseNumber: string;
}

/** A place retrieved for a query, with those of its addresses whose number the query mentions. */
export interface Candidate extends Place {
  addresses: Address[] | null;
}
