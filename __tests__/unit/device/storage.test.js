import { storage } from '../../../src/device/storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: (databaseName) => ({ databaseName }),
}));

test('opens the database in which installed apps keep their drafts', () => {
  expect(storage.databaseName).toBe('goctom');
});
