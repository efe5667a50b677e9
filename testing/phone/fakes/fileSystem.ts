import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';
import { Platform } from 'react-native';
import { nativeCall, phone } from '../phone';
import { exchange } from './network';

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

export class File extends Entry {
  get exists() {
    return Boolean(phone.files.get(pathOf(this.uri)));
  }

  get size() {
    return this.exists ? this.bytesSync().length : 0;
  }

  bytesSync() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return new Uint8Array(phone.files.get(pathOf(this.uri)));
  }

  bytes = nativeCall(() => this.bytesSync());

  create() {
    put(pathOf(this.uri), Buffer.alloc(0));
  }

  write(contents, { append = false } = {}) {
    if (phone.isDiskFull) throw new Error('No space left on device');
    phone.files.set(
      pathOf(this.uri),
      Buffer.concat([...(append ? [this.bytesSync()] : []), Buffer.from(contents)]),
    );
  }

  /** After FileSystemUploadTask: any status resolves, and iOS's background session waits for a link, even after a kill. */
  upload = nativeCall((url, { httpMethod: method, headers, sessionType, signal, onProgress }) => {
    const body = Buffer.from(this.bytesSync());
    const waitsForLink = Platform.OS === 'ios' && sessionType === 'background';
    return new Promise((resolve, reject) => {
      const abort = () => reject(new Error('The operation was aborted.'));
      const { process: caller } = phone;
      const isCalledOff = () => signal.aborted && phone.process === caller;
      async function send() {
        if (isCalledOff()) return abort();
        if (waitsForLink && !phone.isConnected) return void phone.waitingUploads.push(send);
        if (phone.isConnected && phone.process === caller)
          onProgress({ bytesSent: body.length, totalBytes: body.length });
        await exchange({ url, method, headers, body }).then(
          (reply) => resolve({ ...reply, body: reply.body.toString() }),
          reject,
        );
      }
      signal.addEventListener('abort', abort);
      void send();
    });
  });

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
