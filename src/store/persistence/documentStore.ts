import * as z from 'zod';

import { SCHEMA_VERSION } from '@/domain/schema';
import { assertSupportedVersion } from '@/domain/validation';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import { joinPages, type Page, paginate, rebindPages, serializePage } from './pages';

const KEY_PREFIX = 'termlark:';
const HEAD_KEY = `${KEY_PREFIX}head`;
/** The head of a store whose first commit has not finished. */
const EMPTY_HEAD = 'empty';

/** For each document, the keys of each of its pages. */
const manifestSchema = z.object({ pageKeys: z.record(z.string(), z.array(z.array(z.string()))) });
const pageSchema = z.object({ data: z.unknown() });

export type Documents = Record<string, unknown>;

export interface DocumentStore {
  /** Resolves to null if nothing was ever committed. Rejects if anything is missing, unreadable or invalid. */
  read<Valid extends Documents>(validate: (documents: Documents) => Valid): Promise<Valid | null>;
  /** Replaces the given documents atomically. Others keep their last committed value. */
  commit(documents: Documents): Promise<void>;
}

function mapValues<Value, Result>(
  record: Record<string, Value>,
  transform: (value: Value, name: string) => Result,
): Record<string, Result> {
  return Object.fromEntries(Object.entries(record).map(([name, value]) => [name, transform(value, name)]));
}

/** Stores one JSON document per table. A commit writes fresh keys, then switches the head key to them. */
export function createDocumentStore(storage: KeyValueStorage, createId: () => string): DocumentStore {
  let committedPages: Record<string, Page[]> = {};
  let isUninitialized = false;

  async function readVersionedJson(keys: string[]): Promise<unknown> {
    const values = new Map(await storage.multiGet(keys));
    const missingKey = keys.find((key) => !values.get(key));
    if (missingKey) throw new Error(`Stored value is missing: key=${missingKey}`);
    const json: unknown = JSON.parse(keys.map((key) => values.get(key)).join(''));
    assertSupportedVersion(json);
    return json;
  }

  async function readPage(keys: string[]): Promise<Page> {
    return { keys, data: pageSchema.parse(await readVersionedJson(keys)).data };
  }

  async function listOwnKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }

  async function removeKeysExcept(liveKeys: Set<string>): Promise<void> {
    const unusedKeys = (await listOwnKeys()).filter((key) => !liveKeys.has(key));
    if (unusedKeys.length > 0) await storage.multiRemove(unusedKeys);
  }

  async function writeFreshEntries(entries: [string, string][]): Promise<void> {
    try {
      await storage.multiSet(entries);
    } catch (error) {
      // Otherwise each retry on a nearly full disk would leave less room for the next.
      await storage.multiRemove(entries.map(([key]) => key));
      throw error;
    }
  }

  return {
    async read(validate) {
      const head = await storage.getItem(HEAD_KEY);
      if (head === EMPTY_HEAD) return null;
      if (head === null) {
        if ((await listOwnKeys()).length > 0) throw new Error(`Stored value is missing: key=${HEAD_KEY}`);
        isUninitialized = true;
        return null;
      }

      const { pageKeys } = manifestSchema.parse(await readVersionedJson([head]));
      const pageReads = Object.entries(pageKeys).map(
        async ([name, keys]) => [name, await Promise.all(keys.map(readPage))] as const,
      );
      const storedPages = Object.fromEntries(await Promise.all(pageReads));
      const documents = validate(mapValues(storedPages, joinPages));
      committedPages = mapValues(storedPages, (pages, name) => rebindPages(pages, documents[name]));
      return documents;
    },

    async commit(documents) {
      // Parts without a head mean damage, so a head must exist before the first part does.
      if (isUninitialized) await storage.setItem(HEAD_KEY, EMPTY_HEAD);
      isUninitialized = false;

      const manifestKey = KEY_PREFIX + createId();
      const entries: [string, string][] = [];

      function createPage(name: string, data: unknown): Page {
        const pageEntries = serializePage(data).map((part, index): [string, string] => [
          `${manifestKey}:${name}:${entries.length + index}`,
          part,
        ]);
        entries.push(...pageEntries);
        return { data, keys: pageEntries.map(([key]) => key) };
      }

      const changedPages = mapValues(documents, (data, name) =>
        paginate(data, committedPages[name] ?? [], (pageData) => createPage(name, pageData)),
      );
      const nextPages = { ...committedPages, ...changedPages };
      const pageKeys = mapValues(nextPages, (pages) => pages.map((page) => page.keys));
      entries.push([manifestKey, JSON.stringify({ schemaVersion: SCHEMA_VERSION, pageKeys })]);

      await writeFreshEntries(entries);
      await storage.setItem(HEAD_KEY, manifestKey);
      committedPages = nextPages;
      await removeKeysExcept(new Set([HEAD_KEY, manifestKey, ...Object.values(pageKeys).flat(2)]));
    },
  };
}
