import { createStore } from 'zustand/vanilla';
import { PHOTO_UPLOAD_FEATURE } from '@contract/reference';
import { waitsOf, type OwnReport } from '@/domain/outbox/ownReport';
import { givesWayTo, isStillWanted, nextJob, type Job, type Outcome } from '@/domain/outbox/transitions';
import { isForLink, isSkippable, timeLeftMs } from '@/domain/outbox/waits';
import { atMost, orElse, stopAll, whenStore, type Stop } from '@/lib/async';
import { now } from '@/services/clock';
import { isInFront, onFrontChange } from '@/services/device/foreground';
import { UPLOADS } from '@/services/device/upload';
import { useConnection } from '@/stores/connection';
import { allReports, neverTried, reportWithKey, useMyReports } from '@/stores/myReports';
import { useReference } from '@/stores/reference';
import { createFlight, type Flight } from './flight';
import { createLinkProbe, type LinkProbe } from './linkProbe';
import { createWaitTimers, endAllWaits } from './waitTimers';

const NO_SIGNAL: Outcome = { result: 'retry', cause: 'link' };

interface SenderState {
  /** Something is in flight, can go, or waits only for the link. */
  isBusy: boolean;
  /** Background tasks that are waiting for it, during which timers run as they do in front. */
  tasks: number;
  last?: { job: Job; outcome: Outcome };
}

const state = createStore<SenderState>(() => ({ isBusy: false, tasks: 0 }));
let running: { probe: LinkProbe; stop: Stop } | undefined;

const upNext = (reports: readonly OwnReport[]): Job | undefined =>
  nextJob(reports, useReference.getState().reference?.features?.includes(PHOTO_UPLOAD_FEATURE) ?? false);

function createSender(): NonNullable<typeof running> {
  let flight: Flight | undefined;
  let isStopped = false;
  /** The phone's word that it is offline is only a hint, which any answer from the backend overrules. */
  let hasAnswer = false;
  /** The app is leaving, and the phone can wait for a signal in its place. */
  let isHandingOver = false;
  let blockedJob: string | undefined;

  const keepWaitTimers = createWaitTimers();
  const probe = createLinkProbe({
    isUploading: () => flight !== undefined,
    onAnswer() {
      hasAnswer = true;
      advance();
    },
    onReconnect({ restartsUpload, skipsWait }) {
      if (isStopped) return;
      if (restartsUpload) flight?.restart();
      if (skipsWait) endAllWaits(isForLink);
    },
  });

  function onEnded(outcome: Outcome, afterMs: number): void {
    if (['received', 'found', 'stored'].includes(outcome.result)) probe.forgetTrouble();
    if (outcome.result !== 'retry' || outcome.cause !== 'link') return;
    hasAnswer = false;
    probe.uploadFailed(afterMs);
  }

  async function takeOff(job: Job): Promise<void> {
    flight = createFlight(job, {
      isHurried: isHandingOver,
      isLive: () => !isStopped,
      onMoved: probe.uploadMoved,
      onEnded,
    });
    isHandingOver = false;
    // If the link is dead now and back before the next probe, nothing else would show it.
    if (job.part === 'whole') void probe.check();
    const outcome = await orElse(flight.fly(), NO_SIGNAL);
    flight = undefined;
    if (isStopped) return;
    if (outcome.result !== 'interrupted' && outcome.result !== 'photosMissing')
      state.setState({ last: { job, outcome } });
    useMyReports.setState({ sending: undefined });
  }

  function advance(): void {
    if (isStopped) return;
    const reports = allReports();
    const next = upNext(reports);
    // Submit can end just after the app has left, which is then too late for the hand-over.
    const isLate = UPLOADS.outliveApp && !isInFront() && !!next && neverTried.has(next.key);
    const mayTry = useConnection.getState().isConnected || hasAnswer || isHandingOver || isLate;
    const waits = reports.flatMap(waitsOf);
    const isBusy = !!flight || !!next || waits.some((wait) => isForLink(wait) || wait.cause === 'earlierTry');
    keepWaitTimers(reports);
    probe.setRunning(isBusy && (isInFront() || state.getState().tasks > 0));
    state.setState({ isBusy });

    const wasBlocked = blockedJob;
    blockedJob = !flight && !mayTry ? next?.key : undefined;
    if (blockedJob && blockedJob !== wasBlocked) void probe.check();

    if (flight) {
      const report = reportWithKey(flight.job.key);
      if (!report || !isStillWanted(report, flight.job) || givesWayTo(flight.job, next)) flight.breakOff();
    } else if (next && mayTry) {
      void takeOff(next);
    }
  }

  function followConnection(isConnected: boolean): void {
    hasAnswer = false;
    if (!isConnected) probe.phoneWentOffline();
    else if (flight) void probe.check();
    else probe.forgetTrouble();
    if (isConnected) endAllWaits(isSkippable);
    advance();
  }

  function followFront(inFront: boolean): void {
    isHandingOver = !inFront && !flight && UPLOADS.outliveApp;
    if (inFront || isHandingOver) endAllWaits(inFront ? isSkippable : isForLink);
    blockedJob = undefined;
    advance();
    isHandingOver = false;
  }

  endAllWaits(isSkippable);
  const stopListening = stopAll(
    useMyReports.subscribe(advance),
    state.subscribe((next, before) => next.tasks !== before.tasks && advance()),
    useConnection.subscribe(
      (next, before) => next.isConnected !== before.isConnected && followConnection(next.isConnected),
    ),
    onFrontChange(followFront),
  );
  advance();

  return {
    probe,
    stop() {
      isStopped = true;
      stopListening();
      flight?.breakOff();
      keepWaitTimers([]);
      probe.setRunning(false);
      state.setState({ isBusy: false, tasks: 0 });
    },
  };
}

/** Sends whatever the store holds, one request at a time. There is only ever one sender. */
export function startSender(): Stop {
  running ??= createSender();
  return () => {
    running?.stop();
    running = undefined;
  };
}

/** For a background task. It ends when only a server's error holds anything up, or when the time is up. */
export async function sendFor(ms: number): Promise<void> {
  // The timers were stopped while the app was behind others.
  endAllWaits((wait) => timeLeftMs(wait, now()) === 0);
  if (!state.getState().isBusy) return;
  state.setState(({ tasks }) => ({ tasks: tasks + 1 }));
  if (!useConnection.getState().isConnected) void running?.probe.check();
  await atMost(
    ms,
    whenStore(state, ({ isBusy }) => !isBusy),
  );
  state.setState(({ tasks }) => ({ tasks: Math.max(0, tasks - 1) }));
}

/** How the report's next try goes. Where the phone says that it is offline, the link is tried at once. */
export async function nextOutcome(key: string): Promise<Outcome> {
  const { last: before } = state.getState();
  const isIts = ({ last }: SenderState): boolean => last !== before && last?.job.key === key;
  let outcome = NO_SIGNAL;
  const tried = whenStore(state, (latest) => {
    if (isIts(latest)) outcome = latest.last!.outcome;
    return isIts(latest) || !latest.isBusy || !reportWithKey(key);
  });
  if (useConnection.getState().isConnected || (await running?.probe.check())) await tried;
  return outcome;
}
