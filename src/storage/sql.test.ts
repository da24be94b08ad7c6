import { z } from 'zod';
import { createStorageContext } from '../../test/storage/createStorageContext';
import { runTransaction, selectRows } from './sql';

const rowSchema = z.object({ value: z.number() });

async function createContextWithTable() {
  const context = await createStorageContext();
  context.database.execute('CREATE TABLE items (value)');
  return context;
}

test('runTransaction commits and returns the result of the operation', async () => {
  const context = await createContextWithTable();
  const result = runTransaction(context, () => {
    context.database.execute('INSERT INTO items VALUES (1)');
    return 'done';
  });
  expect(result).toBe('done');
  expect(context.database.execute('SELECT * FROM items')).toEqual([{ value: 1 }]);
});

test('runTransaction rolls back when the operation throws', async () => {
  const context = await createContextWithTable();
  const operation = () => {
    context.database.execute('INSERT INTO items VALUES (1)');
    throw new Error('Operation failed');
  };
  expect(() => runTransaction(context, operation)).toThrow('Operation failed');
  expect(context.database.execute('SELECT * FROM items')).toEqual([]);
});

test('runTransaction reports a full disk, after which SQLite may have rolled back', async () => {
  const context = await createContextWithTable();
  context.database.execute('PRAGMA max_page_count = 1');
  const operation = () => context.database.execute('INSERT INTO items VALUES (zeroblob(100000))');
  expect(() => runTransaction(context, operation)).toThrow('disk is full');
});

test('selectRows skips an invalid row and does not delete it', async () => {
  const context = await createContextWithTable();
  context.database.execute("INSERT INTO items VALUES (1), ('text')");
  expect(selectRows(context, rowSchema, 'SELECT * FROM items')).toEqual([{ value: 1 }]);
  expect(context.database.execute('SELECT * FROM items')).toHaveLength(2);
});

test('selectRows logs the name of an invalid field, and not its value', async () => {
  const context = await createContextWithTable();
  context.database.execute("INSERT INTO items VALUES ('Seaside Zoo')");
  selectRows(context, rowSchema, 'SELECT * FROM items');
  expect(context.logger.logWarning.mock.calls).toEqual([
    ['Skipped a stored row with invalid fields [value] in: SELECT * FROM items'],
  ]);
});
