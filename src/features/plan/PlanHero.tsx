import type { ReactElement } from 'react';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { shortName } from '@/helpers/placeWords';
import { useFormat } from '@/hooks/useFormat';
import { makeStyles, radius, space } from '@/theme';
import { EstimateFigures } from './EstimateFigures';
import type { PlannedJourney } from './PlannedJourney';
import { estimateWords } from './planWords';

export function PlanHero({ result }: { result?: PlannedJourney }): ReactElement {
  const format = useFormat();
  useAnnouncement(result && Object.values(estimateWords(result.estimate, format)).filter(Boolean).join(', '));
  return (
    <Stack gap="md" style={useStyles().hero} role="status">
      <Text variant="display" color="heroText">
        {result
          ? format.t('plan.headline', { exit: shortName(result.route.exit, format) })
          : format.t('plan.whereTo')}
      </Text>
      <EstimateFigures estimate={result?.estimate} />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  hero: {
    paddingHorizontal: space.gutter,
    paddingBottom: space.gutter,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
    backgroundColor: colors.hero,
  },
}));
