import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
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
import { useReportToQuote } from './useReportToQuote';

/** Any larger, and the sentence pushes the call buttons off a small screen. */
const MAX_SCALE = 1.3;

function Fact({ label, value, testID }: { label: string; value: string; testID: string }): ReactElement {
  return (
    <Inline wraps gap="xs" accessible>
      <Text variant="label" color="secondary" maxScale={MAX_SCALE}>
        {label}:
      </Text>
      <Text variant="label" isMedium selectable maxScale={MAX_SCALE} testID={testID}>
        {value}
      </Text>
    </Inline>
  );
}

function OpenReport(): ReactElement | null {
  const { t, clock } = useFormat();
  const report = useReportToQuote();
  if (!report) return null;
  const label = t('sos.yourReport', {
    type: t(`report.type.${report.content.type}`),
    time: clock(report.savedAt),
  });
  return <Fact label={label} value={report.receipt!.ref} testID="sos-ref" />;
}

function Coordinates({ isLive }: { isLive: boolean }): ReactElement | null {
  const { t, distance, agoExactly } = useFormat();
  const phoneTime = usePhoneTime();
  const known = usePosition(({ here, rough }) => bestKnown(here, rough));
  if (!known) return null;
  let label = t('sos.oldCoordinates', { age: agoExactly(known.takenAt, phoneTime) });
  if (isLive) label = t('sos.coordinates');
  else if ('accuracyM' in known && isCurrent(known, phoneTime))
    label = t('sos.roughCoordinates', { distance: distance(known.accuracyM) });
  return <Fact label={label} value={coordinateWords(known.point)} testID="sos-coordinates" />;
}

/** Where the caller is, in a sentence to read out. It never prompts for location by itself. */
export function SosPlace({ aside }: { aside: ReactNode }): ReactElement {
  const format = useFormat();
  const { t } = format;
  const styles = useStyles();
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
    <Stack gap="xs" style={styles.panel}>
      <Inline style={styles.words}>
        <Stack testID="sos-place" accessible fills>
          <Text variant="heading" maxScale={MAX_SCALE}>
            {headline}
          </Text>
          <Text variant="label" color="secondary" maxScale={MAX_SCALE}>
            {advice}
          </Text>
        </Stack>
        <Stack style={styles.corner}>{aside}</Stack>
      </Inline>
      <Coordinates isLive={isLive} />
      <OpenReport />
      <AllowLocationButton status={status} />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: { padding: space.md, borderRadius: radius.card, backgroundColor: colors.accentTint },
  words: { alignItems: 'flex-start', gap: 0 },
  corner: { marginTop: -space.md, marginRight: -space.md },
}));
