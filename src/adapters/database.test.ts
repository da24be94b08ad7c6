jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(async () => {}),
}));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => ({ open: jest.fn(), execute: jest.fn(() => ({ results: [] })) }),
  },
}));

// The library refuses to open a name twice, so each test loads its own copy.
function loadDatabase() {
  jest.resetModules();
  const logger = { logWarning: jest.fn() };
  return {
    logger,
    mkdir: jest.requireMock('@dr.pogodin/react-native-fs').mkdir,
    nativeSqlite: jest.requireActual('react-native-nitro-sqlite').NitroSQLite.native,
    database: jest.requireActual('./database').createDatabase(logger),
  };
}

test('passes the parameters and returns the rows', () => {
  const { database, nativeSqlite } = loadDatabase();
  nativeSqlite.execute.mockReturnValueOnce({ results: [{ a: 1, b: null }] });
  expect(database.execute('SELECT ? a, ? b', [1, null])).toEqual([{ a: 1, b: null }]);
  expect(nativeSqlite.execute.mock.lastCall.slice(1)).toEqual(['SELECT ? a, ? b', [1, null]]);
});

test('excludes the directory of the database file from backups', () => {
  const { database, nativeSqlite, mkdir } = loadDatabase();
  database.execute('SELECT 1');
  expect(nativeSqlite.open).toHaveBeenCalledWith(expect.any(String), 'database');
  expect(mkdir).toHaveBeenCalledWith('/documents/database', { NSURLIsExcludedFromBackupKey: true });
});

test('logs a failure to exclude the directory', async () => {
  const { database, mkdir, logger } = loadDatabase();
  mkdir.mockRejectedValueOnce(new Error('EPERM'));
  database.execute('SELECT 1');
  await Promise.resolve();
  expect(logger.logWarning).toHaveBeenCalledWith(expect.any(String), new Error('EPERM'));
});

test.each(['open', 'execute'])('throws an error of the native %s and then recovers', (method) => {
  const { database, nativeSqlite } = loadDatabase();
  nativeSqlite[method].mockImplementationOnce(() => {
    throw new Error('database or disk is full');
  });
  expect(() => database.execute('SELECT 1')).toThrow('database or disk is full');
  expect(database.execute('SELECT 1')).toEqual([]);
});
