import type { ReactElement } from 'react';
import { BackgroundOffer } from '@/components/road/BackgroundOffer';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Toggle } from '@/components/ui/Toggle';
import { useFormat } from '@/hooks/useFormat';
import { useGpsOnShow } from '@/hooks/useGpsOnShow';
import { useStayAwake } from '@/hooks/useStayAwake';
import { openPhoneSettings } from '@/services/device/phoneSettings';
import { switchSpeedAlerts, useAlertsLackLocation } from '@/core/speed/speedSwitch';
import { useSettings } from '@/stores/settings';
import { SpeedReadout } from './SpeedReadout';

export function SpeedCard(): ReactElement {
  const { t } = useFormat();
  const isOn = useSettings((state) => state.speedAlertsOn);
  const wasRefused = useAlertsLackLocation();
  useGpsOnShow({ asks: false });
  useStayAwake();

  const toggle = (
    <Toggle label={t('alerts.switch')} isOn={isOn} onChange={switchSpeedAlerts} testID="alerts-switch" />
  );
  return (
    <Card title={t('alerts.switch')} aside={toggle}>
      {wasRefused && (
        <Banner tone="warning" icon="locate-outline" title={t('alerts.needsLocation')}>
          {openPhoneSettings && (
            <Button kind="raised" label={t('settings.openPhoneSettings')} onPress={openPhoneSettings} />
          )}
        </Banner>
      )}
      <SpeedReadout />
      {isOn && <BackgroundOffer purpose="alerts" />}
    </Card>
  );
}
