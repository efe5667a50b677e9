import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';
import { nativeCall, phone } from '../phone';

const root = () => `file:///${phone.container}/`;

/** Undefined for a URI from before the phone moved the app's container. */
const pathOf = (uri) => (uri.startsWith(root()) ? uri.slice(root().length).replace(/\/$/, '') : undefined);

const pathsUnder = (path) => [...phone.files.keys()].filter((each) => each.startsWith(`${path}/`));

function put(path, contents) {
  if (phone.files.get(posix.dirname(path)) !== null) throw new Error(`No folder for ${path}`);
  if (phone.files.has(path)) throw new Error(`${path} already exists`);
  phone.files.set(path, contents);
}

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');
  }

  get name() {
    return posix.basename(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    const path = pathOf(this.uri);
    [path, ...pathsUnder(path)].forEach((each) => phone.files.delete(each));
  }
}

/** Like the real one, it has a Blob's methods without being one. */
export class File extends Entry {
  get exists() {
    return Boolean(phone.files.get(pathOf(this.uri)));
  }

  get size() {
    return this.exists ? this.bytesSync().length : 0;
  }

  get type() {
    return this.exists && this.name.endsWith('.jpg') ? 'image/jpeg' : '';
  }

  bytesSync() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return new Uint8Array(phone.files.get(pathOf(this.uri)));
  }

  bytes = nativeCall(() => this.bytesSync());

  arrayBuffer = async () => (await this.bytes()).buffer;

  move = nativeCall((target) => {
    if (phone.isDiskFull) throw new Error('No space left on device');
    put(pathOf(target.uri), this.bytesSync());
    this.delete();
    this.uri = target.uri;
  });
}

export class Directory extends Entry {
  get exists() {
    return phone.files.get(pathOf(this.uri)) === null;
  }

  create({ idempotent = false } = {}) {
    if (!(idempotent && this.exists)) put(pathOf(this.uri), null);
  }

  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return pathsUnder(pathOf(this.uri)).map((path) => new File(root() + path));
  }
}

export const Paths = {
  basename: posix.basename,
  get document() {
    return new Directory(root(), 'documents');
  },
  get cache() {
    return new Directory(root(), 'cache');
  },
};

/** Leaves a file where the picker, the camera and the resizer leave theirs, and gives its URI. */
export function writeWorkFile(folder, contents) {
  const path = `cache/${folder}/${randomUUID()}.jpg`;
  phone.files.set(`cache/${folder}`, null);
  put(path, contents);
  return root() + path;
}

export const filesIn = (folder) => pathsUnder(folder).filter((path) => phone.files.get(path));

export const emptyCache = () => pathsUnder('cache').forEach((path) => phone.files.delete(path));
