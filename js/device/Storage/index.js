import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// SQLite on phones, IndexedDB in a browser.
export const storage = createAsyncStorage('eye-test');
