import { CONTACT_ROLES, type Contact, type ContactRole } from '../../../contract/reference';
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

/** The first contact of each role that can be dialled, so that a role which one list lacks is filled from a later one. */
export function oneOfEachRole(...lists: (readonly Contact[])[]): Contact[] {
  const contacts = lists.flat().filter((contact) => numberToDial(contact.number));
  return CONTACT_ROLES.flatMap((role) => contacts.find((contact) => contact.role === role) ?? []);
}
