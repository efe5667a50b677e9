import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/layout';
import { isPlaceOld } from '@/domain/report/draft';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { editDraft } from '@/core/drafting/editDraft';
import { useDraft } from '@/stores/draft';
import { useDraftPlace } from './useDraftPlace';

function keepPlace(): void {
  void editDraft({ placedAt: Date.now() });
}

/** The report starts again from here and now, with what was typed. */
function dropPlace(): void {
  void editDraft({ startedAt: Date.now(), point: undefined, direction: undefined, placedAt: undefined });
}

export function OldDraftQuestion(): ReactElement | null {
  const { t, ago, marker } = useFormat();
  const { chainageM } = useDraftPlace();
  const now = useNow();
  const startedAt = useDraft(({ draft }) => (draft && isPlaceOld(draft, now) ? draft.startedAt : undefined));
  if (startedAt === undefined) return null;
  return (
    <Banner
      tone="warning"
      icon="time-outline"
      title={t('report.old.title')}
      detail={t('report.old.detail', {
        age: ago(startedAt, now),
        place: chainageM === undefined ? t('road.noMarker') : marker(chainageM),
      })}
    >
      <Columns>
        <Button kind="raised" label={t('report.old.keep')} onPress={keepPlace} testID="report-keep-place" />
        <Button kind="raised" label={t('report.old.drop')} onPress={dropPlace} testID="report-new-place" />
      </Columns>
    </Banner>
  );
}
