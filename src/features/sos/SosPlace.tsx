import { useEffect, useState, type ReactElement } from 'react';
import { AllowLocationButton } from '@/components/road/AllowLocationButton';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { holdGps } from '@/core/position/gpsDemand';
import { bestKnown, isCurrent } from '@/domain/position/whereabouts';
import { coordinateWords, lastKnownWords, placeSentence } from '@/helpers/placeWords';
import { usePhoneTime } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import { selectPositionStatus, usePosition } from '@/stores/position';
import { makeStyles, radius, space } from '@/theme';

/** Any larger, and the sentence pushes the call buttons off a small screen. */
const MAX_SCALE = 1.3;

function Coordinates({ isLive }: { isLive: boolean }): ReactElement | null {
  const { t, distance, agoExactly } = useFormat();
  const phoneTime = usePhoneTime();
  const known = usePosition(({ here, rough }) => bestKnown(here, rough));
  if (!known) return null;
  let label = t('sos.oldCoordinates', { age: agoExactly(known.takenAt, phoneTime) });
  if (isLive) label = t('sos.coordinates');
  else if ('accuracyM' in known && isCurrent(known, phoneTime))
    label = t('sos.roughCoordinates', { distance: distance(known.accuracyM) });
  return (
    <Inline wraps gap="xs" accessible>
      <Text variant="label" color="secondary" maxScale={MAX_SCALE}>
        {label}:
      </Text>
      <Text variant="label" isMedium selectable maxScale={MAX_SCALE} testID="sos-coordinates">
        {coordinateWords(known.point)}
      </Text>
    </Inline>
  );
}

/** Where the caller is, in a sentence to read out. It never prompts for location by itself. */
export function SosPlace(): ReactElement {
  const format = useFormat();
  const { t } = format;
  const road = useRoad();
  const phoneTime = usePhoneTime();
  const status = usePosition(selectPositionStatus);
  const here = usePosition((state) => state.here);
  useEffect(holdGps, []);

  const isLive = status === 'located';
  const headline = isLive ? placeSentence(road, here!, format) : t(`road.position.${status}`);
  // Said once, when it arrives. In a moving vehicle it changes every few seconds.
  const [firstSentence, setFirstSentence] = useState<string>();
  if (isLive && !firstSentence) setFirstSentence(headline);
  useAnnouncement(firstSentence);

  let advice = t('sos.lookForStone');
  if (isLive) advice = t(here!.standing === 'unsure' ? 'road.position.unsure' : 'sos.readOut');
  else if (here) advice = lastKnownWords(road, here, format.agoExactly(here.takenAt, phoneTime), format);

  return (
    <Stack gap="xs" style={useStyles().panel}>
      <Stack testID="sos-place" accessible>
        <Text variant="heading" maxScale={MAX_SCALE}>
          {headline}
        </Text>
        <Text variant="label" color="secondary" maxScale={MAX_SCALE}>
          {advice}
        </Text>
      </Stack>
      <Coordinates isLive={isLive} />
      <AllowLocationButton status={status} />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: { padding: space.md, borderRadius: radius.card, backgroundColor: colors.accentTint },
}));
