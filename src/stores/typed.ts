import * as v from 'valibot';
import { VehicleDetailsSchema } from '@/domain/report/followUp';
import { createPreferenceStore } from './createPreferenceStore';

const TypedSchema = v.object({ text: v.optional(v.string()), details: v.optional(VehicleDetailsSchema) });
const StoreSchema = v.object({ byReport: v.record(v.string(), TypedSchema) });

/** What is being written to the control centre about a report, until it becomes a message. */
export type Typed = v.InferOutput<typeof TypedSchema>;

// Apart from the reports, so that a keystroke neither redraws their screens nor wakes the sender.
const store = createPreferenceStore<v.InferOutput<typeof StoreSchema>>('typed', 1, StoreSchema, {
  byReport: {},
});

export const { use: useTyped, load: loadTyped, erase: eraseTyped } = store;

export const typedFor = (key: string): Typed => useTyped.getState().byReport[key] ?? {};

/** Takes effect at once, and tells whether it would outlast a kill. */
export function changeTyped(key: string, change: Typed): Promise<boolean> {
  const { [key]: before, ...others } = useTyped.getState().byReport;
  const after = { ...before, ...change };
  return store.change({ byReport: after.text || after.details ? { ...others, [key]: after } : others });
}

/** A refused report that is edited goes on under a new key. */
export async function moveTyped(from: string, to: string): Promise<void> {
  const { [from]: typed, ...others } = useTyped.getState().byReport;
  if (typed) await store.change({ byReport: { ...others, [to]: typed } });
}

/** Drops what was typed about any other report, which has been deleted. */
export async function keepTypedFor(keys: readonly (string | undefined)[]): Promise<void> {
  const all = Object.entries(useTyped.getState().byReport);
  const kept = all.filter(([key]) => keys.includes(key));
  if (kept.length < all.length) await store.change({ byReport: Object.fromEntries(kept) });
}
