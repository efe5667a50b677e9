import type { ReactElement, ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline, Stack } from '@/components/ui/layout';
import { useOutlook } from '@/core/drive/driveOutlook';
import { shortName } from '@/helpers/placeWords';
import { useAmenities } from '@/hooks/useAmenities';
import { useFormat } from '@/hooks/useFormat';
import { useDrive } from '@/stores/drive';
import { makeStyles, space } from '@/theme';
import { MARKS } from './AheadStrip';
import { DriveText, Reading } from './driveText';
import { useDistance } from './useDistance';
import { useIsTall } from './useIsTall';

/** Its icon is the key to the strip's. */
function Label({
  of,
  words,
  testID,
}: {
  of: keyof typeof MARKS;
  words: string;
  testID?: string;
}): ReactElement {
  return (
    <Inline gap="xs">
      <Icon name={MARKS[of].icon} color="secondary" size="small" />
      <DriveText numberOfLines={1} fills testID={testID}>
        {words}
      </DriveText>
    </Inline>
  );
}

function Distance({ to }: { to: 'exit' | 'fuel' }): ReactElement {
  return <Reading value={useDistance((outlook) => outlook[to]?.aheadM)} testID={`drive-${to}`} />;
}

function Arrival(): ReactElement {
  const { clock } = useFormat();
  const arrivalAt = useOutlook((outlook) => outlook.arrivalAt);
  return <Reading value={arrivalAt === undefined ? undefined : clock(arrivalAt)} testID="drive-arrival" />;
}

export function ExitCard(): ReactElement | null {
  const format = useFormat();
  const styles = useStyles();
  const [place, isInstead] = useOutlook(useShallow(({ exit }) => [exit?.place, exit?.isInstead] as const));
  const isTall = useIsTall();
  if (!place) return null;
  const name = format.t(isInstead ? 'drive.nextExit' : 'drive.exit', { place: shortName(place, format) });
  return (
    <Card style={[styles.tile, isTall && styles.roomy]} accessible>
      <Inline>
        <Stack fills>
          <Label of="exit" words={name} testID="drive-exit-name" />
        </Stack>
        <DriveText>{format.t('drive.arrival')}</DriveText>
      </Inline>
      <Inline style={styles.ends}>
        <Distance to="exit" />
        <Arrival />
      </Inline>
    </Card>
  );
}

function Tile({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={[styles.tile, styles.half, useIsTall() && styles.roomy]} accessible>
      {children}
    </Card>
  );
}

/** The distance goes first, so that a long name is what gets cut. */
function NextPlaza({ otherwise }: { otherwise: string }): ReactElement {
  const format = useFormat();
  const place = useOutlook(({ plaza }) => plaza?.place);
  const distance = useDistance(({ plaza }) => plaza?.aheadM);
  return (
    <DriveText numberOfLines={1} maxScale={1} testID="drive-plaza">
      {place ? [distance, shortName(place, format)].filter(Boolean).join(' · ') : otherwise}
    </DriveText>
  );
}

function TollTile(): ReactElement {
  const { t, rupees } = useFormat();
  const hasExit = useDrive(({ drive }) => drive?.exitId !== undefined);
  const [toll, nextFare, isWatching] = useOutlook(
    useShallow(({ toll, plaza, state }) => [toll, plaza?.fare, state === 'watching'] as const),
  );
  const amount = hasExit ? toll : nextFare;
  // With no plaza ahead, a toll can only be an entry–exit fare.
  const isFree = hasExit ? toll === 0 : isWatching;
  const otherwise = isFree ? t('drive.noPlaza') : toll ? t('drive.payAtExit') : ' ';
  return (
    <Tile>
      <Label of="plaza" words={t(hasExit ? 'drive.toll' : 'drive.nextToll')} />
      <Reading
        value={amount === undefined ? undefined : rupees(amount)}
        testID={hasExit ? 'drive-toll' : 'drive-next-toll'}
      />
      <NextPlaza otherwise={otherwise} />
    </Tile>
  );
}

function FuelTile(): ReactElement {
  const { t } = useFormat();
  const amenities = useAmenities();
  const hasNoneAhead = useOutlook(({ state, fuel }) => state === 'watching' && !fuel);
  const isListWhole = typeof amenities === 'object' && amenities.unreadable === 0;
  return (
    <Tile>
      <Label of="fuel" words={t('drive.fuel')} />
      <Distance to="fuel" />
      <DriveText numberOfLines={1} maxScale={1}>
        {t(hasNoneAhead && isListWhole ? 'drive.noFuel' : 'drive.yourSide')}
      </DriveText>
    </Tile>
  );
}

export function TollAndFuel(): ReactElement {
  return (
    <Inline style={useStyles().pair}>
      <TollTile />
      <FuelTile />
    </Inline>
  );
}

const useStyles = makeStyles(() => ({
  tile: { paddingHorizontal: space.md, paddingVertical: space.xs, gap: 0 },
  roomy: { paddingVertical: space.sm },
  ends: { justifyContent: 'space-between' },
  pair: { alignItems: 'stretch' },
  half: { flex: 1 },
}));
