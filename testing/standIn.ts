import { Buffer } from 'node:buffer';
import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { join } from 'node:path';
import type { NewIncident, ServerStatus } from '../contract/incidents';
import type { Receipt } from '../contract/replies/incidents';
import type { Notice } from '../contract/notices';
import type { FaultSetting, Traits } from '../cli/standIn/switches/faults';
import type { OperatorIncident } from '../cli/standIn/store/OperatorRecords';

export interface StandInOptions extends Partial<Traits> {
  /** A road file's path, or an object that is served unchecked. By default, the road that ships. */
  road?: object | string;
  notices?: Notice[];
  /** By default dist/web. It is served if it exists, and never built. */
  webRoot?: string;
  /** By default a temporary folder, removed at the end. */
  dataDir?: string;
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
type ReportFields = Partial<NewIncident> & { photos?: Uint8Array[] };

/** Near Maddur, on the road that ships. */
const ANY_REPORT: NewIncident = { type: 'BREAKDOWN', lat: 12.5867, lng: 77.0453 };

// Plain node:http and a form written by hand, because tests replace fetch, FormData and the timers.
function call<Reply>(method: string, url: string, headers: Record<string, string>, body?: string | Buffer) {
  return new Promise<Reply>((resolve, reject) => {
    request(url, { method, headers, agent: false }, (response) => {
      let text = '';
      response.setEncoding('utf8');
      response.on('data', (chunk) => (text += chunk));
      response.on('error', reject);
      response.on('end', () => {
        try {
          if (response.statusCode! >= 300)
            throw new Error(`${method} ${url}: ${response.statusCode} ${text}`);
          resolve(text ? JSON.parse(text) : undefined);
        } catch (error) {
          reject(error);
        }
      });
    })
      .on('error', reject)
      .end(body);
  });
}

function postReport(apiUrl: string, { photos = [], ...fields }: ReportFields) {
  const boundary = randomUUID();
  const part = (name: string, value: Uint8Array) => [
    Buffer.from(`--${boundary}\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n`),
    value,
    Buffer.from('\r\n'),
  ];
  const body = Buffer.concat([
    ...Object.entries({ ...ANY_REPORT, ...fields }).flatMap(([name, value]) =>
      value === undefined ? [] : part(name, Buffer.from(String(value))),
    ),
    ...photos.flatMap((photo) => part('photos', photo)),
    Buffer.from(`--${boundary}--\r\n`),
  ]);
  const headers = {
    'Content-Type': `multipart/form-data; boundary=${boundary}`,
    'X-Install-Id': randomUUID(),
  };
  return call<Receipt>('POST', `${apiUrl}/incidents`, headers, body);
}

/** Runs the real stand-in, with no samples, in a child process on a free loopback port. */
export async function startStandIn(options: StandInOptions = {}) {
  const operatorToken = randomUUID();
  const child = fork(join(__dirname, 'standInProcess.ts'), {
    execArgv: ['--require', 'tsx/cjs'],
    cwd: join(__dirname, '..'),
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const ended = new Promise<void>((resolve) => child.once('exit', () => resolve()));
  const stop = (): Promise<void> => {
    if (child.connected) child.disconnect();
    return ended;
  };

  child.send({ ...options, operatorToken });
  const { port, failure } = await new Promise<{ port?: number; failure?: string }>((resolve) => {
    child.once('message', resolve);
    child.once('exit', () => resolve({ failure: 'The stand-in ended before it was listening.' }));
  });
  if (failure) {
    await stop();
    throw new Error(failure);
  }

  const url = `http://127.0.0.1:${port}`;
  const apiUrl = `${url}/api`;
  const operate = <Reply = void>(method: string, path: string, body?: object) =>
    call<Reply>(
      method,
      `${url}/operator/api${path}`,
      { Authorization: `Bearer ${operatorToken}`, 'Content-Type': 'application/json' },
      JSON.stringify(body),
    );

  return {
    url,
    apiUrl,
    operatorUrl: `${url}/operator?token=${operatorToken}`,
    /** Replaces the switches. `bare`, `loose` and `undated` stay as they were unless given. */
    setFaults: (faults: FaultSetting) => operate('PUT', '/faults', faults),
    /** Served unchecked, so it may be faulty on purpose. */
    setRoad: (road: object) => operate('PUT', '/road', road),
    setNotices: (notices: Notice[]) => operate('PUT', '/notices', notices),
    /** The id may be the number that a loose reply gave. With no status, it only adds the note. */
    setStatus: (id: string | number, status: ServerStatus | undefined, note?: string, noteHi?: string) =>
      operate<OperatorIncident>('POST', `/incidents/${id}/status`, { status, note, noteHi }),
    /** The operator's view, newest first, each with its `messages`. No switch changes how it is spelt. */
    incidents: () => operate<OperatorIncident[]>('GET', '/incidents'),
    /** Reports as some other phone would, so the faults apply. */
    addIncident: (fields: ReportFields = {}) => postReport(apiUrl, fields),
    stop,
  };
}
