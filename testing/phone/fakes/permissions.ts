import { Platform } from 'react-native';
import { nativeCall, phone, setAppState } from '../phone';

const isAndroid = Platform.OS === 'android';

/**
 * After PermissionsService.kt, NotificationPermissionsModule.kt and the iOS requesters. An answer can also be
 * `dismissed`: Back or a tap outside on Android, and locking the phone on iOS.
 */
function response(name) {
  const state = phone.permissions[name];
  if (state === 'granted') return { status: 'granted', granted: true, canAskAgain: true };
  // Until it is asked in this launch, iOS cannot tell a refused "always" from one never asked for.
  const isForgotten = !isAndroid && name === 'always' && !phone.process.asked.has(name);
  if (state === 'denied' && !isForgotten) return { status: 'denied', granted: false, canAskAgain: false };
  // Android takes a dismissed prompt for a refusal for good, although it would prompt again.
  if (state === 'dismissed' && isAndroid) return { status: 'denied', granted: false, canAskAgain: false };
  const readsAsDenied = isAndroid && (state === 'lapsed' || name === 'notifications');
  return { status: readsAsDenied ? 'denied' : 'undetermined', granted: false, canAskAgain: true };
}

export const readPermission = (name) => nativeCall(() => response(name));

export const requestPermission = (name) =>
  nativeCall(() => {
    phone.process.asked.add(name);
    if (['granted', 'denied'].includes(phone.permissions[name])) return response(name);
    phone.prompts.push(name);
    // Android pauses the app behind a prompt, which React Native reports as leaving it.
    setAppState(isAndroid ? 'background' : 'inactive');
    phone.permissions[name] = phone.answers[name];
    setAppState('active');
    if (phone.answers[name] === 'dismissed') return response(name);
    // Android would ask a second time.
    return { ...response(name), canAskAgain: isAndroid };
  });
