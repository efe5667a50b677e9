import type { ReactElement } from 'react';
import type { Direction } from '@contract/fields';
import { IncidentLinkRow } from '@/components/incidents/IncidentLinkRow';
import { Banner } from '@/components/ui/Banner';
import { feedQuery } from '@/core/following/queries';
import { alreadyReported } from '@/domain/timeline/feed';
import { useAnswer } from '@/hooks/useAnswer';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';

export function AlreadyReported(here: { chainageM: number; direction?: Direction }): ReactElement | null {
  const { t } = useFormat();
  const row = alreadyReported(useAnswer(feedQuery).data?.rows ?? [], here, useNow());
  if (!row) return null;
  return (
    <Banner
      tone="accent"
      icon="information-circle-outline"
      title={t('report.already.title')}
      detail={t('report.already.detail')}
    >
      <IncidentLinkRow row={row} testID="report-already" />
    </Banner>
  );
}
