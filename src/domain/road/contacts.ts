import type { Contact, ContactRole } from '../../../contract/reference';
import { numberToDial } from './numberToDial';

/** India's emergency number. Built in, and never replaced by served data. */
export const POLICE_NUMBER = '112';

/** Ready to dial. A role whose listing holds no whole number has none. */
export function numberFor(contacts: readonly Contact[], role: ContactRole): string | undefined {
  if (role === 'POLICE') return POLICE_NUMBER;
  return contacts
    .map((contact) => (contact.role === role ? numberToDial(contact.number) : undefined))
    .find(Boolean);
}
