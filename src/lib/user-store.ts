import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface UserStore<State> extends StoreApi<State> {
  /** Resolves when the stored state has been read. */
  restored: Promise<void>;
  /** Erases the state from memory and from the device. */
  clear: () => void;
}

/**
 * Returns a function that gives each user their own store, persisted in AsyncStorage. It outlives
 * a restart and an expired session, and another user of the device never reads it.
 */
export function defineUserStore<State extends object>(
  name: string,
  initialState: State,
): (userId: string) => UserStore<State> {
  const stores = new Map<string, UserStore<State>>();

  function createUserStore(userId: string): UserStore<State> {
    const store = createStore<State>()(
      persist(() => initialState, {
        name: `${name}:${userId}`,
        storage: createJSONStorage(() => AsyncStorage),
        skipHydration: true,
      }),
    );
    function clear(): void {
      store.setState(initialState, true);
      store.persist.clearStorage();
    }
    return { ...store, restored: Promise.resolve(store.persist.rehydrate()), clear };
  }

  return (userId) => {
    const store = stores.get(userId) ?? createUserStore(userId);
    stores.set(userId, store);
    return store;
  };
}
