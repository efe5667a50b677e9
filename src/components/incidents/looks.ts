import type { IncidentType } from '@contract/incidents';
import type { OwnMessage } from '@/domain/outbox/messages';
import type { ShownStatus } from '@/domain/outbox/ownReport';
import type { Tone } from '@/theme';
import type { IconName } from '../ui/Icon';

export const TYPE_ICONS: Record<IncidentType, IconName> = {
  ACCIDENT: 'warning-outline',
  BREAKDOWN: 'build-outline',
  FIRE: 'flame-outline',
  OBSTRUCTION: 'remove-circle-outline',
  ANIMAL: 'paw-outline',
  OTHER: 'ellipsis-horizontal-circle-outline',
};

export const STATUS_LOOKS: Record<ShownStatus, { icon: IconName; tone: Tone }> = {
  QUEUED: { icon: 'time-outline', tone: 'warning' },
  NOT_SENT: { icon: 'alert-circle-outline', tone: 'danger' },
  SUBMITTED: { icon: 'paper-plane-outline', tone: 'accent' },
  ACKNOWLEDGED: { icon: 'eye-outline', tone: 'accent' },
  TEAM_DISPATCHED: { icon: 'car-outline', tone: 'success' },
  RESOLVED: { icon: 'checkmark-circle-outline', tone: 'success' },
  REJECTED: { icon: 'close-circle-outline', tone: 'neutral' },
  UNKNOWN: { icon: 'ellipse-outline', tone: 'neutral' },
};

export const MESSAGE_LOOKS = {
  waiting: { icon: 'time-outline', tone: 'warning' },
  sent: { icon: 'checkmark', tone: 'success' },
  refused: { icon: 'alert-circle-outline', tone: 'danger' },
} as const satisfies Record<OwnMessage['state'], { icon: IconName; tone: Tone }>;
