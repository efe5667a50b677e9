import type { ReactElement } from 'react';
import { Picker } from '@/components/pickers/Picker';
import { VehicleClassPicker } from '@/components/pickers/VehicleClassPicker';
import { showToast } from '@/components/toasts/showToast';
import { Card } from '@/components/ui/Card';
import { Divider, Row } from '@/components/ui/Row';
import { formatFor, UNITS } from '@/helpers/format';
import { useFormat } from '@/hooks/useFormat';
import { usePermission } from '@/hooks/usePermission';
import { LANGUAGES } from '@/i18n';
import { readNotificationPermission, requestNotificationPermission } from '@/services/device/notifications';
import { openPhoneSettings } from '@/services/device/phoneSettings';
import { changeSettings, selectLanguage, useSettings, type Settings } from '@/stores/settings';
import { changeTrips, useTrips } from '@/stores/trips';

function NotificationsRow(): ReactElement {
  const { t } = useFormat();
  const [permission = 'unasked', ask] = usePermission(
    readNotificationPermission,
    requestNotificationPermission,
  );
  // A browser that has refused has neither a prompt nor settings to open.
  const onPress = { unasked: ask, denied: openPhoneSettings && ask, granted: openPhoneSettings }[permission];
  return (
    <Row
      icon="notifications-outline"
      caption={t('settings.notifications')}
      title={t(`settings.permission.${permission}`)}
      detail={
        onPress && t(permission === 'granted' ? 'settings.openPhoneSettings' : 'settings.allowNotifications')
      }
      endIcon={onPress && 'chevron-forward'}
      onPress={onPress}
      testID="settings-notifications"
    />
  );
}

export function Preferences(): ReactElement {
  const { t } = useFormat();
  const settings = useSettings();

  async function change(part: Partial<Settings>): Promise<void> {
    if (!(await changeSettings(part))) showToast(t('common.saveFailed'));
  }

  return (
    <Card holdsRows>
      <VehicleClassPicker
        label={t('settings.vehicleClass')}
        value={settings.vehicleClass}
        onChange={(vehicleClass) => {
          void change({ vehicleClass });
          // Plan follows the new default, whatever class its last trip had.
          void changeTrips({ last: { ...useTrips.getState().last, vehicleClass: undefined } });
        }}
        testID="settings-class"
      />
      <Divider />
      <Picker
        icon="speedometer-outline"
        label={t('settings.units')}
        options={UNITS.map((id) => ({ id, label: t(`settings.unit.${id}`) }))}
        value={settings.units}
        onChange={(units) => change({ units })}
        testID="settings-units"
      />
      <Divider />
      <Picker
        icon="language-outline"
        label={t('settings.language')}
        options={LANGUAGES.map((id) => ({
          id,
          label: formatFor(id, settings.units).t('settings.languageName'),
        }))}
        value={selectLanguage(settings)}
        onChange={(language) => change({ language })}
        testID="settings-language"
      />
      <Divider />
      <NotificationsRow />
    </Card>
  );
}
