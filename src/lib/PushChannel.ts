import type { IncidentStatus } from '@contract/incidents';
import type { Stop } from './async';

export interface StatusChange {
  incidentId: string;
  status: IncidentStatus;
  note?: string;
  noteHi?: string;
}

export interface LocalNotificationOptions {
  topic?: 'report' | 'speed';
  /** The own report that a tap opens. */
  reportKey?: string;
  /** While the app is in front, it goes to the list with no banner and no sound. */
  isQuiet?: boolean;
}

export interface PushChannel {
  /** Called at every Submit and when speed alerts are switched on. Asks for permission the first time. */
  register(): Promise<void>;
  /** Reports each change to an own report once. */
  onStatusChange(cb: (change: StatusChange) => void): Stop;
  showLocal(title: string, body: string, options?: LocalNotificationOptions): Promise<void>;
}
