import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useFeedAge } from '@/components/incidents/FeedAge';
import { AllowLocationButton } from '@/components/road/AllowLocationButton';
import { BackgroundOffer } from '@/components/road/BackgroundOffer';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/layout';
import { useOutlook } from '@/core/drive/driveOutlook';
import { feedQuery } from '@/core/following/queries';
import { useAnswer } from '@/hooks/useAnswer';
import { useFormat } from '@/hooks/useFormat';
import { selectPositionStatus, usePosition } from '@/stores/position';
import { makeStyles, space, tones, useTheme, type ColorName } from '@/theme';
import { AheadStrip } from './AheadStrip';
import { DriveText, Reading } from './driveText';
import { isDriving } from './isDriving';
import { useDistance } from './useDistance';
import { useHeadline, type Headline } from './useHeadline';

/** A screen this high has room for the distance to be as large as the speed. */
const TALL_FROM = 760;

function Distance({
  to,
  word,
  color,
}: NonNullable<Headline['distance']> & { color: ColorName }): ReactElement {
  const isTall = useWindowDimensions().height >= TALL_FROM;
  const value = useDistance(({ entry, hazard }) => {
    if (to === 'entry') return entry?.distanceM;
    return hazard?.aheadM ?? (hazard?.kind === 'notice' ? hazard.endsInM : undefined);
  });
  return (
    <View style={useStyles().distance}>
      <Reading
        variant={isTall ? 'dial' : 'display'}
        value={value}
        color={color}
        testID={`drive-${to}-distance`}
      />
      <DriveText variant="body" color={color} isMedium maxScale={1}>
        {` ${word}`}
      </DriveText>
    </View>
  );
}

/** What the user can put right before setting off. Nothing asks for a tap at speed. */
function BeforeSettingOff(): ReactElement | null {
  const status = usePosition(selectPositionStatus);
  const isOffered = usePosition(({ always }) => always !== undefined);
  const isTooFast = usePosition(isDriving);
  if (status !== 'located') return <AllowLocationButton status={status} />;
  return isOffered && !isTooFast ? <BackgroundOffer purpose="drive" /> : null;
}

/** The next hazard, or why none can be known, over the strip. It never calls the road clear. */
export function AheadCard(): ReactElement {
  const { t } = useFormat();
  const styles = useStyles();
  const { colors } = useTheme();
  const isWatching = useOutlook(({ state }) => state === 'watching');
  // The drive itself keeps it current.
  const { data, errorUpdatedAt } = useAnswer(feedQuery, false);
  // One lost answer is common on the road, and not worth a driver's glance.
  const age = useFeedAge({ data, isError: !data && errorUpdatedAt > 0 });

  const quiet: Headline = age
    ? { icon: 'cloud-offline-outline', title: t('drive.noFreshNews') }
    : {
        icon: data ? 'eye-outline' : 'sync-outline',
        title: t(data ? 'drive.nothingAhead' : 'drive.checking'),
      };
  const { icon, tone, title, detail, distance } = useHeadline() ?? quiet;
  const color = tone ? tones[tone].text : 'text';
  const isHazard = distance?.to === 'hazard';

  return (
    <Card
      style={[styles.card, tone && { backgroundColor: colors[tones[tone].tint], borderColor: colors[color] }]}
    >
      <View style={styles.headline} accessible testID={isHazard ? 'drive-hazard' : 'drive-status'}>
        <Icon name={icon} color={tone || isHazard ? color : 'secondary'} size="huge" />
        <Stack fills>
          <DriveText variant="title" color={color} maxScale={1} numberOfLines={isHazard ? 2 : undefined}>
            {title}
          </DriveText>
          {distance && <Distance {...distance} color={color} />}
          {!!detail && <DriveText color={tone && color}>{detail}</DriveText>}
        </Stack>
      </View>
      {isWatching ? <AheadStrip /> : <BeforeSettingOff />}
      {isWatching && !!age && (
        <DriveText color={tone ? color : 'warning'} isMedium maxScale={1} testID="feed-age">
          {age}
        </DriveText>
      )}
    </Card>
  );
}

const useStyles = makeStyles(() => ({
  card: { flexGrow: 1, paddingHorizontal: space.md, paddingVertical: space.sm, gap: space.xs },
  headline: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  distance: { flexDirection: 'row', alignItems: 'baseline' },
}));
