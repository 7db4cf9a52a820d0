// An in-memory expo-file-system with the native modules' refusals. A directory exists while it
// contains a file.

export const BUNDLE_URI = 'file:///bundle';
export const contentsByUri = new Map<string, Uint8Array>();

class Entry {
  uri: string;

  constructor(...segments: (Entry | string)[]) {
    this.uri = segments
      .map((segment) => (segment instanceof Entry ? segment.uri : segment))
      .join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get exists() {
    return this.listFileUris().length > 0;
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist.`);
    this.listFileUris().forEach((uri) => contentsByUri.delete(uri));
  }

  protected listFileUris() {
    return [...contentsByUri.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
}

export class Directory extends Entry {
  create() {}

  list() {
    const names = this.listFileUris().map((uri) => uri.slice(this.uri.length).split('/')[1]);
    return [...new Set(names)].map((name) => new Entry(this, name));
  }
}

export class File extends Entry {
  bytesSync() {
    const bytes = contentsByUri.get(this.uri);
    if (!bytes) throw new Error(`${this.uri} does not exist.`);
    return bytes;
  }

  write(bytes: Uint8Array) {
    contentsByUri.set(this.uri, bytes);
  }

  copy(destination: File) {
    if (destination.exists) throw new Error(`${destination.uri} already exists.`);
    destination.write(this.bytesSync());
  }

  move(destination: File) {
    this.copy(destination);
    this.delete();
  }

  open() {
    if (this.uri.startsWith(BUNDLE_URI)) throw new Error(`${this.uri} is read-only.`);
    const bytes = this.bytesSync();
    return {
      offset: 0,
      readBytes(length: number) {
        return bytes.slice(this.offset, this.offset + length);
      },
      close() {},
    };
  }
}

export const Paths = {
  cache: new Directory('file:///cache'),
  document: new Directory('file:///documents'),
};

export function createFiles(...uris: string[]) {
  uris.forEach((uri) => new File(uri).write(Uint8Array.of(1)));
}

export function listFileUris() {
  return [...contentsByUri.keys()];
}
