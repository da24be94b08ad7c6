import { mkdir } from '@dr.pogodin/react-native-fs';
import { NitroSQLite } from 'react-native-nitro-sqlite';
import { openDatabase } from './database';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(async () => {}),
}));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => ({ open: jest.fn(), close: jest.fn(), execute: jest.fn() }),
  },
}));

const nativeSqlite = jest.mocked(NitroSQLite.native);
const logger = { logWarning: jest.fn() };

// The library refuses to open a name twice, so the tests share one connection.
jest.mocked(mkdir).mockRejectedValueOnce(new Error('EPERM'));
const database = openDatabase(logger);

test('excludes the directory of the database file from backups', () => {
  expect(nativeSqlite.open).toHaveBeenCalledWith(expect.any(String), 'database');
  expect(mkdir).toHaveBeenCalledWith('/documents/database', { NSURLIsExcludedFromBackupKey: true });
});

test('logs a failure to exclude the directory', () => {
  expect(logger.logWarning).toHaveBeenCalledWith(expect.any(String), new Error('EPERM'));
});

test('passes the parameters and returns the rows', () => {
  nativeSqlite.execute.mockReturnValueOnce({ rowsAffected: 0, results: [{ a: 1, b: null }] });
  expect(database.execute('SELECT ? a, ? b', [1, null])).toEqual([{ a: 1, b: null }]);
  expect(nativeSqlite.execute.mock.lastCall?.slice(1)).toEqual(['SELECT ? a, ? b', [1, null]]);
});

test('throws a native error and accepts the next statement', () => {
  nativeSqlite.execute
    .mockImplementationOnce(() => {
      throw new Error('database or disk is full');
    })
    .mockReturnValueOnce({ rowsAffected: 0, results: [] });
  expect(() => database.execute('COMMIT')).toThrow('database or disk is full');
  expect(database.execute('ROLLBACK')).toEqual([]);
});
