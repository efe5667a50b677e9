import type { ReactElement } from 'react';
import { View } from 'react-native';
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
import { useIsTall } from './useIsTall';

/** A longer title would not fit two lines of the largest type. */
const SHORT_TITLE = 28;

function Distance({
  to,
  word,
  color,
}: NonNullable<Headline['distance']> & { color: ColorName }): ReactElement {
  const isTall = useIsTall();
  const value = useDistance(({ entry, exit, hazard }) => {
    if (to === 'entry') return entry?.distanceM;
    if (to === 'exit') return exit?.aheadM;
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
  const isTall = useIsTall();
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
  const headline = useHeadline();
  const { icon, tone, title, detail, distance } = headline ?? quiet;
  const color = tone ? tones[tone].text : headline ? 'text' : 'secondary';
  const isHazard = distance?.to === 'hazard';

  return (
    <Card
      style={[styles.card, tone && { backgroundColor: colors[tones[tone].tint], borderColor: colors[color] }]}
    >
      <View
        style={[styles.headline, isTall && styles.tallHeadline]}
        accessible
        testID={isHazard ? 'drive-hazard' : 'drive-status'}
      >
        <Icon name={icon} color={tone || isHazard ? color : 'secondary'} size={isTall ? 'sign' : 'huge'} />
        <Stack fills={!isTall} style={isTall && styles.centred}>
          <DriveText
            variant={isTall && headline && title.length <= SHORT_TITLE ? 'display' : 'title'}
            isCentred={isTall}
            color={color}
            maxScale={1}
            numberOfLines={isHazard ? 2 : undefined}
          >
            {title}
          </DriveText>
          {distance && <Distance {...distance} color={color} />}
          {!!detail && (
            <DriveText color={tone && color} isCentred={isTall}>
              {detail}
            </DriveText>
          )}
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
  tallHeadline: { flexDirection: 'column', justifyContent: 'center', gap: space.xs },
  centred: { alignSelf: 'stretch', alignItems: 'center' },
  distance: { flexDirection: 'row', alignItems: 'baseline' },
}));
