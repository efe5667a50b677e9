import type { IncidentStatus } from '@contract/replies/incidents';
import type { Stop } from './async';

export interface StatusChange {
  incidentId: string;
  status: IncidentStatus;
  /** Every note that is new, one to a line. */
  note?: string;
  noteHi?: string;
}

/** A drive's incidents are apart from its other news, so that a plaza never takes an accident's place. */
export const DRIVE_TOPICS = ['drive', 'hazard'] as const;

export interface LocalNotificationOptions {
  /** Only a report's has a sound: the app plays those of the rest itself. */
  topic?: 'report' | 'speed' | (typeof DRIVE_TOPICS)[number];
  /** Raised again under the same id, it replaces itself. */
  id?: string;
  /** The own report that a tap opens. */
  reportKey?: string;
  /** While the app is in front, it goes to the list with no banner and no sound. */
  isQuiet?: boolean;
}

export interface PushChannel {
  /** Called at every Submit and when speed alerts are switched on. Asks for permission the first time. */
  register(): Promise<void>;
  /** Reports each change to an own report once. The callback settles when its notification has been raised. */
  onStatusChange(cb: (change: StatusChange) => Promise<void>): Stop;
  showLocal(title: string, body: string, options?: LocalNotificationOptions): Promise<void>;
}
