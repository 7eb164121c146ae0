import * as z from 'zod';

import { SCHEMA_VERSION } from '@/domain/schema';
import { takePrefix } from '@/domain/text';
import { assertSupportedVersion } from '@/domain/validation';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

const KEY_PREFIX = 'termlark:';
const HEAD_KEY = `${KEY_PREFIX}head`;
/** The head of a store whose first commit has not finished. */
const EMPTY_HEAD = 'empty';
const MAX_PART_LENGTH = 200_000;

const manifestSchema = z.object({ partKeys: z.record(z.string(), z.array(z.string())) });
const documentSchema = z.object({ data: z.unknown() });

export type Documents = Record<string, unknown>;

export interface DocumentStore {
  /** Resolves to null if nothing was ever committed. Rejects if anything is missing or unreadable. */
  read(): Promise<Documents | null>;
  /** Replaces the given documents atomically. Others keep their last committed value. */
  commit(documents: Documents): Promise<void>;
}

/** Stores one JSON document per table. A commit writes fresh keys, then switches the head key to them. */
export function createDocumentStore(storage: KeyValueStorage, createId: () => string): DocumentStore {
  let committedPartKeys: Record<string, string[]> = {};
  let isUninitialized = false;

  async function readVersionedJson(keys: string[]): Promise<unknown> {
    const values = new Map(await storage.multiGet(keys));
    const missingKey = keys.find((key) => !values.get(key));
    if (missingKey) throw new Error(`Stored value is missing: key=${missingKey}`);
    const json: unknown = JSON.parse(keys.map((key) => values.get(key)).join(''));
    assertSupportedVersion(json);
    return json;
  }

  async function listOwnKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }

  return {
    async read() {
      const head = await storage.getItem(HEAD_KEY);
      if (head === EMPTY_HEAD) return null;
      if (head === null) {
        if ((await listOwnKeys()).length > 0) throw new Error(`Stored value is missing: key=${HEAD_KEY}`);
        isUninitialized = true;
        return null;
      }
      const { partKeys } = manifestSchema.parse(await readVersionedJson([head]));
      const entries = await Promise.all(
        Object.entries(partKeys).map(async ([name, keys]) => [
          name,
          documentSchema.parse(await readVersionedJson(keys)).data,
        ]),
      );
      committedPartKeys = partKeys;
      return Object.fromEntries(entries);
    },

    async commit(documents) {
      // Parts without a head mean damage, so a head must exist before the first part does.
      if (isUninitialized) await storage.setItem(HEAD_KEY, EMPTY_HEAD);
      isUninitialized = false;

      const manifestKey = KEY_PREFIX + createId();
      const partKeys = { ...committedPartKeys };
      const entries: [string, string][] = [];
      for (const [name, data] of Object.entries(documents)) {
        let text = JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
        const keys: string[] = [];
        while (text) {
          const part = takePrefix(text, MAX_PART_LENGTH);
          const key = `${manifestKey}:${name}:${keys.length}`;
          keys.push(key);
          entries.push([key, part]);
          text = text.slice(part.length);
        }
        partKeys[name] = keys;
      }
      entries.push([manifestKey, JSON.stringify({ schemaVersion: SCHEMA_VERSION, partKeys })]);

      await storage.multiSet(entries);
      await storage.setItem(HEAD_KEY, manifestKey);
      committedPartKeys = partKeys;

      const liveKeys = new Set([HEAD_KEY, manifestKey, ...Object.values(partKeys).flat()]);
      const unusedKeys = (await listOwnKeys()).filter((key) => !liveKeys.has(key));
      if (unusedKeys.length > 0) await storage.multiRemove(unusedKeys);
    },
  };
}
