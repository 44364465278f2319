import BlobUtil from 'react-native-blob-util';
import { open } from 'react-native-nitro-sqlite';
import { NativeDatabase } from '../../../src/services/native/database';
import { fileStore } from '../../../src/services/native/fileStore';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { DocumentDir: '/Documents' } },
  ios: {},
}));

function mockFileSystem(existingPaths = []) {
  const paths = new Set(existingPaths);
  BlobUtil.ios.excludeFromBackupKey = jest.fn();
  Object.assign(BlobUtil.fs, {
    exists: async (path) => paths.has(path),
    mkdir: async (path) => paths.add(path),
    lstat: async () => [{ filename: 'a.mp3', size: '2048' }],
    async unlink(path) {
      if (!paths.delete(path)) throw new Error(`Failed to delete '${path}'`);
    },
    async mv(source, target) {
      if (paths.has(target)) throw new Error(`${target} already exists`);
      paths.delete(source);
      paths.add(target);
    },
  });
  return paths;
}

function mockConnection({ commit = () => {} } = {}) {
  mockFileSystem();
  const executeAsync = jest.fn(async (_statement) => ({ rows: { _array: [] } }));
  jest.mocked(open).mockReturnValue({
    executeAsync,
    async transaction(work) {
      try {
        const result = await work({ executeAsync });
        commit();
        return result;
      } catch (error) {
        throw new Error(`NitroSQLiteError: ${error.message}`);
      }
    },
  });
  return executeAsync;
}

describe('fileStore', () => {
  test('rename replaces an existing target', async () => {
    const paths = mockFileSystem(['/Documents/media/a.part', '/Documents/media/a.mp3']);

    await fileStore.rename('a.part', 'a.mp3');

    expect([...paths]).toEqual(['/Documents/media/a.mp3']);
  });

  test('removing a missing file succeeds', async () => {
    mockFileSystem();

    await expect(fileStore.remove('a.mp3')).resolves.toBeUndefined();
  });

  test('list returns sizes as numbers', async () => {
    mockFileSystem();

    expect(await fileStore.list()).toEqual([{ name: 'a.mp3', sizeBytes: 2048 }]);
  });

  test('the media directory is excluded from backups', async () => {
    mockFileSystem();

    await fileStore.list();

    expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith('/Documents/media');
  });

  test.each([{ free: 500 }, { internal_free: '500', external_free: '-1' }])(
    'the free space of %j is 500 bytes',
    async (response) => {
      BlobUtil.fs.df = async () => response;

      expect(await fileStore.getFreeBytes()).toBe(500);
    },
  );
});

describe('NativeDatabase', () => {
  test('concurrent first calls share one connection and keep their order', async () => {
    const executeAsync = mockConnection();
    const database = new NativeDatabase();

    await Promise.all([database.execute('SELECT 1'), database.execute('SELECT 2')]);

    const statements = executeAsync.mock.calls.map(([statement]) => statement);
    expect(statements).toEqual(['PRAGMA foreign_keys = ON', 'SELECT 1', 'SELECT 2']);
  });

  test('a transaction rethrows the original error', async () => {
    mockConnection();
    const error = new RangeError('classNumber is 13');

    await expect(new NativeDatabase().runInTransaction(() => Promise.reject(error))).rejects.toBe(
      error,
    );
  });

  test('a failed commit is rolled back', async () => {
    const executeAsync = mockConnection({
      commit() {
        throw new Error('database or disk is full');
      },
    });

    await expect(new NativeDatabase().runInTransaction(async () => {})).rejects.toThrow('full');
    expect(executeAsync).toHaveBeenLastCalledWith('ROLLBACK');
  });

  test('a failed open is attempted again', async () => {
    mockConnection();
    jest.mocked(open).mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });
    const database = new NativeDatabase();

    await expect(database.execute('SELECT 1')).rejects.toThrow('unable to open');
    await expect(database.execute('SELECT 1')).resolves.toEqual([]);
  });
});
