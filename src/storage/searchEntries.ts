import { MAX_SEARCH_ENTRY_COUNT, searchEntrySchema, type SearchEntry } from '../domain/place';
import { getTimestamp, selectRows, type StorageContext } from './sql';

/** Newest first. */
export function listSearchEntries(context: StorageContext): SearchEntry[] {
  return selectRows(context, searchEntrySchema, 'SELECT * FROM searchEntries ORDER BY rowid DESC');
}

/** Adds `query` as the newest entry, replacing an equal one and any past the limit. */
export function saveSearchEntry(context: StorageContext, query: string): void {
  const entries = listSearchEntries(context);
  const keptEntries = entries
    .filter((entry) => entry.query.toLowerCase() !== query.toLowerCase())
    .slice(0, MAX_SEARCH_ENTRY_COUNT - 1);
  for (const entry of entries.filter((candidate) => !keptEntries.includes(candidate))) {
    context.database.execute('DELETE FROM searchEntries WHERE id = ?', [entry.id]);
  }
  context.database.execute('INSERT INTO searchEntries (id, query, createdAt) VALUES (?, ?, ?)', [
    context.random.createUuid(),
    query,
    getTimestamp(context),
  ]);
}

export function clearSearchEntries({ database }: StorageContext): void {
  database.execute('DELETE FROM searchEntries');
}
