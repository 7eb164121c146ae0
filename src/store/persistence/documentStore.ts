import * as z from 'zod';

import { parseSchemaVersion } from '@/domain/migrations';
import { SCHEMA_VERSION } from '@/domain/schema';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import { joinPages, type Page, paginate, rebindPages, serializePage } from './pages';

const KEY_PREFIX = 'termlark:';
const HEAD_KEY = `${KEY_PREFIX}head`;
/** The head of a store whose first commit has not finished. */
const EMPTY_HEAD = 'empty';

const versionedSchema = z.object({ schemaVersion: z.unknown() });
const manifestSchema = z.object({
  revision: z.int().default(0),
  /** For each document, the keys of each of its pages. */
  pageKeys: z.record(z.string(), z.array(z.array(z.string()))),
});
const pageSchema = z.object({ data: z.unknown() });

export type Documents = Record<string, unknown>;

export interface StoredDocuments {
  schemaVersion: number;
  revision: number;
  /** Joined from the pages that could be read. */
  documents: Documents;
  /** Why a document lacks a page, by name. A missing head key is listed as `head`. */
  errors: Record<string, unknown>;
  /** Lets later commits reuse the stored pages. `validDocuments` must have the same rows, in the same order. */
  reusePages(validDocuments: Documents): void;
}

export interface DocumentStore {
  /** Resolves to null if nothing was ever committed. Rejects if the manifest cannot be read. */
  read(): Promise<StoredDocuments | null>;
  /** Replaces the given documents atomically. Others keep their last committed or reused pages. */
  commit(documents: Documents, revision: number): Promise<void>;
}

function mapValues<Value, Result>(
  record: Record<string, Value>,
  transform: (value: Value, name: string) => Result,
): Record<string, Result> {
  return Object.fromEntries(Object.entries(record).map(([name, value]) => [name, transform(value, name)]));
}

function createMissingValueError(key: string): Error {
  return new Error(`Stored value is missing: key=${key}`);
}

/** Stores one JSON document per table. A commit writes fresh keys, then switches the head key to them. */
export function createDocumentStore(storage: KeyValueStorage, createId: () => string): DocumentStore {
  let committedPages: Record<string, Page[]> = {};
  let isUninitialized = false;

  async function readJson(keys: string[]): Promise<unknown> {
    const values = new Map(await storage.multiGet(keys));
    const missingKey = keys.find((key) => !values.get(key));
    if (missingKey) throw createMissingValueError(missingKey);
    return JSON.parse(keys.map((key) => values.get(key)).join(''));
  }

  async function readCommit(manifestKey: string): Promise<StoredDocuments> {
    const manifest = await readJson([manifestKey]);
    const schemaVersion = parseSchemaVersion(versionedSchema.parse(manifest).schemaVersion);
    const { revision, pageKeys } = manifestSchema.parse(manifest);
    const errors: StoredDocuments['errors'] = {};

    async function readPage(name: string, keys: string[]): Promise<Page> {
      try {
        return { keys, data: pageSchema.parse(await readJson(keys)).data };
      } catch (error) {
        errors[name] = error;
        return { keys, data: [] };
      }
    }

    const pageReads = Object.entries(pageKeys).map(
      async ([name, pages]) => [name, await Promise.all(pages.map((keys) => readPage(name, keys)))] as const,
    );
    const storedPages = Object.fromEntries(await Promise.all(pageReads));
    return {
      schemaVersion,
      revision,
      errors,
      documents: mapValues(storedPages, joinPages),
      reusePages(validDocuments) {
        committedPages = mapValues(storedPages, (pages, name) => rebindPages(pages, validDocuments[name]));
      },
    };
  }

  async function listOwnKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }

  async function removeKeysExcept(liveKeys: Set<string>): Promise<void> {
    const unusedKeys = (await listOwnKeys()).filter((key) => !liveKeys.has(key));
    if (unusedKeys.length > 0) await storage.multiRemove(unusedKeys);
  }

  async function writeCommit(manifestKey: string, entries: [string, string][]): Promise<void> {
    try {
      await storage.multiSet(entries);
      await storage.setItem(HEAD_KEY, manifestKey);
    } catch (error) {
      // Each retry would otherwise leave less room for the next. A rejected write can still have taken effect.
      if ((await storage.getItem(HEAD_KEY)) !== manifestKey)
        await storage.multiRemove(entries.map(([key]) => key));
      throw error;
    }
  }

  return {
    async read() {
      const head = await storage.getItem(HEAD_KEY);
      if (head !== null) return head === EMPTY_HEAD ? null : readCommit(head);

      const keys = await listOwnKeys();
      isUninitialized = keys.length === 0;
      if (isUninitialized) return null;
      const manifestKey = keys.find((key) => !key.includes(':', KEY_PREFIX.length));
      if (!manifestKey) throw createMissingValueError(HEAD_KEY);
      const stored = await readCommit(manifestKey);
      return { ...stored, errors: { ...stored.errors, head: createMissingValueError(HEAD_KEY) } };
    },

    async commit(documents, revision) {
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
      entries.push([manifestKey, JSON.stringify({ schemaVersion: SCHEMA_VERSION, revision, pageKeys })]);

      await writeCommit(manifestKey, entries);
      committedPages = nextPages;
      await removeKeysExcept(new Set([HEAD_KEY, manifestKey, ...Object.values(pageKeys).flat(2)]));
    },
  };
}
