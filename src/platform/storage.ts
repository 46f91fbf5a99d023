import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services/storage';

export const storage: KeyValueStorage = createAsyncStorage('dexday');
