import { useEffect, useState, type ReactElement } from 'react';
import { AllowLocationButton } from '@/components/road/AllowLocationButton';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { lastKnownWords, placeSentence } from '@/helpers/placeWords';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import { holdGps } from '@/core/position/gpsDemand';
import { selectPositionStatus, usePosition } from '@/stores/position';
import { makeStyles, radius, space } from '@/theme';

/** Any larger, and the sentence pushes the call buttons off a small screen. */
const MAX_SCALE = 1.3;

/** Where the caller is, in a sentence to read out. It never prompts for location by itself. */
export function SosPlace(): ReactElement {
  const format = useFormat();
  const { t } = format;
  const road = useRoad();
  const now = useNow();
  const status = usePosition(selectPositionStatus);
  const reading = usePosition((state) => state.reading);
  useEffect(holdGps, []);

  const sentence =
    reading?.snap && placeSentence(road, { ...reading.snap, direction: reading.direction }, format);
  // Said once, when it arrives. In a moving vehicle it changes every few seconds.
  const [firstSentence, setFirstSentence] = useState<string>();
  if (status === 'onRoad' && sentence && !firstSentence) setFirstSentence(sentence);
  useAnnouncement(firstSentence);

  let advice = t(status === 'onRoad' ? 'sos.readOut' : 'sos.lookForStone');
  if (status === 'offRoad' && reading) {
    advice = t('sos.coordinates', { lat: reading.fix.lat.toFixed(5), lng: reading.fix.lng.toFixed(5) });
  } else if (status !== 'onRoad' && sentence) {
    advice = lastKnownWords(sentence, reading.takenAt, now, format);
  }

  return (
    <Stack gap="xs" style={useStyles().panel}>
      <Stack testID="sos-place" accessible>
        <Text variant="heading" maxScale={MAX_SCALE}>
          {status === 'onRoad' ? sentence : t(`road.position.${status}`)}
        </Text>
        <Text variant="label" color="secondary" maxScale={MAX_SCALE}>
          {advice}
        </Text>
      </Stack>
      <AllowLocationButton status={status} />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: { padding: space.md, borderRadius: radius.card, backgroundColor: colors.accentTint },
}));
