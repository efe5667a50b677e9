import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openPhoneSettings } from '@/services/device/phoneSettings';
import { askForLocation } from '@/services/sync/position/gpsDemand';
import type { PositionStatus } from '@/stores/position';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** Asks again where the phone still prompts, and otherwise opens its settings. */
async function allowLocation(status: PositionStatus): Promise<void> {
  const isGranted = await askForLocation();
  if (status === 'coarse' || (status === 'denied' && !isGranted)) openPhoneSettings?.();
}

interface Props {
  status: Exclude<PositionStatus, 'onRoad'>;
  /** What the user can do instead. */
  detail?: string;
}

/** Why there is no km to show. */
export function PositionTrouble({ status, detail }: Props): ReactElement {
  const { t } = useTranslation();
  const canAllow = status === 'unasked' || status === 'denied' || status === 'coarse';
  return (
    <Banner
      tone={status === 'searching' || status === 'unasked' ? 'neutral' : 'warning'}
      icon="locate-outline"
      title={t(`road.position.${status}`)}
      detail={detail}
    >
      {canAllow && (
        <Button kind="raised" label={t('road.allowLocation')} onPress={() => allowLocation(status)} />
      )}
    </Banner>
  );
}
