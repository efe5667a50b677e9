import type { PushChannel } from '@/lib/PushChannel';
import { localPushChannel } from './localPushChannel';

/** An operator with a push service of their own swaps it in here; see docs/operator.md. */
export const pushChannel: PushChannel = localPushChannel;
