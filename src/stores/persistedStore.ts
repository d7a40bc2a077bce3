import * as v from 'valibot';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import type { StorageAdapter } from '@/adapters/types';

/** The format of every stored value. Raising it requires a migration in `readState`. */
const STORAGE_VERSION = 1;

interface PersistedStoreOptions<State> {
  key: string;
  /** Validates, and may transform, the state that is read at launch. */
  schema: v.GenericSchema<unknown, State>;
  initialState: NoInfer<State>;
}

let connectedStorage: StorageAdapter | undefined;
const storeLoaders: ((storage: StorageAdapter) => void)[] = [];

/** Copies `value` to `<key>.backup.<n>`, without overwriting or repeating an earlier backup. */
function backUpValue(storage: StorageAdapter, key: string, value: string): void {
  for (let index = 1; ; index += 1) {
    const backupKey = `${key}.backup.${index}`;
    const backupValue = storage.getItem(backupKey);
    if (backupValue === undefined || backupValue === value) {
      storage.setItem(backupKey, value);
      return;
    }
  }
}

function readState<State>(
  storage: StorageAdapter,
  { key, schema, initialState }: PersistedStoreOptions<State>,
): State {
  const storedValue = storage.getItem(key);
  if (storedValue === undefined) {
    return initialState;
  }
  const envelopeSchema = v.object({ version: v.literal(STORAGE_VERSION), state: schema });
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), envelopeSchema), storedValue);
  if (!result.success) {
    backUpValue(storage, key, storedValue);
    return initialState;
  }
  return result.output.state;
}

/**
 * Creates a zustand store that is saved as `{version, state}` under `key`. The write comes before
 * the update, so a `setState` that throws has changed nothing.
 */
export function createPersistedStore<State extends object>(
  options: PersistedStoreOptions<State>,
): UseBoundStore<StoreApi<State>> {
  const useStore = create<State>(() => options.initialState);
  const setMemoryState = useStore.setState;

  useStore.setState = (update: Partial<State> | ((state: State) => Partial<State>)): void => {
    const currentState = useStore.getState();
    const state = {
      ...currentState,
      ...(typeof update === 'function' ? update(currentState) : update),
    };
    connectedStorage?.setItem(options.key, JSON.stringify({ version: STORAGE_VERSION, state }));
    setMemoryState(state, true);
  };

  const loadStore = (storage: StorageAdapter): void =>
    setMemoryState(readState(storage, options), true);
  storeLoaders.push(loadStore);
  if (connectedStorage) {
    loadStore(connectedStorage);
  }
  return useStore;
}

/** Loads every persisted store synchronously. `App` calls it before its first render. */
export function connectStorage(storage: StorageAdapter): void {
  connectedStorage = storage;
  storeLoaders.forEach((loadStore) => loadStore(storage));
}
