import { useState, type ComponentType, type ReactElement } from 'react';
import { CONTACT_ROLES } from '@contract/reference';
import { CallButton } from '@/components/CallButton';
import { Sheet } from '@/components/sheets/Sheet';
import type { SheetProps } from '@/components/sheets/sheetParts';
import { numberFor } from '@/domain/road/contacts';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import { closeSos } from '@/stores/sos';
import { SosPlace } from './SosPlace';

interface Props {
  /** The sliding sheet loads after the first screen. SOS does not wait for it. */
  SlidingSheet?: ComponentType<SheetProps>;
  /** So does Share, with the clipboard. */
  Share?: ComponentType;
}

export function SosSheet({ SlidingSheet, Share }: Props): ReactElement {
  const { t } = useFormat();
  const { contacts } = useRoad();
  // Kept for this opening, so that the buttons do not move under a finger when it arrives.
  const [Frame] = useState(() => SlidingSheet ?? Sheet);
  return (
    <Frame title={t('sos.title')} onClose={closeSos}>
      <SosPlace aside={Share && <Share />} />
      {CONTACT_ROLES.map((role) => {
        const number = numberFor(contacts, role);
        if (!number) return null;
        return (
          <CallButton
            key={role}
            kind={role === 'POLICE' ? 'danger' : 'secondary'}
            label={`${t(`sos.role.${role}`)} (${number})`}
            number={number}
            testID={`sos-${role.toLowerCase()}`}
          />
        );
      })}
    </Frame>
  );
}
