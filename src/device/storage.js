import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// The name is that of the database file: changing it discards every draft and queued operation.
export const storage = createAsyncStorage('goctom');
