import { create } from 'zustand';
import { OwnReportSchema, type OwnReport } from '@/domain/outbox/ownReport';
import type { Job } from '@/domain/outbox/transitions';
import { timeOf } from '@/domain/timeline/progress';
import { orElse, succeeds } from '@/lib/async';
import { removeStored, storedFormat, storedKeys, writeBeforeCache } from '@/services/device/storage';

// One key a report, so that one bad value costs one report.
const PREFIX = 'report:';

/** Version 1 had no messages, and showed the time of the receipt where it lacked the backend's. */
function upgrade(data: unknown): unknown {
  const report = data as Omit<OwnReport, 'messages'>;
  const { progress, receipt } = report;
  const submitted = progress?.actions.find(({ status }) => status === 'SUBMITTED');
  const createdAt = submitted ? timeOf(submitted) : receipt?.at;
  return { ...report, messages: [], progress: progress && { ...progress, createdAt } };
}

const format = storedFormat(2, OwnReportSchema, upgrade);

export interface MyReportsState {
  byKey: Record<string, OwnReport>;
  /** Stored reports that could not be opened. They are left as they are. */
  unopenedKeys: string[];
  /** Storage itself failed, so there may be reports that a later load will find. */
  didReadFail: boolean;
  /** The request in flight, with how much of it has gone, in steps of 5. */
  sending?: Job & { percent?: number };
}

export const useMyReports = create<MyReportsState>(() => ({
  byKey: {},
  unopenedKeys: [],
  didReadFail: false,
}));

/**
 * The keys of reports that were begun in this launch and have never been posted. Any other may have arrived
 * whatever the disk says, since a write can fail.
 */
export const neverTried = new Set<string>();

export const allReports = (): OwnReport[] => Object.values(useMyReports.getState().byKey);

export const reportWithKey = (key: string): OwnReport | undefined => useMyReports.getState().byKey[key];

export const selectReportWithId =
  (incidentId: string) =>
  ({ byKey }: MyReportsState): OwnReport | undefined =>
    Object.values(byKey).find((report) => report.receipt?.id === incidentId);

/** Adds the stored reports that are not in memory yet, so it can be tried again after a failed read. Gives those. */
export async function loadMyReports(): Promise<OwnReport[]> {
  const keys = await orElse(storedKeys(PREFIX), undefined);
  const missing = (keys ?? []).map((key) => key.slice(PREFIX.length)).filter((key) => !reportWithKey(key));
  const reads = await Promise.all(missing.map((key) => format.read(PREFIX + key)));
  const found = reads.flatMap((read) =>
    read.state === 'found' && !reportWithKey(read.value.key) ? read.value : [],
  );
  useMyReports.setState(({ byKey }) => ({
    byKey: { ...Object.fromEntries(found.map((report) => [report.key, report])), ...byKey },
    unopenedKeys: missing.filter((_, index) => reads[index]!.state !== 'found'),
    didReadFail: !keys || reads.some((read) => read.state === 'unreadable'),
  }));
  return found;
}

/** Puts a report in the list without writing it. */
export function holdReport(report: OwnReport): void {
  useMyReports.setState(({ byKey }) => ({ byKey: { ...byKey, [report.key]: report } }));
}

const written = new Set<string>();

/** Whether any form of it has reached the disk in this launch. */
export const wasWritten = (key: string): boolean => written.has(key);

/** The report joins the list, where the sender finds it, only once it is on disk. */
export async function saveNewReport(report: OwnReport): Promise<boolean> {
  const isSaved = await writeBeforeCache(format, PREFIX + report.key, () => report);
  if (isSaved) holdReport(report);
  return isSaved;
}

/** Changes it in memory at once, and tells whether a change reached the disk. A deleted report stays deleted. */
export async function updateReport(key: string, change: (report: OwnReport) => OwnReport): Promise<boolean> {
  const before = reportWithKey(key);
  const after = before && change(before);
  if (!after || after === before) return false;
  holdReport(after);
  const isWritten = await writeBeforeCache(format, PREFIX + key, () => reportWithKey(key));
  if (isWritten && reportWithKey(key)) written.add(key);
  return isWritten;
}

/** Takes a report out of the list without touching the disk. */
export function dropReport(key: string): void {
  useMyReports.setState(({ byKey: { [key]: _dropped, ...byKey } }) => ({ byKey }));
}

/** It leaves the list first, so that the sender cannot pick it up, and returns if storage refuses. */
export async function removeReport(report: OwnReport): Promise<boolean> {
  dropReport(report.key);
  const isRemoved = await succeeds(removeStored([PREFIX + report.key]));
  if (!isRemoved) holdReport(report);
  return isRemoved;
}

export async function eraseMyReports(): Promise<void> {
  useMyReports.setState(useMyReports.getInitialState(), true);
  await removeStored(await storedKeys(PREFIX));
}
