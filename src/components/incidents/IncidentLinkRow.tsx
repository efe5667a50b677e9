import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { FeedRow } from '@/domain/timeline/feed';
import { incidentPlace } from '@/helpers/placeWords';
import { useClock } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import { Row } from '../ui/Row';
import { TYPE_ICONS } from './looks';

/** A public incident with its age, as other screens mention it. */
export function IncidentLinkRow({ row, testID }: { row: FeedRow; testID: string }): ReactElement {
  const format = useFormat();
  const navigation = useNavigation();
  const age = useClock((now) => format.ago(row.createdAt, now));
  return (
    <Row
      icon={TYPE_ICONS[row.type]}
      tone="danger"
      title={`${format.t(`report.type.${row.type}`)} · ${age}`}
      detail={`${incidentPlace(useRoad(), row, format)} · ${format.t(`history.status.${row.status}`)}`}
      endIcon="chevron-forward"
      onPress={() => navigation.navigate('Incident', { incidentId: row.id })}
      testID={testID}
    />
  );
}
