import type { KeyValueStorage } from '@convoy/client';
import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage: KeyValueStorage = AsyncStorage;
