/** Versioned JSON documents of any size, on a key-value storage that limits each value. */
import { z } from 'zod';

import { ApiError } from '../../api/errors';
import type { KeyValueStorage } from '../../device/services';

const FORMAT_VERSION = 1;
/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so this many stay under 1 MB. */
const MAX_VALUE_LENGTH = 330_000;

const PART_SEPARATOR = '#';

const envelopeSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  value: z.unknown().optional(),
  partCount: z.number().int().optional(),
});

export interface DocumentStorage {
  listKeys: () => Promise<string[]>;
  /** Resolves with null for a document that is missing, unreadable or of another format version. */
  read: <T>(key: string, schema: z.ZodType<T>) => Promise<T | null>;
  /** Creating a document is atomic. Replacing one is atomic up to `MAX_VALUE_LENGTH`. */
  write: (key: string, value: unknown) => Promise<void>;
  writeJson: (key: string, json: string) => Promise<void>;
  /** Removes the documents in the order of `keys`. */
  remove: (keys: string[]) => Promise<void>;
}

/** Escapes surrogates, because a pair that is split across two values does not survive UTF-8. */
function splitJson(json: string): string[] {
  const escapedJson = json.replace(
    /[\ud800-\udfff]/g,
    (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16)}`,
  );
  return Array.from({ length: Math.ceil(escapedJson.length / MAX_VALUE_LENGTH) }, (_, index) =>
    escapedJson.slice(index * MAX_VALUE_LENGTH, (index + 1) * MAX_VALUE_LENGTH),
  );
}

export function createDocumentStorage(storage: KeyValueStorage, prefix: string): DocumentStorage {
  const getPartKey = (key: string, index: number): string =>
    `${prefix}${key}${PART_SEPARATOR}${index}`;

  async function listStoredKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  function getDocumentKey(storedKey: string): string {
    return storedKey.slice(prefix.length).split(PART_SEPARATOR)[0] ?? '';
  }

  async function readValue(key: string): Promise<unknown> {
    const text = await storage.getItem(prefix + key);
    const { value, partCount } = envelopeSchema.parse(JSON.parse(text ?? 'null'));
    if (partCount === undefined) return value;
    const parts = await Promise.all(
      Array.from({ length: partCount }, (_, index) => storage.getItem(getPartKey(key, index))),
    );
    return parts.includes(null) ? undefined : JSON.parse(parts.join(''));
  }

  async function writeJson(key: string, json: string): Promise<void> {
    try {
      if (json.length <= MAX_VALUE_LENGTH) {
        await storage.setItem(prefix + key, `{"formatVersion":${FORMAT_VERSION},"value":${json}}`);
        return;
      }
      const parts = splitJson(json);
      for (const [index, part] of parts.entries()) {
        await storage.setItem(getPartKey(key, index), part);
      }
      const envelope = { formatVersion: FORMAT_VERSION, partCount: parts.length };
      await storage.setItem(prefix + key, JSON.stringify(envelope));
    } catch (error) {
      throw new ApiError({ code: 'storage_failed' }, `Writing ${prefix}${key} failed.`, error);
    }
  }

  return {
    listKeys: async () => [...new Set((await listStoredKeys()).map(getDocumentKey))],
    read: (key, schema) =>
      readValue(key)
        .then((value) => schema.parse(value))
        .catch(() => null),
    write: (key, value) => writeJson(key, JSON.stringify(value)),
    writeJson,
    async remove(keys) {
      if (keys.length === 0) return;
      const partKeys = (await listStoredKeys()).filter(
        (key) => key.includes(PART_SEPARATOR) && keys.includes(getDocumentKey(key)),
      );
      for (const key of keys) await storage.removeItem(prefix + key);
      for (const key of partKeys) await storage.removeItem(key);
    },
  };
}
