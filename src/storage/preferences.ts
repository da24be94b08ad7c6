import { z } from 'zod';
import { preferencesSchema, type Preferences } from '../domain/preferences';
import { jsonColumnSchema } from './jsonColumn';
import { selectRows, type StorageContext } from './sql';

// One row for each preference, so that an invalid value resets only that preference.
const rowSchema = z
  .object({ name: z.string(), value: jsonColumnSchema })
  .transform((row): unknown => ({ [row.name]: row.value }))
  .pipe(preferencesSchema.partial());

/** The preferences that the family has changed. */
export function loadPreferences(context: StorageContext): Partial<Preferences> {
  return Object.assign({}, ...selectRows(context, rowSchema, 'SELECT * FROM preferences'));
}

export function savePreferences({ database }: StorageContext, changes: Partial<Preferences>): void {
  for (const [name, value] of Object.entries(changes)) {
    database.execute('INSERT OR REPLACE INTO preferences (name, value) VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]);
  }
}

/** Restores the default of the preference `name` if its stored value is `value`. */
export function resetPreferenceIfEqual<Name extends keyof Preferences>(
  { database }: StorageContext,
  name: Name,
  value: Preferences[Name],
): void {
  database.execute('DELETE FROM preferences WHERE name = ? AND value = ?', [
    name,
    JSON.stringify(value),
  ]);
}
