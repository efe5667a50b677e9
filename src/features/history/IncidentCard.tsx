import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { Direction } from '@contract/fields';
import type { IncidentType } from '@contract/incidents';
import { TYPE_ICONS } from '@/components/incidents/looks';
import { StatusBadge } from '@/components/incidents/StatusBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconSquare } from '@/components/ui/Icon';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ShownStatus } from '@/domain/outbox/ownReport';
import { incidentPlace } from '@/helpers/placeWords';
import { useClock } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import type { IncidentLink } from '@/lib/routes';
import { makeStyles, space, useTheme } from '@/theme';

interface Props {
  link: IncidentLink;
  incident: { type: IncidentType; chainageKm?: number; direction?: Direction };
  status: ShownStatus;
  at: number;
  reference?: string;
  /** The latest action, in a line. */
  latest?: string;
  mark?: 'news' | 'hidden';
  children?: ReactNode;
  /** Buttons, which stand outside the part that opens the incident. */
  actions?: ReactNode;
}

export function IncidentCard({
  link,
  incident,
  status,
  at,
  reference,
  latest,
  mark,
  children,
  actions,
}: Props): ReactElement {
  const format = useFormat();
  const { t } = format;
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const when = useClock((now) => format.when(at, now));
  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('Incident', link)}
        style={styles.body}
        testID="incident-row"
      >
        {!isLargeText && <IconSquare name={TYPE_ICONS[incident.type]} />}
        <Stack gap="xs" fills>
          <Inline wraps style={styles.heading}>
            <Text isMedium>{t(`report.type.${incident.type}`)}</Text>
            <StatusBadge status={status} />
          </Inline>
          <Text variant="label" color="secondary">
            {incidentPlace(useRoad(), incident, format)}
          </Text>
          {!!latest && (
            <Text variant="label" numberOfLines={1}>
              {latest}
            </Text>
          )}
          {children}
          <Inline wraps style={styles.heading}>
            <Text variant="caption" color="muted">
              {[when, reference].filter(Boolean).join(' · ')}
            </Text>
            {mark === 'news' && (
              <Badge tone="accent" icon="notifications" label={t('history.news')} testID="incident-news" />
            )}
            {mark === 'hidden' && <Badge tone="neutral" icon="eye-off-outline" label={t('history.hidden')} />}
          </Inline>
        </Stack>
      </Touchable>
      {actions}
    </Card>
  );
}

const useStyles = makeStyles(() => ({
  // The margins stretch the target to the card's edges.
  body: { flexDirection: 'row', gap: space.md, margin: -space.lg, padding: space.lg },
  heading: { justifyContent: 'space-between', rowGap: space.xs },
}));
