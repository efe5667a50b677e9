import { AppState } from 'react-native';

export const isInFront = (): boolean => AppState.currentState !== 'background';

/** iOS passes through "inactive" for every system prompt, which does not count as leaving. */
export function onFrontChange(listener: (inFront: boolean) => void): () => void {
  let wasInFront = isInFront();
  const subscription = AppState.addEventListener('change', (state) => {
    const inFront = state !== 'background';
    if (inFront === wasInFront) return;
    wasInFront = inFront;
    listener(inFront);
  });
  return () => subscription.remove();
}
