import { Client } from 'pg';

export const CONNECTION_TIMEOUT_MS = 3000;

export async function connectToDatabase(databaseUrl: string | undefined): Promise<Client> {
  if (databaseUrl === undefined) {
    throw new Error(
      'DATABASE_URL is not set. Set it to postgres://USER:PASSWORD@HOST:5432/DATABASE.',
    );
  }
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection also rejects the current or next query, which reports it.
  client.on('error', () => {});
  try {
    await client.connect();
  } catch (error) {
    await client.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). ` +
        'Start the database server or correct DATABASE_URL.',
      { cause: error },
    );
  }
  return client;
}
