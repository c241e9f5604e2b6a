import { z } from 'zod';
import type { KeyValueStorage } from '../deviceInterfaces';

/** A change to a stored shape raises this version and migrates the older values in `load`. */
export const STORAGE_FORMAT_VERSION = 1;

export interface StoredValue<Value> {
  /** Resolves to null when nothing is stored. Rejects when the value cannot be read, which never means "empty". */
  load: () => Promise<Value | null>;
  save: (value: Value) => Promise<void>;
  remove: () => Promise<void>;
}

export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  const envelopeSchema = z.object({ formatVersion: z.literal(STORAGE_FORMAT_VERSION), value: schema });
  return {
    async load() {
      const text = await storage.getItem(key);
      return text === null ? null : envelopeSchema.parse(JSON.parse(text)).value;
    },
    save: (value) => storage.setItem(key, JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, value })),
    remove: () => storage.removeItem(key),
  };
}
