import { create } from 'zustand';
import { orElse, stopAll, type Stop } from '@/lib/async';
import { forgetClockError } from '@/services/clock';

/**
 * - `planning`: what Plan and SOS need is loaded
 * - `replaced`: a newer browser tab has taken over
 */
export const useCorePhase = create<'loading' | 'planning' | 'replaced'>(() => 'loading');

/** Starts one part, and keeps what it gives for stopping it. */
export type Run = (start: () => unknown) => Promise<void>;
type Order = (run: Run) => Promise<void>;

let stops: Stop[] = [];
const started = new Map<Order, Promise<void>>();

/** Starts the parts in that order, unless that has been done since the core was last stopped. */
export function startOnce(order: Order): Promise<void> {
  const ours = stops;
  const isStopped = (): boolean => stops !== ours || useCorePhase.getState() === 'replaced';
  const run: Run = async (start) => {
    if (isStopped()) return;
    // One part that fails to start must not keep a report from going.
    const stop = await orElse(Promise.resolve().then(start), undefined);
    if (typeof stop !== 'function') return;
    if (isStopped()) stop();
    else ours.push(stop as Stop);
  };
  if (!started.has(order)) started.set(order, Promise.resolve(run).then(order));
  return started.get(order)!;
}

export function stopCore(): void {
  const running = stops.reverse();
  stops = [];
  started.clear();
  stopAll(...running, forgetClockError)();
  useCorePhase.setState('loading');
}
