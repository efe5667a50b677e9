import { MESSAGES_FEATURE } from '@contract/reference';
import { numberFor, POLICE_NUMBER } from '@/domain/road/contacts';
import { useRoad } from '@/hooks/useRoad';
import { useReference } from '@/stores/reference';

/** The control centre's, or the next best. */
export function useControlNumber(): string {
  const { contacts } = useRoad();
  return numberFor(contacts, 'CONTROL') ?? numberFor(contacts, 'HELPLINE') ?? POLICE_NUMBER;
}

/** False too until the backend has said so, since a message might then wait for ever. */
export const useTakesMessages = (): boolean =>
  useReference(({ reference }) => reference?.features?.includes(MESSAGES_FEATURE) ?? false);
