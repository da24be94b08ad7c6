import type { ClientBase } from 'pg';
import type { Place } from '../search/place';
import { listPlaceTerms } from '../search/terms';
import { insertRows } from './batches';

export type NewPlace = Omit<Place, 'id'>;

export interface PlaceWriter {
  /** Inserts `places` with consecutive ids and returns the first id. */
  write(places: NewPlace[]): Promise<number>;
}

/** Creates the tables of a map version. `client` must be in a transaction. */
export async function createPlaceTables(client: ClientBase): Promise<PlaceWriter> {
  await client.query(`
    CREATE TEMP TABLE unsorted_places (
      id integer, kind text, importance real, lat float8, lon float8,
      name text, street text, district text, town text, keywords json, terms text
    ) ON COMMIT DROP;
    CREATE TABLE addresses ("streetId" integer, key text COLLATE "C", "houseNumber" text, lat float8, lon float8);
    CREATE TABLE coverage (area box)`);
  let nextId = 1;
  return {
    async write(places) {
      const firstId = nextId;
      const rows = places
        .map((place) => ({ ...place, id: nextId++ }))
        .map((place) => ({ ...place, terms: listPlaceTerms(place).join(' ') }));
      await insertRows(client, 'unsorted_places', rows);
      return firstId;
    },
  };
}

export async function indexPlaceTables(client: ClientBase): Promise<void> {
  // A scan with a row limit reads in storage order. Important places are stored first so that it
  // finds them, and neighbours are stored together so that it reads few pages.
  await client.query(`
    CREATE TABLE places AS
      SELECT id, importance, lat, lon, kind, name, street, district, town, keywords,
        array_to_tsvector(string_to_array(terms, ' ')) AS terms
      FROM unsorted_places
      ORDER BY floor(importance * 5) DESC, floor(lat * 2), floor(lon * 2), floor(lat * 50), lon;
    ALTER TABLE places ADD PRIMARY KEY (id);
    CREATE INDEX ON places USING gin (terms);
    CREATE INDEX ON addresses ("streetId", key);
    CREATE INDEX ON coverage USING gist (area)`);

  // The dictionary for typo correction. word_count is how often the prefix is a whole word.
  await client.query(`
    CREATE TABLE word_prefixes AS
      SELECT left(word, prefix_length) AS prefix,
        coalesce(sum(word_count) FILTER (WHERE prefix_length = length(word)), 0)::integer AS word_count
      FROM (
        SELECT word COLLATE "C", count(*) AS word_count
        FROM places, json_array_elements_text(keywords -> 'names') AS names (text),
          string_to_table(names.text, ' ') AS word
        GROUP BY 1
      ) AS words, generate_series(3, length(word)) AS prefix_length
      GROUP BY 1;
    CREATE UNIQUE INDEX ON word_prefixes (prefix) INCLUDE (word_count);
    ANALYZE places, addresses, coverage, word_prefixes`);
}
