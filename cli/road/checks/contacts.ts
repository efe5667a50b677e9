import type { Reference } from '../../../contract/reference';
import { smsRecipient } from '../../../src/domain/report/sms';
import { numberToDial } from '../../../src/domain/road/numberToDial';
import { plainFigures, quoted } from '../cells/cell';
import { error, repeats, warning, type Finding } from './finding';

const WHOLE_NUMBER = 'Write ten digits, with the area code for a landline, or a short code such as 1033.';

const digitsOf = (text: string): string => plainFigures(text).replace(/\D/g, '');

/** `report` is for a listing that cannot be dialled at all. */
function checkListing(
  owner: string,
  listing: string,
  about: Finding['about'],
  report: typeof error,
): Finding[] {
  const number = numberToDial(listing);
  if (!number)
    return [
      report(
        `${owner} has no whole number in ${quoted(listing)}, so the app offers no Call. ${WHOLE_NUMBER}`,
        about,
      ),
    ];
  const isAlone = digitsOf(listing).length <= digitsOf(number).length + '00'.length;
  return isAlone
    ? []
    : [warning(`${owner} is listed as ${quoted(listing)}. The app dials ${number}.`, about)];
}

function checkSmsNumber(road: Reference): Finding[] {
  if (!road.smsNumber) return [];
  const compact = road.smsNumber.replace(/[ -]/g, '');
  if (smsRecipient(compact) === compact) return [];
  const message = `The SMS number ${quoted(road.smsNumber)} is not one whole number or short code, with nothing else.`;
  return [error(message, { row: road, field: 'smsNumber' })];
}

export function checkContacts(road: Reference): Finding[] {
  const { contacts, amenities } = road;
  return [
    ...repeats(contacts, ({ role }) => role).map((row) =>
      error(`There is more than one ${row.role} contact, and SOS has one button for it.`, {
        row,
        field: 'role',
      }),
    ),
    ...(contacts.some(({ role }) => role === 'CONTROL')
      ? []
      : [warning('There is no CONTROL contact, so SOS cannot offer the control centre.')]),
    // The Police button dials 112 whatever is listed.
    ...contacts
      .filter(({ role }) => role !== 'POLICE')
      .flatMap((row) => checkListing(`The ${row.role} contact`, row.number, { row, field: 'number' }, error)),
    ...amenities.flatMap((row) =>
      row.phone ? checkListing(row.name, row.phone, { row, field: 'phone' }, warning) : [],
    ),
    ...checkSmsNumber(road),
  ];
}
