import NetInfo from '@react-native-community/netinfo';
import { onFrontChange } from './foreground';

// Left on, NetInfo's reachability check has every iPhone poll Google.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether the phone has a link, now and on each change. A link can be up and still carry nothing. */
export function watchConnection(listener: (isConnected: boolean) => void): () => void {
  const stopWatching = NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  // iOS sends no change events to an app in the background.
  const stopRefreshing = onFrontChange((inFront) => inFront && void NetInfo.refresh());
  return () => {
    stopWatching();
    stopRefreshing();
  };
}
