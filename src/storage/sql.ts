import type { ZodType } from 'zod';
import type { Services, SqlValue } from '../services';

export type StorageContext = Pick<Services, 'database' | 'logger' | 'clock' | 'random'>;

export function runTransaction<Result>(
  { database }: Pick<StorageContext, 'database'>,
  operation: () => Result,
): Result {
  database.execute('BEGIN');
  try {
    const result = operation();
    database.execute('COMMIT');
    return result;
  } catch (error) {
    try {
      database.execute('ROLLBACK');
    } catch {
      // On a full disk SQLite has already rolled back, and `error` is the one to report.
    }
    throw error;
  }
}

/** Returns the rows that match `schema`. An invalid row is logged and skipped, never deleted. */
export function selectRows<Row>(
  { database, logger }: Pick<StorageContext, 'database' | 'logger'>,
  schema: ZodType<Row>,
  sql: string,
  parameters: SqlValue[] = [],
): Row[] {
  return database.execute(sql, parameters).flatMap((row) => {
    const result = schema.safeParse(row);
    if (result.success) return [result.data];
    const fields = result.error.issues.map((issue) => issue.path.join('.')).join(', ');
    logger.logWarning(`Skipped a stored row with invalid fields [${fields}] in: ${sql}`);
    return [];
  });
}

export function getTimestamp({ clock }: Pick<StorageContext, 'clock'>): string {
  return new Date(clock.getWallTimeMs()).toISOString();
}
