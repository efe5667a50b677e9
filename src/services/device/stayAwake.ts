import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { succeeds, type Stop } from '@/lib/async';

let holds = 0;

/** A phone in battery saver, or a browser, may refuse; the screen then sleeps as usual. */
export function stayAwake(): Stop {
  const tag = `hold-${++holds}`;
  const isHeld = succeeds(activateKeepAwakeAsync(tag));
  return () => void isHeld.then((held) => held && succeeds(deactivateKeepAwake(tag)));
}
