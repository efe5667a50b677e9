import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/layout';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { endDrive, muteDrive } from '@/core/drive/driving';
import { holdPlace, sayPlaceIsHeld } from '@/core/drive/holdPlace';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import type { StackRoutes } from '@/lib/routes';
import { useDraft } from '@/stores/draft';
import { useDrive } from '@/stores/drive';
import { selectHere, usePosition } from '@/stores/position';
import { lineOf } from '@/stores/reference';
import { makeStyles, radius, size, space } from '@/theme';
import { DriveText } from './driveText';
import { isDriving } from './isDriving';

/** At speed it only holds the place. A report that has been started is named, and opened as it is. */
export function ReportButton(): ReactElement {
  const { t, marker } = useFormat();
  const styles = useStyles();
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();
  const road = useRoad();
  const isStarted = useDraft(({ draft }) => draft !== undefined);
  const point = useDraft(({ draft }) => draft?.point);
  const isLocated = usePosition((state) => selectHere(state) !== undefined);
  const chainageM = point && lineOf(road).snap(point)?.chainageM;

  function report(): void {
    if (holdPlace() && isDriving(usePosition.getState())) sayPlaceIsHeld();
    else navigation.popTo('Tabs', { screen: 'Report' });
  }

  return (
    <Touchable style={[styles.control, styles.report]} onPress={report} testID="drive-report">
      <DriveText variant="heading" color="accentText" maxScale={1} isCentred>
        {t(`drive.report.${isStarted ? 'finish' : isLocated ? 'hold' : 'open'}`)}
      </DriveText>
      {isStarted && (
        <DriveText color="accentText" maxScale={1} isCentred numberOfLines={1}>
          {chainageM === undefined
            ? t('drive.report.unsent')
            : t('drive.report.unsentAt', { marker: marker(chainageM) })}
        </DriveText>
      )}
    </Touchable>
  );
}

function SideButton({
  icon,
  label,
  ...touch
}: { icon: IconName; label: string } & TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={[styles.control, styles.side]} {...touch}>
      <Icon name={icon} size="large" />
      <DriveText variant="caption" color="text" maxScale={1}>
        {label}
      </DriveText>
    </Touchable>
  );
}

export function DriveControls({ onEnded }: { onEnded: () => void }): ReactElement {
  const { t } = useFormat();
  const isMuted = useDrive(({ drive }) => !!drive?.isMuted);
  function end(): void {
    endDrive();
    onEnded();
  }
  return (
    <Inline>
      <SideButton
        icon={isMuted ? 'volume-mute' : 'volume-high-outline'}
        label={t(isMuted ? 'drive.unmute' : 'drive.mute')}
        onPress={() => muteDrive(!isMuted)}
        testID="drive-mute"
      />
      <ReportButton />
      <SideButton
        icon="close"
        label={t('drive.end')}
        aria-label={t('drive.endLabel')}
        onPress={end}
        testID="drive-stop"
      />
    </Inline>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  control: {
    minHeight: size.bigControl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  report: { flex: 1, paddingHorizontal: space.xs, backgroundColor: colors.accent },
  side: {
    width: size.row,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
