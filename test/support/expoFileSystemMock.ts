/** File contents by URI. A directory's value is null. */
export const entries = new Map();

class Entry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get exists() {
    return entries.has(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error(`Path does not exist: uri=${this.uri}`);
    for (const uri of entries.keys()) {
      if (uri === this.uri || uri.startsWith(`${this.uri}/`)) entries.delete(uri);
    }
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();

  createFile(name) {
    const file = new File(this, name);
    if (file.exists) throw new Error(`File exists: uri=${file.uri}`);
    file.write('');
    return file;
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`Directory exists: uri=${this.uri}`);
    entries.set(this.uri, null);
  }

  list() {
    return [...entries.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
}

export class File extends Entry {
  lastModified = 1234;

  get size() {
    return Buffer.byteLength(entries.get(this.uri));
  }

  async text() {
    return entries.get(this.uri);
  }

  textSync() {
    return entries.get(this.uri);
  }

  async bytes() {
    return Buffer.from(entries.get(this.uri));
  }

  write(text) {
    entries.set(this.uri, text);
  }

  moveSync(destination, { overwrite = false } = {}) {
    const target = destination instanceof Directory ? new File(destination, this.name) : destination;
    if (target.exists && !overwrite) throw new Error(`Destination exists: uri=${target.uri}`);
    entries.set(target.uri, entries.get(this.uri));
    this.delete();
    this.uri = target.uri;
  }

  async move(destination, options) {
    this.moveSync(destination, options);
  }
}

export const Paths = { cache: new Directory('cache'), document: new Directory('documents') };
