import type { Direction } from '@contract/fields';
import type { IncidentType } from '@contract/incidents';
import type { IncidentAction } from '@contract/replies/incidents';
import type { PhotoSource } from '@/components/photos/Photo';
import { shownStatusOf, type OwnReport, type ShownStatus } from '@/domain/outbox/ownReport';
import type { IncidentDetail } from '@/domain/timeline/detail';
import type { FeedRow } from '@/domain/timeline/feed';
import { currentNoteOf, mergeProgress, progressAt, statusOf } from '@/domain/timeline/progress';
import type { TimelineFacts } from '@/domain/timeline/timeline';
import { absolutePhotoUrl } from '@/services/api/address';

/** One incident as its screen shows it, whether it is an own report or somebody else's. */
export interface IncidentView extends TimelineFacts {
  type: IncidentType;
  chainageKm?: number;
  direction?: Direction;
  description?: string;
  ref?: string;
  status: ShownStatus;
  /** What the operator wrote about that status. */
  latest?: Pick<IncidentAction, 'note' | 'noteHi'>;
  photos: PhotoSource[];
  own?: OwnReport;
}

export function viewOfOwn(report: OwnReport): IncidentView {
  const { content, receipt, progress, savedAt } = report;
  const urls = (progress?.photoUrls ?? []).map(absolutePhotoUrl);
  // The backend lists the photos that reached it, in the order in which they were attached.
  const photos = report.photos
    .filter(({ state }) => state !== 'lost' && state !== 'skipped')
    .map(({ name, state }) => ({ name, url: state === 'sent' ? urls.shift() : undefined }));
  return {
    ...content,
    ref: receipt?.ref,
    status: shownStatusOf(report),
    latest: currentNoteOf(progress),
    savedAt,
    receiptAt: receipt?.at,
    progress,
    photos: [...photos, ...urls.map((url) => ({ url }))],
    own: report,
  };
}

/** Either may be the newer, and with no signal the list's row may be all there is. */
export function viewOfPublic(
  listed: FeedRow | undefined,
  detail: IncidentDetail | undefined,
): IncidentView | undefined {
  const row = listed ?? detail?.row;
  if (!row) return undefined;
  const fromRow = { ...progressAt(row.status, row.updatedAt), createdAt: row.createdAt };
  const progress = detail ? mergeProgress(fromRow, detail.progress) : fromRow;
  return {
    ...row,
    description: detail?.description,
    status: statusOf(progress),
    latest:
      detail &&
      (detail.row.updatedAt >= row.updatedAt || detail.row.status !== row.status) &&
      statusOf(detail.progress) === statusOf(progress)
        ? currentNoteOf(progress)
        : row,
    progress,
    photos: progress.photoUrls.map((url) => ({ url: absolutePhotoUrl(url) })),
  };
}
