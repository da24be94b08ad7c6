import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import type { Database, Logger } from '../services';

export const DATABASE_NAME = 'child-travel-time.sqlite';
const DATABASE_DIRECTORY = 'database';

/** Uses only the library's synchronous calls, which throw while an asynchronous one is queued. */
export function createDatabase(logger: Logger): Database {
  let connection: NitroSQLiteConnection | undefined;

  return {
    execute(sql, parameters) {
      // Opens on first use, so that a failure reaches the app's error screen and can be retried.
      connection ??= openConnection(logger);
      return connection.execute(sql, parameters).results;
    },
  };
}

function openConnection(logger: Logger): NitroSQLiteConnection {
  // `location` is relative to the directory that react-native-fs calls `DocumentDirectoryPath`.
  const connection = open({ name: DATABASE_NAME, location: DATABASE_DIRECTORY });

  // `open` has created the directory. This call sets its attribute, which covers the journal too.
  mkdir(`${DocumentDirectoryPath}/${DATABASE_DIRECTORY}`, {
    NSURLIsExcludedFromBackupKey: true,
  }).catch((error: unknown) => {
    logger.logWarning('Failed to exclude the database directory from backups', error);
  });
  return connection;
}
