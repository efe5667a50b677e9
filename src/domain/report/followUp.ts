import * as v from 'valibot';
import { DIRECTIONS } from '../../../contract/fields';
import type { IncidentType } from '../../../contract/incidents';
import { VEHICLE_CLASSES } from '../../../contract/reference';
import type { OwnMessage } from '../outbox/messages';
import type { OwnReport } from '../outbox/ownReport';
import { DAY_MS, MINUTE_MS } from '../time';
import { isFinal } from '../timeline/progress';
import type { TimelineStep } from '../timeline/timeline';
import { readMobileNumber, withAsciiDigits } from './typedNumbers';

export const MAX_VEHICLE_NUMBER_LENGTH = 20;

/** What helps the patrol to find a vehicle, as it is typed. All of it is optional. */
export const VehicleDetailsSchema = v.object({
  direction: v.optional(v.picklist(DIRECTIONS)),
  vehicleClass: v.optional(v.picklist(VEHICLE_CLASSES)),
  vehicleNumber: v.optional(v.string()),
  phone: v.optional(v.string()),
});

export type VehicleDetails = v.InferOutput<typeof VehicleDetailsSchema>;

const STRANDING_TYPES = ['BREAKDOWN', 'ACCIDENT', 'FIRE'] as const;
export type StrandingType = (typeof STRANDING_TYPES)[number];

/** Whether it may have left the reporter standing by the road. */
export const isStranding = (type: IncidentType): type is StrandingType =>
  STRANDING_TYPES.includes(type as StrandingType);

export const isClosed = ({ progress }: OwnReport): boolean => !!progress && isFinal(progress.furthest);

export const detailsMessageOf = ({ messages }: OwnReport): OwnMessage | undefined =>
  messages.find(({ kind }) => kind === 'details');

/** A report never holds the vehicle. Off the expressway there is no carriageway to ask for. */
export const lackedBy = ({ content }: OwnReport): { direction: boolean; phone: boolean } => ({
  direction: !content.direction && content.chainageKm !== undefined,
  phone: !content.callbackPhone,
});

export const hasDetails = (details: VehicleDetails = {}): boolean =>
  Object.values(details).some((value) => value?.trim());

/** The details as they are sent, or the fields that stand in the way. */
export function readDetails(typed: VehicleDetails): {
  details: VehicleDetails;
  faults: ('vehicleNumber' | 'phone')[];
} {
  const vehicleNumber = withAsciiDigits(typed.vehicleNumber ?? '')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();
  const phone = readMobileNumber(typed.phone ?? '');
  return {
    details: { ...typed, vehicleNumber: vehicleNumber || undefined, phone },
    faults: [
      ...([...vehicleNumber].length > MAX_VEHICLE_NUMBER_LENGTH ? (['vehicleNumber'] as const) : []),
      ...(typed.phone?.trim() && !phone ? (['phone'] as const) : []),
    ],
  };
}

/** Whether a phrase would only repeat the last message, which is still to go or has just gone. */
export function isRepeat({ messages }: OwnReport, text: string, now: number): boolean {
  const last = messages.at(-1);
  if (last?.text !== text) return false;
  return last.state === 'waiting' || (last.state === 'sent' && Math.abs(now - last.writtenAt) < MINUTE_MS);
}

/** The timeline's steps, with each message after those that had happened when it was written. */
export function withMessages(
  steps: readonly TimelineStep[],
  messages: readonly OwnMessage[],
): (TimelineStep | OwnMessage)[] {
  const entries: (TimelineStep | OwnMessage)[] = [];
  let shown = 0;
  for (const message of messages) {
    entries.push(...steps.slice(shown, message.afterSteps), message);
    shown = Math.max(shown, message.afterSteps);
  }
  return [...entries, ...steps.slice(shown)];
}

/** The report that a caller is likely to be phoning about. One left open for over a day would mislead. */
export function reportToQuote(reports: readonly OwnReport[], now: number): OwnReport | undefined {
  return reports
    .filter((report) => report.receipt && !isClosed(report) && !report.isHidden)
    .filter(({ receipt }) => now - receipt!.at < DAY_MS)
    .sort((a, b) => b.savedAt - a.savedAt)[0];
}
