import type { KeyValueStorage } from '../../src/services/device/services';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** A write that would take the values past this total length fails, as on a full device. */
  capacity: number;
}

export function getStoredLength({ values }: MemoryStorage): number {
  return [...values.values()].reduce((length, value) => length + value.length, 0);
}

export function createMemoryStorage(values = new Map<string, string>()): MemoryStorage {
  const storage: MemoryStorage = {
    values,
    capacity: Infinity,
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      const growth = value.length - (values.get(key)?.length ?? 0);
      if (
        storage.capacity < Infinity &&
        growth > 0 &&
        getStoredLength(storage) + growth > storage.capacity
      ) {
        throw new Error('database or disk is full');
      }
      values.set(key, value);
    },
    removeItem: async (key) => void values.delete(key),
  };
  return storage;
}
