import { BackHandler } from 'react-native';

/** Takes Android's back button. Only the newest listener hears a press. */
export function onDismissKey(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
