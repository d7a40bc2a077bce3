import { createMMKV } from 'react-native-mmkv';

import type { StorageAdapter } from '../types';

const mmkv = createMMKV({ id: 'chaekgil' });

export const storage: StorageAdapter = {
  getItem: (key) => mmkv.getString(key),
  setItem: (key, value) => mmkv.set(key, value),
};
