import type { ReactElement } from 'react';
import { CallButton } from '@/components/CallButton';
import { Banner } from '@/components/ui/Banner';
import { POLICE_NUMBER } from '@/domain/road/contacts';
import { useFormat } from '@/hooks/useFormat';
import { useDraft } from '@/stores/draft';

export function EmergencyOffer(): ReactElement | null {
  const { t } = useFormat();
  const isUrgent = useDraft(({ draft }) => draft?.type === 'ACCIDENT' || draft?.type === 'FIRE');
  if (!isUrgent) return null;
  return (
    <Banner
      tone="danger"
      icon="medkit-outline"
      title={t('report.emergency.title')}
      detail={t('report.emergency.detail')}
    >
      <CallButton
        kind="raised"
        label={t('sos.call', { number: POLICE_NUMBER })}
        number={POLICE_NUMBER}
        testID="report-call"
      />
    </Banner>
  );
}
