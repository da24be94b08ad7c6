import type { ClientBase, QueryResultRow } from 'pg';

/** Inserts objects whose keys are the column names of `table`. */
export async function insertRows(client: ClientBase, table: string, rows: object[]): Promise<void> {
  if (rows.length > 0) {
    await client.query(
      `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
      [JSON.stringify(rows)],
    );
  }
}

/** Yields the result of `sql` through a cursor. `client` must be in a transaction. */
export async function* readBatches<Row extends QueryResultRow>(
  client: ClientBase,
  sql: string,
  batchSize = 250,
): AsyncGenerator<Row[]> {
  await client.query(`DECLARE batch_cursor NO SCROLL CURSOR FOR ${sql}`);
  for (;;) {
    const { rows } = await client.query<Row>(`FETCH ${batchSize} FROM batch_cursor`);
    if (rows.length === 0) {
      break;
    }
    yield rows;
  }
  await client.query('CLOSE batch_cursor');
}
