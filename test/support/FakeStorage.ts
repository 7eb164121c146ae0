const MAX_READABLE_BYTES = 2 * 1024 * 1024;

/** AsyncStorage with the faults of both platforms: multi-key writes are not atomic, and a large value is unreadable. */
export class FakeStorage {
  values = new Map();
  writtenKeys = [];
  /** Awaited before each operation on one key. A test replaces it to reject, or to never resolve. */
  beforeOperation = () => undefined;

  async getItem(key) {
    await this.beforeOperation('read', key);
    const value = this.values.get(key) ?? null;
    if (value && Buffer.byteLength(value) > MAX_READABLE_BYTES) throw new Error(`Row too big: key=${key}`);
    return value;
  }

  async setItem(key, value) {
    await this.beforeOperation('write', key);
    // The native side stores UTF-8, which replaces half of a surrogate pair.
    this.values.set(key, Buffer.from(value).toString());
    this.writtenKeys.push(key);
  }

  multiGet(keys) {
    return Promise.all(keys.map(async (key) => [key, await this.getItem(key)]));
  }

  async multiSet(entries) {
    for (const [key, value] of entries) await this.setItem(key, value);
  }

  async multiRemove(keys) {
    for (const key of keys) {
      await this.beforeOperation('write', key);
      this.values.delete(key);
    }
  }

  async getAllKeys() {
    await this.beforeOperation('read');
    return [...this.values.keys()];
  }

  /** Makes operations of `failingKind` on keys with `keyFragment` reject. Null makes all succeed again. */
  failOperations(failingKind, keyFragment = '') {
    this.beforeOperation = (kind, key = '') => {
      if (kind === failingKind && key.includes(keyFragment))
        throw new Error(`Injected storage failure: kind=${kind}`);
    };
  }

  findKey(fragment) {
    return [...this.values.keys()].find((key) => key.includes(fragment));
  }
}
