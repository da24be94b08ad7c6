import { createStorageContext } from '../../test/storage/createStorageContext';
import { clearSearchEntries, listSearchEntries, saveSearchEntry } from './searchEntries';
import type { StorageContext } from './sql';

const listQueries = (context: StorageContext) =>
  listSearchEntries(context).map((entry) => entry.query);

async function createContextWithQueries(queries: string[]) {
  const context = await createStorageContext();
  queries.forEach((query) => saveSearchEntry(context, query));
  return context;
}

test('entries are listed newest first', async () => {
  expect(listQueries(await createContextWithQueries(['zoo', 'farm']))).toEqual(['farm', 'zoo']);
});

test('a repeated query replaces the earlier one, whatever its case', async () => {
  const context = await createContextWithQueries(['ärzte', 'farm', 'Ärzte']);
  expect(listQueries(context)).toEqual(['Ärzte', 'farm']);
});

test('the 31st entry evicts the oldest one', async () => {
  const queries = Array.from({ length: 31 }, (_, index) => `q${index}`);
  expect(listQueries(await createContextWithQueries(queries))).toEqual(queries.slice(1).reverse());
});

test('an invalid entry is skipped, and survives a later save', async () => {
  const context = await createContextWithQueries(['', 'zoo']);
  expect(listQueries(context)).toEqual(['zoo']);
  expect(context.database.execute('SELECT * FROM searchEntries')).toHaveLength(2);
});

test('clearSearchEntries deletes every entry', async () => {
  const context = await createContextWithQueries(['zoo', 'farm']);
  clearSearchEntries(context);
  expect(listQueries(context)).toEqual([]);
});
