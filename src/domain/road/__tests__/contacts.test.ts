import { numberFor } from '../contacts';

test('Police is 112 whatever is served, and a role with no whole number has none', () => {
  const contacts = [
    { role: 'POLICE', number: '100' },
    { role: 'HELPLINE', number: '1033 (24x7)' },
    { role: 'CONTROL', number: '0' },
  ];
  expect(['POLICE', 'HELPLINE', 'CONTROL'].map((role) => numberFor(contacts, role))).toEqual([
    '112',
    '1033',
    undefined,
  ]);
  expect(numberFor([], 'POLICE')).toBe('112');
});
