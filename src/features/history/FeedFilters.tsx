import type { ReactElement } from 'react';
import { create } from 'zustand';
import { INCIDENT_TYPES, type IncidentType } from '@contract/incidents';
import { TYPE_ICONS } from '@/components/incidents/looks';
import { Chip } from '@/components/ui/Chip';
import { ChipBar } from '@/components/ui/ChipBar';
import { useFormat } from '@/hooks/useFormat';

interface FeedChoices {
  type?: IncidentType;
  isOpenOnly?: boolean;
  isOnTrip?: boolean;
}

/** They outlast a change of tab, and not the app. */
export const useFeedChoices = create<FeedChoices>(() => ({}));

const onChange = useFeedChoices.setState;

export function FeedFilters(): ReactElement {
  const choices = useFeedChoices();
  const { t } = useFormat();
  return (
    <ChipBar>
      <Chip
        label={t('history.filter.open')}
        isOn={!!choices.isOpenOnly}
        onPress={() => onChange({ isOpenOnly: !choices.isOpenOnly })}
        testID="history-filter-open"
      />
      <Chip
        label={t('history.filter.trip')}
        isOn={!!choices.isOnTrip}
        onPress={() => onChange({ isOnTrip: !choices.isOnTrip })}
        testID="history-filter-trip"
      />
      {INCIDENT_TYPES.map((type) => (
        <Chip
          key={type}
          icon={TYPE_ICONS[type]}
          label={t(`report.type.${type}`)}
          isOn={choices.type === type}
          onPress={() => onChange({ type: choices.type === type ? undefined : type })}
          testID={`history-filter-${type}`}
        />
      ))}
    </ChipBar>
  );
}
