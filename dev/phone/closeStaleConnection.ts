import { NitroSQLite } from 'react-native-nitro-sqlite';
import { DATABASE_NAME } from '../../src/adapters/database';

/** The native connection outlives a JavaScript reload, after which `open` would throw. */
export function closeStaleConnection(): void {
  try {
    NitroSQLite.native.close(DATABASE_NAME);
  } catch {
    // The first load of a process has no connection to close.
  }
}
