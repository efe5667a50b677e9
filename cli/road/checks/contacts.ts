import type { Reference } from '../../../contract/reference';
import { error, repeats, warning, type Finding } from './finding';

export function checkContacts({ contacts }: Reference): Finding[] {
  const repeated = repeats(contacts, ({ role }) => role).map((row) =>
    error(`There is more than one ${row.role} contact, and SOS has one button for it.`, {
      row,
      field: 'role',
    }),
  );
  if (contacts.some(({ role }) => role === 'CONTROL')) return repeated;
  return [...repeated, warning('There is no CONTROL contact, so SOS cannot offer the control centre.')];
}
