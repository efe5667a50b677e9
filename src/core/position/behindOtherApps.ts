import { isLeaseValid, LeaseSchema, newLease, renewed, type Lease } from '@/domain/position/lease';
import { MINUTE_MS } from '@/domain/time';
import { orElse, stopAll, succeeds, type Stop } from '@/lib/async';
import {
  isDrivingTaskRunning,
  readAlwaysPermission,
  requestAlwaysPermission,
  startDrivingTask,
  stopDrivingTask,
} from '@/services/device/drivingTask';
import { isInFront, onFrontChange } from '@/services/device/foreground';
import { removeStored, storedFormat } from '@/services/device/storage';
import { currentHere, usePosition } from '@/stores/position';

// On disk, since the phone may start a new process for every batch of fixes.
const KEY = 'gpsLease';
const format = storedFormat(1, LeaseSchema);

export interface Holder {
  /** For Android's notification. The newest holder's is shown. */
  notice(): { title: string; body: string };
  /** GPS was stopped behind other apps, so the user has to be told that this no longer works there. */
  onStopped(): Promise<unknown>;
}

const holders = new Set<Holder>();
let lease: Lease | undefined;
let storedLease: Lease | undefined;
// In turn, so that a quick on and off cannot leave the task running.
let changes: Promise<unknown> = Promise.resolve();

/** Neither platform insists on "always" for this task, or ever ends it, so the app does both. */
async function reconcile(): Promise<void> {
  const always = await orElse(readAlwaysPermission(), undefined);
  const holder = [...holders].pop();
  const isWanted = holder !== undefined && always === 'granted' && isLeaseValid(lease, Date.now());
  // Android starts it only from the front, so behind other apps it stays as it is.
  if (isWanted && !isInFront())
    return usePosition.setState({ always, runsBehind: await isDrivingTaskRunning() });
  const wasRunning = !isWanted && (await orElse(stopDrivingTask(), false));
  const runsBehind = isWanted && (await succeeds(startDrivingTask(holder.notice())));
  usePosition.setState({ always, runsBehind });
  if (wasRunning && !isInFront()) await Promise.all([...holders].map((each) => succeeds(each.onStopped())));
}

/** Starts or stops the task, as its holders, the permission and the road now require. */
export const settleGpsBehind = (): Promise<unknown> => (changes = succeeds(changes.then(reconcile)));

function takeLease(next: Lease | undefined): void {
  const wasValid = isLeaseValid(lease, Date.now());
  lease = next;
  if (wasValid !== isLeaseValid(lease, Date.now())) void settleGpsBehind();
  if (!lease || usePosition.getState().always !== 'granted') return;
  if (storedLease && Math.abs(lease.onRoadAt - storedLease.onRoadAt) < MINUTE_MS) return;
  storedLease = lease;
  void succeeds(format.write(KEY, lease));
}

/** GPS goes on behind other apps while anything holds it, "always" is granted, and the vehicle is on the road. */
export function holdGpsBehind(holder: Holder): Stop {
  holders.add(holder);
  void settleGpsBehind();
  return () => {
    holders.delete(holder);
    void settleGpsBehind();
  };
}

/** Gives a vehicle that is setting out a few minutes in which to reach the road. */
export const expectRoadSoon = (): void => takeLease(newLease(Date.now()));

export async function allowGpsBehind(): Promise<void> {
  await succeeds(requestAlwaysPermission());
  await settleGpsBehind();
}

export async function eraseGpsLease(): Promise<void> {
  lease = storedLease = undefined;
  await removeStored([KEY]);
}

export async function startGpsBehind(): Promise<Stop> {
  const [stored, always] = await Promise.all([format.read(KEY), orElse(readAlwaysPermission(), undefined)]);
  if (stored.state === 'found') lease = storedLease = stored.value;
  usePosition.setState({ always });
  return stopAll(
    usePosition.subscribe(({ here }, before) => {
      if (here && here !== before.here && holders.size > 0 && currentHere())
        takeLease(renewed(lease, here, isInFront()));
    }),
    onFrontChange(() => void settleGpsBehind()),
  );
}
