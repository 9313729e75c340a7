import { openDatabaseAsync } from 'expo-sqlite';
import { expoSqliteDriver } from './expoSqliteDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** Simulates expo-sqlite, whose `finalizeAsync` rejects after a failed step. */
async function openSimulatedConnection() {
  const openStatements = new Set();
  const database = {
    prepareAsync: jest.fn(async (sql) => {
      const statement = {
        async executeForRawResultAsync(params) {
          if (sql === 'fail') throw new Error('UNIQUE constraint failed');
          return { getAllAsync: async () => [params] };
        },
        async finalizeAsync() {
          openStatements.delete(statement);
          if (sql === 'fail') throw new Error('Error finalizing statement');
        },
      };
      openStatements.add(statement);
      return statement;
    }),
    runAsync: jest.fn(),
    closeAsync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValue(database);
  const connection = await expoSqliteDriver.openConnection('file:///documents/diaries/1/diary.db');
  return { connection, database, openStatements };
}

it('opens the file in its own directory', async () => {
  await openSimulatedConnection();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('diary.db', {}, 'file:///documents/diaries/1');
});

it('prepares a repeated query once, and binds its new parameters', async () => {
  const { connection, database } = await openSimulatedConnection();
  await connection.queryRows('select ?', [1]);

  const rows = await connection.queryRows('select ?', [2]);

  expect(rows).toEqual([[2]]);
  expect(database.prepareAsync).toHaveBeenCalledTimes(1);
});

it('keeps at most 100 statements open', async () => {
  const { connection, openStatements } = await openSimulatedConnection();

  for (let index = 0; index < 150; index++) await connection.queryRows(`select ${index}`, []);

  expect(openStatements.size).toBe(100);
});

it('rejects with the error of the failed step', async () => {
  const { connection } = await openSimulatedConnection();

  await expect(connection.queryRows('fail', [])).rejects.toThrow('UNIQUE constraint failed');
});

it('finalizes every statement when it closes', async () => {
  const { connection, openStatements } = await openSimulatedConnection();
  await connection.queryRows('select 1', []);

  await connection.close();

  expect(openStatements.size).toBe(0);
});

it('exports to the decoded path of a file URI', async () => {
  const { connection, database } = await openSimulatedConnection();

  await connection.exportDatabase('file:///Application%20Support/diary.db');

  expect(database.runAsync).toHaveBeenCalledWith('VACUUM INTO ?', '/Application Support/diary.db');
});
