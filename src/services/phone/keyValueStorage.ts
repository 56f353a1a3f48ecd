import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../KeyValueStorage';

export const keyValueStorage: KeyValueStorage = createAsyncStorage('chevet');
