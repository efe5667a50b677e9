import type { Contact, ContactRole } from '../../../contract/reference';

/** India's emergency number. Built in, and never replaced by served data. */
export const POLICE_NUMBER = '112';

export function numberFor(contacts: readonly Contact[], role: ContactRole): string | undefined {
  return role === 'POLICE' ? POLICE_NUMBER : contacts.find((contact) => contact.role === role)?.number;
}
