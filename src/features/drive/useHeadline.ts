import { useShallow } from 'zustand/react/shallow';
import type { IconName } from '@/components/ui/Icon';
import { TYPE_ICONS } from '@/components/incidents/looks';
import { useOutlook } from '@/core/drive/driveOutlook';
import { WARN_FROM_M } from '@/domain/drive/calls';
import type { Outlook } from '@/domain/drive/outlook';
import { incidentName, noticeTitle } from '@/helpers/driveWords';
import { shortName } from '@/helpers/placeWords';
import { useFormat } from '@/hooks/useFormat';
import { useDrive } from '@/stores/drive';
import { selectPositionStatus, usePosition } from '@/stores/position';
import type { Tone } from '@/theme';

export interface Headline {
  icon: IconName;
  /** Absent on a plain card. */
  tone?: Tone;
  title: string;
  detail?: string;
  /** Whose distance stands under the title, and the word after it. */
  distance?: { to: 'hazard' | 'entry' | 'exit'; word: string };
}

/** A near exit takes the screen, but not from a near incident, or from a notice that starts before it. */
function isExitNext(exit: Outlook['exit'], hazard: Outlook['hazard']): boolean {
  const exitM = exit?.aheadM ?? Infinity;
  return (
    exitM <= WARN_FROM_M.exit &&
    (hazard?.aheadM ?? Infinity) > (hazard?.kind === 'incident' ? WARN_FROM_M.hazard : exitM)
  );
}

/** The one thing that the screen says first. Undefined when it has looked ahead and found nothing. */
export function useHeadline(): Headline | undefined {
  const format = useFormat();
  const { t } = format;
  const status = usePosition(selectPositionStatus);
  const isUnsure = usePosition(({ here }) => here?.standing === 'unsure');
  const hasJoined = useDrive(({ drive }) => drive?.hasJoined);
  const { state, entry, nearExit, isPastExit, isNear, type, isConfirmed, notice, isInside, hasEnd } =
    useOutlook(
      useShallow(({ state, entry, exit, hazard }) => ({
        state,
        entry: entry?.place,
        nearExit: isExitNext(exit, hazard) ? exit?.place : undefined,
        isPastExit: exit?.isInstead,
        isNear: (hazard?.aheadM ?? 0) <= WARN_FROM_M.hazard,
        isInside: hazard?.aheadM === undefined,
        ...(hazard?.kind === 'incident' && { type: hazard.type, isConfirmed: hazard.isConfirmed }),
        ...(hazard?.kind === 'notice' && { notice: hazard.notice, hasEnd: hazard.endsInM !== undefined }),
      })),
    );

  if (nearExit) {
    const title = t('drive.exit', { place: shortName(nearExit, format) });
    return { icon: 'flag-outline', tone: 'accent', title, distance: { to: 'exit', word: t('drive.ahead') } };
  }
  if (type) {
    const title = incidentName({ type, isConfirmed: !!isConfirmed }, format);
    const distance = { to: 'hazard', word: t('drive.ahead') } as const;
    return { icon: TYPE_ICONS[type], tone: isNear ? 'danger' : undefined, title, distance };
  }
  if (notice && hasEnd) {
    const distance = { to: 'hazard', word: t(isInside ? 'drive.forNext' : 'drive.ahead') } as const;
    const title = noticeTitle(notice, format);
    return { icon: 'megaphone-outline', tone: isNear ? 'warning' : undefined, title, distance };
  }
  if (entry) {
    const title = t('drive.entry', { place: shortName(entry, format) });
    return { icon: 'enter-outline', title, distance: { to: 'entry', word: t('drive.away') } };
  }
  if (state === 'offRoad') {
    return {
      icon: 'navigate-outline',
      title: t(isUnsure ? 'road.position.unsure' : 'road.noMarker'),
      detail: t(hasJoined ? 'drive.waiting.left' : 'drive.waiting.road'),
    };
  }
  if (state === 'noDirection') return { icon: 'navigate-outline', title: t('drive.waiting.direction') };
  if (state !== 'watching') {
    const why = status === 'located' ? 'noFix' : status;
    const isGpsAtFault = why === 'noFix' || why === 'searching';
    return {
      icon: 'locate-outline',
      tone: why === 'searching' ? undefined : 'warning',
      title: t(`road.position.${why}`),
      detail: t(isGpsAtFault ? 'drive.waiting.gps' : 'drive.waiting.location'),
    };
  }
  if (isPastExit) return { icon: 'return-down-back-outline', tone: 'warning', title: t('drive.exitBehind') };
  return (
    notice && { icon: 'megaphone-outline', title: noticeTitle(notice, format), detail: t('drive.wholeRoad') }
  );
}
