import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Columns } from '@/components/ui/layout';
import { keepThereAndThen, restartHereAndNow } from '@/core/drafting/editDraft';
import { isRecent, needsAnswer } from '@/domain/report/draft';
import { usePhoneTime } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useDraft } from '@/stores/draft';
import { selectHere, selectPositionStatus, usePosition } from '@/stores/position';
import { useDraftPlace } from './useDraftPlace';

/** A draft that was left alone cannot be sent until this is answered. */
export function LeftDraftQuestion(): ReactElement | null {
  const { t, ago, marker } = useFormat();
  const { point, chainageM } = useDraftPlace();
  const phoneTime = usePhoneTime();
  const draft = useDraft((state) => state.draft);
  const wasTried = useDraft((state) => state.problem?.reason === 'faults');
  const isDue = usePosition((state) => {
    if (!draft || !needsAnswer(draft, Date.now(), selectHere(state)?.point)) return false;
    return wasTried || !isRecent(draft, Date.now()) || selectPositionStatus(state) !== 'searching';
  });
  if (!draft || !isDue) return null;

  const place =
    chainageM === undefined ? t(point ? 'road.noMarker' : 'report.left.noPlace') : marker(chainageM);
  return (
    <Banner
      tone="warning"
      icon="time-outline"
      title={t('report.left.title')}
      detail={t('report.left.detail', { age: ago(draft.startedAt, phoneTime), place })}
    >
      <Columns>
        <Button
          kind="raised"
          label={t('report.left.then')}
          onPress={keepThereAndThen}
          testID="report-keep-place"
        />
        <Button
          kind="raised"
          label={t('report.left.now')}
          onPress={restartHereAndNow}
          testID="report-new-place"
        />
      </Columns>
      <FieldError message={wasTried ? t('report.fault.age') : undefined} />
    </Banner>
  );
}
